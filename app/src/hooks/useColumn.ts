import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, WIDE_FROM } from '@/theme'

/** The room that a screen has, which on a wide window is less than the window. */
export const useColumn = () => {
	const { left, right } = useSafeAreaInsets()
	const width = Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH)
	return { width, isWide: width >= WIDE_FROM }
}
