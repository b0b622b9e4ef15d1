import { Screen } from '@/components/organisms'
import { FinderCards } from '@/components/organisms/explore'
import { PastLists } from '@/components/organisms/lists'

export const Explore = () => (
	<Screen title='Explore' back={false}>
		<FinderCards />
		<PastLists />
	</Screen>
)
