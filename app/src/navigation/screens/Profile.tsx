import { Deferred } from '@/components/atoms'
import { Section } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { Dna, ProfileLinks } from '@/components/organisms/profile'
import { useUser } from '@/hooks'

export const Profile = () => (
	<Screen>
		<Dna />
		<Deferred>
			<Section title={useUser().displayName}>
				<ProfileLinks />
			</Section>
		</Deferred>
	</Screen>
)
