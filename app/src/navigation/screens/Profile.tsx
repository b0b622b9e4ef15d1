import { Screen } from '@/components/organisms'
import { ProfileLinks } from '@/components/organisms/profile/ProfileLinks'
import { useUser } from '@/hooks'

export const Profile = () => (
	<Screen title={useUser().displayName} back={false}>
		<ProfileLinks />
	</Screen>
)
