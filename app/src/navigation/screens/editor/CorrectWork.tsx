import type { StaticScreenProps } from '@react-navigation/native'
import { QueryState } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { CorrectionForm } from '@/components/organisms/editor'
import { useUser } from '@/hooks'
import { editorialApi } from '@/store'

export const CorrectWork = ({ route }: StaticScreenProps<{ id: string; country?: string }>) => {
	const editor = useUser()
	const { id, country = editor.country } = route.params
	const query = editorialApi.useGetEditableWorkQuery({ params: { id } })
	if (query.currentData) return <CorrectionForm key={id} {...query.currentData} country={country} />
	return (
		<Screen title='Correct a work'>
			<QueryState query={query} />
		</Screen>
	)
}
