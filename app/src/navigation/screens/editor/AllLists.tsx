import Lists from '@material-symbols/svg-400/outlined/playlist_add.svg'
import { Screen } from '@/components/organisms'
import { EditorListRow, Pages } from '@/components/organisms/editor'
import { editorialApi } from '@/store'
import { weekLabel } from '@/utils'

const EMPTY = {
	icon: Lists,
	title: 'No lists yet',
	hint: 'Start one from the console. Until then, one of Tercet’s own shows each week.'
}

export const AllLists = () => {
	const query = editorialApi.useGetEditorListsInfiniteQuery({ query: {} })
	return (
		<Screen title='All lists'>
			<Pages query={query} pages={query.currentData?.pages} empty={EMPTY}>
				{list => <EditorListRow key={list.id} list={list} week={weekLabel(list.weekStart)} />}
			</Pages>
		</Screen>
	)
}
