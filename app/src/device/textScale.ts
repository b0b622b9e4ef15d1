import { useWindowDimensions } from 'react-native'
import { LARGEST_TEXT } from '@/theme'

/** How much larger than usual the person has asked text to be. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_TEXT)
