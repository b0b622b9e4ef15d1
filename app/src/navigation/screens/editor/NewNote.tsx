import type { StaticScreenProps } from '@react-navigation/native'
import { Day } from '@tercet/contract'
import { NoteForm } from '@/components/organisms/editor'

export const NewNote = ({ route }: StaticScreenProps<{ day?: string } | undefined>) => (
	<NoteForm day={Day.safeParse(route.params?.day).data} />
)
