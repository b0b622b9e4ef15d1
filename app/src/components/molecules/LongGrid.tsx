import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ContentWidthContext, useGrid } from '@/hooks'
import { LongList, type LongListProps } from './LongList'

/** A `LongList` with the columns of a `Grid`. */
export const LongGrid = <Item,>({ renderItem, ...props }: LongListProps<Item>) => {
	const { isSplit, cellWidth } = useGrid()
	if (!isSplit) return <LongList {...props} renderItem={renderItem} />
	return (
		<LongList
			{...props}
			numColumns={2}
			renderItem={info => (
				<ContentWidthContext value={cellWidth}>
					<View style={styles.cell(cellWidth, info.index % 2 === 0)}>{renderItem?.(info)}</View>
				</ContentWidthContext>
			)}
		/>
	)
}

const styles = StyleSheet.create({
	cell: (width: number, isFirstColumn: boolean) => ({
		flexGrow: 1,
		width,
		alignSelf: isFirstColumn ? 'flex-start' : 'flex-end'
	})
})
