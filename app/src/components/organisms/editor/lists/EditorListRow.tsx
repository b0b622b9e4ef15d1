import { useNavigation } from '@react-navigation/native'
import type { EditorList } from '@tercet/contract'
import { counted, dotted } from '@/utils'
import { ListRow } from '../../lists'

export const EditorListRow = ({ list, week }: { list: EditorList; week?: string }) => {
	const navigation = useNavigation()
	const { id, state, works, title } = list
	return (
		<ListRow
			list={{ ...list, title: title || 'Untitled list' }}
			eyebrow={dotted(
				state === 'draft' ? 'Draft' : 'Published',
				week,
				counted(works.length, 'work')
			)}
			onPress={() => navigation.navigate('EditList', { id })}
		/>
	)
}
