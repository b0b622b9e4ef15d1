import { useIsFocused } from '@react-navigation/native'
import { DNA_INTERACTIONS_NEEDED, type CultureDna } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ProgressBar, Skeleton, Text } from '@/components/atoms'
import { Banner, QueryState, Section } from '@/components/molecules'
import { useAnnouncement, useAppSelector, useIsOnline } from '@/hooks'
import { selectUnsentCount, useGetDnaQuery } from '@/store'
import { SPACE } from '@/theme'
import { counted } from '@/utils'
import { QuickRatings } from '../QuickRatings'
import { Portrait } from './Portrait'

const Character = ({ dna }: { dna: CultureDna }) => {
	const { ready, interactionCount, characterLabel, characterSentence } = dna
	const progress = `${interactionCount} of ${DNA_INTERACTIONS_NEEDED}`
	const missing = counted(DNA_INTERACTIONS_NEEDED - interactionCount, 'more title')
	const title = characterLabel ?? progress
	useAnnouncement(useIsFocused() ? title : undefined)
	return (
		<View style={styles.character}>
			<Text variant='character'>{title}</Text>
			<Text variant='note' colour='muted'>
				{characterSentence ?? `Rate or save ${missing} to see your chart.`}
			</Text>
			{!ready && (
				<View style={styles.progress}>
					<ProgressBar label={progress} value={interactionCount} max={DNA_INTERACTIONS_NEEDED} />
				</View>
			)}
		</View>
	)
}

const Placeholder = () => (
	<View style={styles.placeholder}>
		<Skeleton width='70%' height={32} />
		<Skeleton width='85%' height={18} />
		<Skeleton height={280} />
	</View>
)

export const Dna = () => {
	const isOnline = useIsOnline()
	const unsent = useAppSelector(selectUnsentCount)
	const query = useGetDnaQuery()
	const dna = query.data

	return (
		<>
			<View style={styles.heading}>
				<Text role='heading' variant='control' colour='muted'>
					Your Culture DNA
				</Text>
				{dna ? <Character dna={dna} /> : <QueryState query={query} skeleton={<Placeholder />} />}
			</View>
			{dna && !isOnline && unsent > 0 && (
				<Banner text='Your latest changes will count once you are back online.' />
			)}
			{dna && isOnline && Object.keys(dna.genreWeights).length === 0 && (
				<Section title={dna.ready ? 'Like something to draw your chart' : 'Know any of these?'}>
					<QuickRatings />
				</Section>
			)}
			{dna?.ready && <Portrait dna={dna} />}
		</>
	)
}

const styles = StyleSheet.create({
	heading: { paddingTop: SPACE.gutter },
	character: { gap: 2 },
	progress: { paddingTop: SPACE.gutter },
	placeholder: { gap: SPACE.gutter, paddingTop: SPACE.small }
})
