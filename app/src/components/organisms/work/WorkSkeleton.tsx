import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Skeleton } from '@/components/atoms'
import { POSTER_WIDTH, posterHeight, SPACE } from '@/theme'

export const WorkSkeleton = () => (
	<View style={styles.page}>
		<View style={styles.header}>
			<Skeleton width={POSTER_WIDTH.detail} height={posterHeight(POSTER_WIDTH.detail)} />
			<View style={styles.titles}>
				<Skeleton width='80%' height={28} />
				<Skeleton width='60%' height={16} />
			</View>
		</View>
		<Skeleton height={58} />
		<Skeleton height={160} />
	</View>
)

const styles = StyleSheet.create({
	page: { gap: SPACE.gutter },
	header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.inset },
	titles: { flex: 1, gap: SPACE.gutter }
})
