import Lists from '@material-symbols/svg-400/outlined/playlist_add.svg'
import { StateBlock } from '@/components/molecules'
import { PagedList, Screen } from '@/components/organisms'
import { EditorListRow } from '@/components/organisms/editor'
import { editorialApi } from '@/store'
import { weekLabel } from '@/utils'

export const AllLists = () => {
	const query = editorialApi.useGetEditorListsInfiniteQuery({ query: {} })
	return (
		<Screen title='All lists' scroll={false}>
			<PagedList
				query={query}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <EditorListRow list={item} week={weekLabel(item.weekStart)} />}
				empty={
					<StateBlock
						icon={Lists}
						title='No lists yet'
						hint='Start one from the console. Until then, one of Tercet’s own shows each week.'
					/>
				}
			/>
		</Screen>
	)
}
