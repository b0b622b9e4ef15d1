import { MEDIA, MEDIUM_NAMES, type Bulletin, type BulletinEntry } from '@tercet/contract'
import { useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { RADIUS } from '@/theme'
import { EmptySlotCard } from './EmptySlotCard'
import { EntryCard } from './EntryCard'
import { HeroHeading } from './HeroHeading'
import { useHeroSize } from './heroSize'

interface Props {
	bulletin: Bulletin
	onExplain: (entry: BulletinEntry) => void
}

/** Today's three: a pager that never advances by itself, or all at once on a tablet. */
export const Hero = ({ bulletin: { date, entries, empty }, onExplain }: Props) => {
	const { width, isSideBySide } = useHeroSize()
	const animated = !useReducedMotion()
	const pager = useRef<ScrollView>(null)
	const [page, setPage] = useState(0)
	const laidOutAt = useRef(width)

	const keepPage = () => {
		if (laidOutAt.current !== width) pager.current?.scrollTo({ x: page * width, animated: false })
		laidOutAt.current = width
	}

	return (
		<View style={styles.hero}>
			<HeroHeading
				date={date}
				page={page}
				onTurn={index => pager.current?.scrollTo({ x: index * width, animated })}
			/>
			<ScrollView
				ref={pager}
				horizontal
				pagingEnabled
				scrollEnabled={!isSideBySide}
				bounces={false}
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={32}
				// Turning a tablet changes the pages' width, and a phone leaves the offset where it was.
				onContentSizeChange={keepPage}
				onScroll={({ nativeEvent }) => {
					if (!isSideBySide) setPage(Math.round(nativeEvent.contentOffset.x / width))
				}}>
				{MEDIA.map(medium => {
					const entry = entries.find(other => other.medium === medium)
					const slot = empty.find(other => other.medium === medium)
					return (
						<View
							key={medium}
							role='group'
							aria-label={`Today’s ${MEDIUM_NAMES[medium].one}`}
							style={styles.page(width)}>
							{entry ? (
								<EntryCard entry={entry} onExplain={() => onExplain(entry)} />
							) : (
								slot && <EmptySlotCard slot={slot} />
							)}
						</View>
					)
				})}
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	hero: {
		overflow: 'hidden',
		borderBottomLeftRadius: RADIUS.sheet,
		borderBottomRightRadius: RADIUS.sheet,
		backgroundColor: theme.colours.artGround
	},
	page: (width: number) => ({ width, flexGrow: 1 })
}))
