import { Screen } from '@/components/organisms'
import { FinderCards } from '@/components/organisms/explore'

export const Explore = () => (
	<Screen title='Explore' back={false}>
		<FinderCards />
	</Screen>
)
