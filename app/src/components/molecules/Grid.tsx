import { Children, type ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ContentWidthContext, useGrid } from '@/hooks'
import { SPACE } from '@/theme'

interface Props {
	rowGap?: number
	children: ReactNode
}

/** One cell for each child: two to a row on a tablet, one on a phone. */
export const Grid = ({ rowGap = 0, children }: Props) => {
	const { isSplit, cellWidth } = useGrid()
	return (
		<ContentWidthContext value={cellWidth}>
			<View style={[styles.grid(rowGap), isSplit && styles.splitGrid]}>
				{Children.map(children, child =>
					child ? (
						<View style={[styles.cell, isSplit && styles.splitCell(cellWidth)]}>{child}</View>
					) : null
				)}
			</View>
		</ContentWidthContext>
	)
}

const styles = StyleSheet.create({
	grid: (rowGap: number) => ({ rowGap }),
	splitGrid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
	cell: { gap: SPACE.gutter },
	splitCell: (width: number) => ({ width })
})
