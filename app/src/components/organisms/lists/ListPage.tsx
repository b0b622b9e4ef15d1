import { MEDIA, MEDIUM_NAMES, type CuratedList, type Work } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Grid } from '@/components/molecules'
import { useAppSelector, useColumn } from '@/hooks'
import { selectKinds } from '@/store'
import { NARROW_WIDTH, POSTER_WIDTH, SPACE } from '@/theme'
import { counted, dotted, weekLabel } from '@/utils'
import { ListedWork } from './ListedWork'
import { PosterStack } from './PosterStack'

const mixOf = (works: Work[]) =>
	MEDIA.map(medium => {
		const count = works.filter(work => work.medium === medium).length
		return count > 0 && counted(count, MEDIUM_NAMES[medium].one, MEDIUM_NAMES[medium].many)
	})

interface Props {
	list: Omit<CuratedList, 'id'>
	/** Takes the place of opening a work. */
	onPressWork?: () => void
}

/** A whole list, as viewers read it and as editors preview it. */
export const ListPage = ({ list, onPressWork }: Props) => {
	const { title, theme, weekStart, credit, works } = list
	const posterWidth = Math.min(Math.round(useColumn().width * 0.31), POSTER_WIDTH.detail)
	const seen = useAppSelector(
		state =>
			works.filter(({ id }) => selectKinds(state, id).some(kind => kind !== 'watchlist')).length
	)

	return (
		<View>
			<View style={styles.lead}>
				{works.length > 0 && <PosterStack works={works} depth={2} posterWidth={posterWidth} />}
				<Text variant='meta' colour='muted' centred style={styles.week}>
					{dotted(weekLabel(weekStart), credit && `Chosen by ${credit}`)}
				</Text>
				<Text role='heading' aria-level={2} variant='character' centred>
					{title}
				</Text>
				<Text variant='note' centred>
					{theme}
				</Text>
			</View>
			<View style={styles.tally}>
				<Text variant='meta' colour='muted'>
					{dotted(...mixOf(works))}
				</Text>
				{seen > 0 && <Text variant='meta'>{`You know ${seen} of ${works.length}`}</Text>}
			</View>
			<Grid>
				{works.map((work, index) => (
					<ListedWork key={work.id} work={work} position={index + 1} onPress={onPressWork} />
				))}
			</Grid>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	lead: {
		width: '100%',
		maxWidth: NARROW_WIDTH,
		alignSelf: 'center',
		alignItems: 'center',
		gap: SPACE.small,
		paddingHorizontal: SPACE.gutter
	},
	week: { marginTop: SPACE.gutter },
	tally: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: SPACE.gutter,
		marginTop: SPACE.large,
		paddingBottom: SPACE.gutter,
		borderBottomWidth: 1,
		borderBottomColor: theme.colours.divider
	}
}))
