import type { Placement } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ProgressBar, Text } from '@/components/atoms'
import { Banner } from '@/components/molecules'
import { editorialApi } from '@/store'
import { SPACE } from '@/theme'
import { formatCount } from '@/utils'
import { people } from './words'

export const Estimate = ({ placement, workId }: { placement: Placement; workId: string }) => {
	const query = editorialApi.useEstimateReachQuery({ body: { ...placement, workId } })
	const estimate = query.currentData

	if (query.isError) {
		const retry = { label: 'Try again', onPress: () => void query.refetch() }
		return <Banner text='Its reach could not be estimated.' action={retry} />
	}
	if (estimate?.reach === 0) {
		return (
			<Banner text='Hardly anyone would get this note. Try more days, a wider segment or another work.' />
		)
	}
	return (
		<View style={styles.estimate}>
			<Text variant='control' aria-live='polite'>
				{estimate
					? `Likely to reach ${formatCount(estimate.reach)} of ${people(estimate.audience)}`
					: 'Estimating its reach…'}
			</Text>
			<ProgressBar label='Estimated reach' value={estimate?.reach ?? 0} max={estimate?.audience} />
		</View>
	)
}

const styles = StyleSheet.create({ estimate: { gap: SPACE.small, paddingBottom: SPACE.small } })
