import Swap from '@material-symbols/svg-400/outlined/autorenew.svg'
import ThumbDownOn from '@material-symbols/svg-400/outlined/thumb_down-fill.svg'
import ThumbDown from '@material-symbols/svg-400/outlined/thumb_down.svg'
import ThumbUpOn from '@material-symbols/svg-400/outlined/thumb_up-fill.svg'
import ThumbUp from '@material-symbols/svg-400/outlined/thumb_up.svg'
import { LIMITS, MEDIUM_NAMES, type Work } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useTextScale } from '@/device/textScale'
import { useAppDispatch, useGrid, useInteractions } from '@/hooks'
import { setInteraction, useListWorksToRateQuery } from '@/store'
import { SPACE } from '@/theme'
import { dotted } from '@/utils'
import { IconButton, Text, Wrap } from '../atoms'
import { Grid, Poster, QueryState, StateBlock, WorkRowSkeletons } from '../molecules'

const VERDICTS = [
	{ kind: 'like', label: 'Like', off: ThumbUp, on: ThumbUpOn },
	{ kind: 'dislike', label: 'Dislike', off: ThumbDown, on: ThumbDownOn }
] as const

const POSTER_WIDTHS = { narrow: 64, wide: 150 }

interface RowProps {
	work: Work
	/** Enlarges the poster and puts the buttons under the title. */
	isLarge: boolean
	onSkip: () => void
}

const Row = ({ work, isLarge, onSkip }: RowProps) => {
	const dispatch = useAppDispatch()
	const { kinds } = useInteractions(work)
	const textScale = useTextScale()
	return (
		<View role='group' aria-label={work.title} style={styles.row}>
			<Poster work={work} width={isLarge ? POSTER_WIDTHS.wide : POSTER_WIDTHS.narrow} />
			<Wrap gap={SPACE.small} style={styles.beside}>
				<View style={[styles.words(textScale), isLarge && styles.fullWidthWords]}>
					<Text variant={isLarge ? 'rowTitle' : 'row'} numberOfLines={3}>
						{work.title}
					</Text>
					<Text variant='meta' colour='muted'>
						{dotted(MEDIUM_NAMES[work.medium].label, work.year)}
					</Text>
				</View>
				<Wrap gap={SPACE.small}>
					{VERDICTS.map(({ kind, label, off, on }) => {
						const given = kinds.includes(kind)
						return (
							<IconButton
								key={kind}
								role='checkbox'
								aria-checked={given}
								label={label}
								icon={given ? on : off}
								look={given ? 'primary' : 'surface'}
								onPress={() => dispatch(setInteraction(work.id, kind, !given))}
							/>
						)
					})}
					<IconButton label='Swap for another' icon={Swap} onPress={onSkip} />
				</Wrap>
			</Wrap>
		</View>
	)
}

/** Each skipped work gives its place to the next spare. */
const onShow = (works: Work[], skipped: string[]) => {
	const spares = works.slice(LIMITS.onboardingWorks)
	return skipped.reduce(
		(shown, id) => shown.flatMap(work => (work.id === id ? spares.splice(0, 1) : [work])),
		works.slice(0, LIMITS.onboardingWorks)
	)
}

/** Five well-known works to like or dislike. */
export const QuickRatings = () => {
	const query = useListWorksToRateQuery(undefined, { refetchOnReconnect: false })
	const [skipped, setSkipped] = useState<string[]>([])
	const { isSplit } = useGrid()
	if (!query.data) return <QueryState query={query} skeleton={<WorkRowSkeletons />} />

	const works = onShow(query.data.works, skipped)
	if (works.length === 0) {
		return (
			<StateBlock
				icon={ThumbUp}
				title='That is all for now'
				hint='You can like or dislike anything as you come across it.'
			/>
		)
	}
	return (
		<Grid>
			{works.map(work => (
				<Row
					key={work.id}
					work={work}
					isLarge={isSplit}
					onSkip={() => setSkipped([...skipped, work.id])}
				/>
			))}
		</Grid>
	)
}

const styles = StyleSheet.create(theme => ({
	row: {
		flexGrow: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12,
		paddingVertical: 8,
		borderBottomWidth: 1,
		borderBottomColor: theme.colours.divider
	},
	beside: { flex: 1 },
	words: (textScale: number) => ({ flexGrow: 1, flexBasis: 110 * textScale, gap: 2 }),
	fullWidthWords: { flexBasis: '100%', paddingBottom: SPACE.gutter }
}))
