import type { StaticScreenProps } from '@react-navigation/native'
import { LinkPreview, OpenedLink } from '@/components/organisms/sharing'
import { useIsSettled } from '../stages'

export const SharedLink = ({ route }: StaticScreenProps<{ token: string }>) => {
	const { token } = route.params
	return useIsSettled() ? <OpenedLink token={token} /> : <LinkPreview token={token} />
}
