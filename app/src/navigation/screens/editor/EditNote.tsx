import type { StaticScreenProps } from '@react-navigation/native'
import { QueryState } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { NoteForm } from '@/components/organisms/editor'
import { editorialApi } from '@/store'

export const EditNote = ({ route: { params } }: StaticScreenProps<{ id: string }>) => {
	const query = editorialApi.useGetEditorNoteQuery({ params })
	if (query.currentData) return <NoteForm key={params.id} note={query.currentData} />
	return (
		<Screen title='Edit note'>
			<QueryState query={query} />
		</Screen>
	)
}
