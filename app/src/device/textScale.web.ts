import { weakMapMemoize } from '@reduxjs/toolkit'
import { useWindowDimensions, type ScaledSize } from 'react-native'
import { LARGEST_TEXT, ROOT_FONT_SIZE } from '@/theme'

// `getComputedStyle` forces a style recalculation, so it runs once for each window size.
const readTextScale = weakMapMemoize<(windowSize: ScaledSize) => number>(() => {
	const { fontSize } = getComputedStyle(document.documentElement)
	return Math.min(parseFloat(fontSize) / ROOT_FONT_SIZE, LARGEST_TEXT)
})

/** A browser has no event for its font setting, so it is read again when the window changes. */
export const useTextScale = () => readTextScale(useWindowDimensions())
