import { useWindowDimensions } from 'react-native'
import { LARGEST_TEXT, ROOT_FONT_SIZE } from '@/theme'

/** A browser has no event for its font setting, so it is read again when the window changes. */
export const useTextScale = () => {
	useWindowDimensions()
	const { fontSize } = getComputedStyle(document.documentElement)
	return Math.min(parseFloat(fontSize) / ROOT_FONT_SIZE, LARGEST_TEXT)
}
