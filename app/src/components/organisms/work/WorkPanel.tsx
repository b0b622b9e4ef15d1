import type { Work } from '@tercet/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { Badge, Scrim, Text, Wrap } from '@/components/atoms'
import { Backdrop, Poster } from '@/components/molecules'
import { useTextScale } from '@/device/textScale'
import { useColumn } from '@/hooks'
import { POSTER_WIDTH, posterHeight, RADIUS, SPACE } from '@/theme'
import { genreLabels, workFacts } from '@/utils'

const FRAME = 6
const POSTER_RISE = 60
const WIDE_POSTER_COLUMN = POSTER_WIDTH.wide + 2 * FRAME + SPACE.gutter
const GENRES_SHOWN = 3
/** With less width beside the poster, the title moves below it. */
const MIN_TITLE_WIDTH = 155

interface Props {
	work: Work
	children: ReactNode
}

/** A work's backdrop, poster and title, with its content beneath or, given room, beside the poster. */
export const WorkPanel = ({ work, children }: Props) => {
	const { width, isWide } = useColumn()
	const { top } = useSafeAreaInsets()
	const textScale = useTextScale()
	const artHeight = Math.round(Math.min(width * 0.5, 300) + top)

	return (
		<View>
			<View style={styles.art(artHeight)}>
				<Backdrop work={work} width={width} height={artHeight} />
				<Scrim
					stops={[
						[0, 0.4],
						[0.5, 0]
					]}
				/>
			</View>
			<View style={[styles.panel, isWide && styles.widePanel]}>
				<View style={styles.lead}>
					<View style={[styles.poster, isWide && styles.widePoster]}>
						<Poster work={work} width={isWide ? POSTER_WIDTH.wide : POSTER_WIDTH.detail} />
					</View>
					<View style={styles.words(textScale)}>
						<Text role='heading' variant={isWide || work.title.length <= 12 ? 'title' : 'section'}>
							{work.title}
						</Text>
						<Text variant='meta' colour='muted'>
							{workFacts(work)}
						</Text>
						<Wrap gap={SPACE.small} style={styles.genres}>
							{genreLabels(work)
								.slice(0, GENRES_SHOWN)
								.map(label => (
									<Badge key={label} label={label} />
								))}
						</Wrap>
					</View>
				</View>
				<View style={styles.content}>{children}</View>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	art: (height: number) => ({ height }),
	panel: {
		marginTop: -RADIUS.panel,
		paddingLeft: SPACE.gutter,
		paddingRight: SPACE.gutter,
		borderTopLeftRadius: RADIUS.panel,
		borderTopRightRadius: RADIUS.panel,
		backgroundColor: theme.colours.page
	},
	lead: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'flex-start',
		columnGap: SPACE.gutter
	},
	poster: {
		// Yoga ignores `marginTop` when it positions an item at the start of a wrapping row.
		top: -POSTER_RISE,
		marginBottom: -POSTER_RISE,
		padding: FRAME,
		borderRadius: RADIUS.control + FRAME,
		backgroundColor: theme.colours.page
	},
	// Only styles differ by width, so that rotating the device does not remount `children`.
	widePanel: {
		minHeight: posterHeight(POSTER_WIDTH.wide) + 2 * FRAME - POSTER_RISE,
		paddingLeft: SPACE.gutter + WIDE_POSTER_COLUMN
	},
	widePoster: { position: 'absolute', left: -WIDE_POSTER_COLUMN },
	words: (textScale: number) => ({
		flexGrow: 1,
		maxWidth: '100%',
		flexBasis: MIN_TITLE_WIDTH * textScale,
		gap: 2,
		paddingTop: 12
	}),
	genres: { paddingTop: 6 },
	content: { gap: SPACE.gutter, paddingTop: SPACE.gutter }
}))
