import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColumn } from '@/hooks'

const HEADING_HEIGHT = 100

/** `headroom` is what the heading and its pills take. A long note makes a card taller. */
export const useHeroSize = () => {
	const { width } = useColumn()
	const { top } = useSafeAreaInsets()
	const { height } = useWindowDimensions()
	return {
		width,
		minHeight: Math.round(Math.min(Math.max(height * 0.71, 540), 680)),
		headroom: top + HEADING_HEIGHT
	}
}
