import type { Work } from '@tercet/contract'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { useColumn } from '@/hooks'
import { posterHeight, RADIUS, SPACE, TARGET } from '@/theme'
import { CandidateDetails } from './CandidateDetails'
import { GameCard } from './GameCard'

const TALL_FROM = 700
const NARROWEST_CARD = 140
/** Of the window's height, so that the titles stay in view on a short screen. */
const CARD_WIDTH_SHARE = 0.28

const questionFor = (pair: Work[]) => {
	const books = pair.filter(({ medium }) => medium === 'book').length
	if (books === 1) return 'Which would you rather start?'
	return `Which would you rather ${books === 0 ? 'watch' : 'read'}?`
}

const standingsAfter = (streak: number) => {
	if (streak === 0) return ['This', 'That']
	return [streak === 1 ? 'Won the last round' : `Won ${streak} in a row`, 'Challenger']
}

interface Props {
	pair: Work[]
	streak: number
	chosenId: string | null
	onChoose: (workId: string) => void
}

export const Round = ({ pair, streak, chosenId, onChoose }: Props) => {
	const [inspected, setInspected] = useState<Work>()
	const { height } = useWindowDimensions()
	const isTall = height >= TALL_FROM
	const widest = Math.max(height * CARD_WIDTH_SHARE, NARROWEST_CARD)
	const width = Math.floor(Math.min((useColumn().width - 3 * SPACE.gutter) / 2, widest))

	return (
		<View style={styles.round(2 * width + SPACE.gutter)}>
			<View style={isTall && styles.question}>
				<Text
					role='heading'
					aria-level={2}
					variant={isTall ? 'title' : 'heading'}
					centred
					maxFontSizeMultiplier={1.4}>
					{questionFor(pair)}
				</Text>
			</View>
			<View style={styles.standings}>
				{standingsAfter(streak).map(standing => (
					<Text key={standing} variant='control' colour='muted' style={styles.standing}>
						{standing}
					</Text>
				))}
			</View>
			<View aria-busy={chosenId !== null} style={styles.pair}>
				{pair.map((work, place) => (
					<GameCard
						key={work.id}
						work={work}
						width={width}
						place={work.id === chosenId ? 0 : place}
						beaten={chosenId !== null && work.id !== chosenId}
						onChoose={() => onChoose(work.id)}
						onDetails={() => setInspected(work)}
					/>
				))}
				<View aria-hidden style={styles.or(width)}>
					<Text variant='note' maxFontSizeMultiplier={1.4}>
						or
					</Text>
				</View>
			</View>
			<Text variant='meta' colour='muted' centred style={styles.hint}>
				Tap to choose · hold for details
			</Text>
			{inspected && (
				<CandidateDetails
					work={inspected}
					onChoose={() => onChoose(inspected.id)}
					onClose={() => setInspected(undefined)}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	round: (width: number) => ({ flexGrow: 1, width, alignSelf: 'center', gap: 8 }),
	question: {
		maxWidth: 300,
		alignSelf: 'center',
		paddingVertical: 28
	},
	standings: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.gutter },
	standing: { flex: 1 },
	pair: { flexDirection: 'row' },
	hint: { marginTop: 'auto' },
	or: (cardWidth: number) => ({
		position: 'absolute',
		top: (posterHeight(cardWidth) - TARGET) / 2,
		left: cardWidth + (SPACE.gutter - TARGET) / 2,
		width: TARGET,
		height: TARGET,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.round,
		backgroundColor: theme.colours.page
	})
}))
