import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** Reports whether the content is taller than the ScrollView that receives `scrollViewProps`. */
export const useScrollOverflow = () => {
	const [viewportHeight, setViewportHeight] = useState(Infinity)
	const [contentHeight, setContentHeight] = useState(0)
	return {
		isOverflowing: Math.floor(contentHeight) > Math.ceil(viewportHeight),
		scrollViewProps: {
			onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
			onContentSizeChange: (_: number, height: number) => setContentHeight(height)
		}
	}
}
