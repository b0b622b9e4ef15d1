import ArrowForward from '@material-symbols/svg-400/outlined/arrow_forward.svg'
import ChevronRight from '@material-symbols/svg-400/outlined/chevron_right.svg'
import { MEDIUM_NAMES, type Work } from '@tercet/contract'
import { ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useTextScale } from '@/device/textScale'
import { useColumn, useOpenWork } from '@/hooks'
import { POSTER_WIDTH, posterHeight, SPACE, TARGET } from '@/theme'
import { dotted } from '@/utils'
import { Icon, IconButton, Skeleton, Text, Touchable } from '../atoms'
import { Poster, QueryState, type QueryStatus } from '../molecules'

const CAPTION_HEIGHT = 59

interface Props {
	title: string
	/** A small line above the title, such as "This week". */
	eyebrow?: string
	works: Work[] | undefined
	/** Gives the shelf its loading and failed states while there are no `works`. */
	query?: QueryStatus
	onOpenAll?: () => void
}

const Cell = ({ work, width }: { work: Work; width: number }) => {
	const openWork = useOpenWork()
	return (
		<Touchable onPress={() => openWork(work)} style={styles.cell(width)}>
			<Poster work={work} width={width} />
			<View>
				<Text variant='control' numberOfLines={2}>
					{work.title}
				</Text>
				<Text variant='hint' colour='muted'>
					{dotted(MEDIUM_NAMES[work.medium].label, work.year)}
				</Text>
			</View>
		</Touchable>
	)
}

const Skeletons = ({ width }: { width: number }) => (
	<View style={[styles.cells, styles.skeletons(width)]}>
		{Array.from({ length: 8 }, (_, index) => (
			<Skeleton key={index} width={width} height={posterHeight(width)} />
		))}
	</View>
)

/** A row of posters. It brings its own gutters, so that it can scroll to the screen's edges. */
export const Shelf = ({ title, eyebrow, works, query, onOpenAll }: Props) => {
	const baseWidth = useColumn().isWide ? POSTER_WIDTH.detail : POSTER_WIDTH.shelf
	// Grows with the text, so that a title does not break inside a word.
	const posterWidth = Math.round(baseWidth * Math.max(1, useTextScale()))
	if (works?.length === 0) return null
	const heading = (
		<View style={styles.words}>
			{eyebrow ? (
				<Text variant='meta' colour='muted'>
					{eyebrow}
				</Text>
			) : null}
			<Text role='heading' aria-level={2} variant='heading'>
				{title}
			</Text>
		</View>
	)

	return (
		<View style={styles.shelf}>
			{onOpenAll ? (
				<Touchable onPress={onOpenAll} style={styles.heading}>
					{heading}
					<Icon icon={ChevronRight} />
				</Touchable>
			) : (
				<View style={styles.heading}>{heading}</View>
			)}
			{!works && query && <QueryState query={query} skeleton={<Skeletons width={posterWidth} />} />}
			{works && (
				<ScrollView horizontal showsHorizontalScrollIndicator={false}>
					<View style={styles.cells}>
						{works.map(work => (
							<Cell key={work.id} work={work} width={posterWidth} />
						))}
						{onOpenAll && (
							<IconButton
								icon={ArrowForward}
								label='See all'
								look='surface'
								round
								onPress={onOpenAll}
								style={styles.all(posterWidth)}
							/>
						)}
					</View>
				</ScrollView>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	shelf: { gap: 8, paddingTop: SPACE.gutter },
	heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.gutter },
	words: { flex: 1 },
	cells: {
		flexDirection: 'row',
		alignItems: 'flex-start',
		gap: SPACE.gutter,
		paddingHorizontal: SPACE.gutter
	},
	skeletons: (width: number) => ({
		height: posterHeight(width) + CAPTION_HEIGHT,
		overflow: 'hidden'
	}),
	cell: (width: number) => ({ width, gap: SPACE.small }),
	all: (width: number) => ({
		marginTop: (posterHeight(width) - TARGET) / 2,
		marginHorizontal: SPACE.gutter
	})
})
