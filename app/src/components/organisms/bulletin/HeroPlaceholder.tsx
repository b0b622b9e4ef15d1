import { MEDIA } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Skeleton } from '@/components/atoms'
import { QueryState, type QueryStatus } from '@/components/molecules'
import { SPACE } from '@/theme'
import { useHeroSize } from './heroSize'

const WORDS_HEIGHT = 190

/** Holds the hero's place while the bulletin loads, or says why it has not. */
export const HeroPlaceholder = ({ query }: { query: QueryStatus }) => {
	const { minHeight, isSideBySide } = useHeroSize()
	const cardCount = isSideBySide ? MEDIA.length : 1
	return (
		<View style={styles.frame(minHeight)}>
			<QueryState
				query={query}
				skeleton={
					<View style={styles.cards}>
						{Array.from({ length: cardCount }, (_, index) => (
							<View key={index} style={styles.card}>
								<Skeleton height={minHeight - WORDS_HEIGHT} />
								<Skeleton width='55%' height={32} />
								<Skeleton height={66} />
								<Skeleton height={52} />
							</View>
						))}
					</View>
				}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	frame: (minHeight: number) => ({ minHeight, flexGrow: 1 }),
	cards: { flexDirection: 'row', gap: SPACE.gutter },
	card: { flex: 1, gap: SPACE.gutter }
})
