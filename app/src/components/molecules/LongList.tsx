import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react'
import { View, type ViewProps } from 'react-native'

export type LongListRef<Item> = FlashListRef<Item>
export type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<LongListRef<Item>> }

type CellProps = ViewProps & { index: number }

const RowCount = createContext({ current: 0 })

// FlashList throws if a row reports its size after the list has shrunk past it.
// Upstream issue: Shopify/flash-list#2291.
const Cell = ({ index, onLayout, ...view }: CellProps) => {
	const rowCount = use(RowCount)
	return <View {...view} onLayout={event => index < rowCount.current && onLayout?.(event)} />
}

const NO_MIN_HEIGHT = { minHeight: 0 }

// FlashList keeps a grid row's `minHeight` after `numColumns` drops to 1.
const SingleColumnCell = ({ style, ...props }: CellProps) => (
	<Cell {...props} style={[style, NO_MIN_HEIGHT]} />
)

/** FlashList, safe to shorten at any moment. `web/page.css` selects it by its `testID`. */
export const LongList = <Item,>(props: LongListProps<Item>) => {
	const rowCount = useRef(0)
	useLayoutEffect(() => {
		rowCount.current = props.data?.length ?? 0
	})
	return (
		<RowCount value={rowCount}>
			<FlashList
				{...props}
				testID='long-list'
				CellRendererComponent={props.numColumns ? Cell : SingleColumnCell}
			/>
		</RowCount>
	)
}
