import LinkOff from '@material-symbols/svg-400/outlined/link_off.svg'
import { DEAD_LINK } from '@tercet/contract'
import { QueryState, StateBlock, type QueryStatus } from '@/components/molecules'
import { useGoToStart } from '@/hooks'
import { failureOf } from '@/store'
import { Screen } from '../Screen'

export const isDead = ({ error }: QueryStatus) => failureOf(error).status === 404

/** A link that is loading, has failed or leads nowhere. */
export const UnopenedLink = ({ query }: { query: QueryStatus }) => {
	const goToStart = useGoToStart()
	return (
		<Screen title='Shared with you'>
			{isDead(query) ? (
				<StateBlock
					icon={LinkOff}
					title={DEAD_LINK.title}
					hint={DEAD_LINK.hint}
					action={{ label: 'Go to Tercet', onPress: goToStart }}
				/>
			) : (
				<QueryState query={query} />
			)}
		</Screen>
	)
}
