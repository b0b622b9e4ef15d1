import CloudOff from '@material-symbols/svg-400/outlined/cloud_off.svg'
import ErrorMark from '@material-symbols/svg-400/outlined/error.svg'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useIsOnline } from '@/hooks'
import { failureOf } from '@/store'
import { Spinner } from '../atoms'
import { StateBlock } from './StateBlock'

export interface QueryStatus {
	error?: unknown
	isFetching: boolean
	refetch: () => unknown
}

interface Props {
	query: QueryStatus
	/** Shown while loading, in place of the spinner. */
	skeleton?: ReactNode
}

/** What to show for a query that has no data yet: loading, offline or failed, with a retry. */
export const QueryState = ({ query, skeleton }: Props) => {
	const isOnline = useIsOnline()
	const retry = { label: 'Try again', onPress: () => void query.refetch() }

	if (query.isFetching || !query.error) {
		if (!skeleton)
			return (
				<View style={styles.waiting}>
					<Spinner />
				</View>
			)
		return (
			<View accessible role='progressbar' aria-label='Loading'>
				{skeleton}
			</View>
		)
	}
	if (!isOnline) {
		return (
			<StateBlock
				icon={CloudOff}
				title='No connection'
				hint='This will load as soon as you are back online.'
				action={retry}
			/>
		)
	}
	return (
		<StateBlock
			icon={ErrorMark}
			title='That did not load'
			hint={failureOf(query.error).detail}
			action={retry}
		/>
	)
}

const styles = StyleSheet.create({
	waiting: { flexGrow: 1, minHeight: 160, justifyContent: 'center' }
})
