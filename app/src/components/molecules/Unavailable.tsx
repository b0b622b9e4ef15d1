import CloudOff from '@material-symbols/svg-400/outlined/cloud_off.svg'
import ErrorMark from '@material-symbols/svg-400/outlined/error.svg'
import { useIsOnline } from '@/hooks'
import { failureOf } from '@/store'
import { QueryState, type QueryStatus } from './QueryState'
import { StateBlock } from './StateBlock'
import { WorkRowSkeletons } from './WorkRowSkeletons'

interface Props {
	feature: string
	/** Left out where nothing has been asked yet. */
	query?: QueryStatus
}

/** Stands for results that only the server can give, while it is out of reach, slow or refusing. */
export const Unavailable = ({ feature, query }: Props) => {
	const isOnline = useIsOnline()
	if (!isOnline || !query) {
		return (
			<StateBlock
				icon={CloudOff}
				title={`${feature} needs a connection`}
				hint='It will be ready again as soon as you are back online.'
			/>
		)
	}
	if (query.isFetching || !query.error) {
		return <QueryState query={query} skeleton={<WorkRowSkeletons />} />
	}
	return (
		<StateBlock
			icon={ErrorMark}
			title={`${feature} is unavailable`}
			hint={failureOf(query.error).detail}
			action={{ label: 'Try again', onPress: () => void query.refetch() }}
		/>
	)
}
