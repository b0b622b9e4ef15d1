import Pen from '@material-symbols/svg-400/outlined/stylus_note.svg'
import { useNavigation } from '@react-navigation/native'
import { Button } from '@/components/atoms'
import { QueryState } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { Overview } from '@/components/organisms/editor'
import { usePullToRefresh } from '@/hooks'
import { editorialApi } from '@/store'

export const EditorConsole = () => {
	const navigation = useNavigation()
	const query = editorialApi.useGetFortnightQuery()
	const refresh = usePullToRefresh(query.refetch)
	const fortnight = query.isError ? undefined : query.data
	return (
		<Screen
			title='Editor Console'
			refresh={refresh}
			footer={
				fortnight && (
					<Button icon={Pen} label='Write a note' onPress={() => navigation.navigate('NewNote')} />
				)
			}>
			{fortnight ? <Overview {...fortnight} /> : <QueryState query={query} />}
		</Screen>
	)
}
