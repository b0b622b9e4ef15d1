import type { StaticScreenProps } from '@react-navigation/native'
import { WorkPage } from '@/components/organisms/work'

export const WorkDetail = ({ route }: StaticScreenProps<{ id: string }>) => (
	<WorkPage id={route.params.id} />
)
