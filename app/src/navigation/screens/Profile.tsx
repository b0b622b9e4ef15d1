import { Section } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { Dna, ProfileLinks } from '@/components/organisms/profile'
import { useUser } from '@/hooks'

export const Profile = () => (
	<Screen>
		<Dna />
		<Section title={useUser().displayName}>
			<ProfileLinks />
		</Section>
	</Screen>
)
