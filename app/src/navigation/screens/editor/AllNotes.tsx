import Pen from '@material-symbols/svg-400/outlined/stylus_note.svg'
import { LIMITS } from '@tercet/contract'
import { StateBlock } from '@/components/molecules'
import { PagedList, Screen } from '@/components/organisms'
import { NoteRow } from '@/components/organisms/editor'
import { editorialApi } from '@/store'

export const AllNotes = () => {
	const query = editorialApi.useGetEditorNotesInfiniteQuery({ query: {} })
	return (
		<Screen title='All notes' scroll={false}>
			<PagedList
				query={query}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <NoteRow note={item} />}
				empty={
					<StateBlock
						icon={Pen}
						title='No notes yet'
						hint={`Write one from the console. It stays here, with its readers, for ${LIMITS.daysWithoutRepeats} days after it ends.`}
					/>
				}
			/>
		</Screen>
	)
}
