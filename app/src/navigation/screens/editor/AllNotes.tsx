import Pen from '@material-symbols/svg-400/outlined/stylus_note.svg'
import { LIMITS } from '@tercet/contract'
import { Screen } from '@/components/organisms'
import { NoteRow, Pages } from '@/components/organisms/editor'
import { editorialApi } from '@/store'

const EMPTY = {
	icon: Pen,
	title: 'No notes yet',
	hint: `Write one from the console. It stays here, with its readers, for ${LIMITS.daysWithoutRepeats} days after it ends.`
}

export const AllNotes = () => {
	const query = editorialApi.useGetEditorNotesInfiniteQuery({ query: {} })
	return (
		<Screen title='All notes'>
			<Pages query={query} pages={query.currentData?.pages} empty={EMPTY}>
				{note => <NoteRow key={note.id} note={note} />}
			</Pages>
		</Screen>
	)
}
