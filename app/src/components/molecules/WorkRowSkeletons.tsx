import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useGrid } from '@/hooks'
import { POSTER_WIDTH, posterHeight, SPACE } from '@/theme'
import { Skeleton } from '../atoms'
import { Grid } from './Grid'

const ROW_COUNT = 4

export const WorkRowSkeletons = () => {
	const { isSplit } = useGrid()
	return (
		<Grid>
			{Array.from({ length: isSplit ? 2 * ROW_COUNT : ROW_COUNT }, (_, index) => (
				<View key={index} style={styles.row}>
					<Skeleton width={POSTER_WIDTH.row} height={posterHeight(POSTER_WIDTH.row)} />
					<View style={styles.words}>
						<Skeleton width='65%' height={20} />
						<Skeleton width='40%' height={14} />
						<Skeleton height={48} />
					</View>
				</View>
			))}
		</Grid>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: SPACE.inset, paddingVertical: 12 },
	words: { flex: 1, gap: SPACE.gutter }
})
