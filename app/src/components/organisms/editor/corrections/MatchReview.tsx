import { countryName, type OfferChange, type TitleMatch } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Badge, Button, Text, Wrap } from '@/components/atoms'
import { LongList, Question } from '@/components/molecules'
import { useStepBack } from '@/hooks'
import { editorialApi } from '@/store'
import { SPACE } from '@/theme'
import { counted, dotted, toggled } from '@/utils'
import { Screen } from '../../Screen'
import { CompactWork } from '../CompactWork'
import { FailureBanner } from '../FailureBanner'
import { FormExit } from '../FormExit'

interface Props {
	matches: TitleMatch[]
	change: OfferChange
	serviceName: string
	onBack: () => void
}

/** Certain matches start ticked. Doubtful ones come first, and wait for the editor. */
export const MatchReview = ({ matches, change, serviceName, onBack }: Props) => {
	const sure = matches.filter(({ certain }) => certain)
	const doubtful = matches.filter(({ certain, works }) => !certain && works.length > 0)
	const missing = matches.filter(({ works }) => works.length === 0)
	const [workIds, setWorkIds] = useState(() => [
		...new Set(sure.flatMap(({ works }) => works.map(({ id }) => id)))
	])
	const [apply, { error, isLoading, isSuccess }] = editorialApi.useChangeOffersMutation()
	const titles = counted(workIds.length, 'title')
	useStepBack(onBack)

	return (
		<Screen
			narrow
			title='Check the matches'
			back={{ onPress: onBack }}
			progress={{ unit: 'Step', value: 2, max: 2 }}
			scroll={false}
			footer={
				<>
					<FailureBanner error={error} />
					<Button
						label={
							change.on ? `Add ${titles} to ${serviceName}` : `Take ${titles} off ${serviceName}`
						}
						disabled={workIds.length === 0}
						busy={isLoading}
						onPress={() => void apply({ body: { ...change, workIds } })}
					/>
				</>
			}>
			<Question
				title={`${change.on ? 'Arriving on' : 'Leaving'} ${serviceName}`}
				hint={dotted(
					countryName(change.country),
					`${sure.length} matched`,
					`${doubtful.length} to check`,
					`${missing.length} not found`
				)}
			/>
			<LongList
				data={[...doubtful, ...sure, ...missing]}
				extraData={workIds}
				keyExtractor={({ line }) => line}
				renderItem={({ item: { line, works, certain } }) => (
					<View style={styles.match}>
						<Wrap gap={SPACE.small}>
							{!certain && <Badge label={works.length > 0 ? 'Check' : 'Not found'} />}
							<Text variant='meta' colour='muted' style={styles.line}>
								{line}
							</Text>
						</Wrap>
						{works.map(work => (
							<CompactWork
								key={work.id}
								work={work}
								checked={workIds.includes(work.id)}
								onPress={() => setWorkIds(toggled(workIds, work.id))}
							/>
						))}
					</View>
				)}
			/>
			<FormExit unsaved outcome={isSuccess && `${serviceName} updated: ${titles}`} />
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	match: {
		paddingVertical: SPACE.gutter,
		borderTopWidth: 1,
		borderTopColor: theme.colours.divider
	},
	line: { flex: 1 }
}))
