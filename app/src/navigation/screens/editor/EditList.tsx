import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { QueryState } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { ListForm } from '@/components/organisms/editor'
import { editorialApi } from '@/store'

export const EditList = ({ route: { params } }: StaticScreenProps<{ id: string }>) => {
	const navigation = useNavigation()
	// Each opening is a query of its own, so the form starts afresh only when the editor asks.
	const [opening, setOpening] = useState(0)
	const request = { params, opening }
	const query = editorialApi.useGetEditorListQuery(request)
	const reopen = (id?: string) =>
		id ? navigation.dispatch(CommonActions.setParams({ id })) : setOpening(opening + 1)

	if (query.currentData) return <ListForm opened={query.currentData} onReopen={reopen} />
	return (
		<Screen title='Weekly list'>
			<QueryState query={query} />
		</Screen>
	)
}
