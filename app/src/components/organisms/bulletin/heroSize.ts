import { MEDIA } from '@tercet/contract'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTextScale } from '@/device/textScale'
import { useColumn } from '@/hooks'

const HEADING_HEIGHT = 100
/** Fits the four action tiles in one row. */
const MIN_CARD_WIDTH = 240
const MIN_REGULAR_CARD_WIDTH = 360

export interface HeroSize {
	/** The width of one card. */
	width: number
	/** A long note makes a card taller. */
	minHeight: number
	/** The height reserved for the heading and its pills. */
	headroom: number
	/** Set when all three cards are visible at once, instead of one to a page. */
	isSideBySide?: boolean
	/** Set when a card needs a smaller title and shorter labels. */
	isCompact?: boolean
}

export const useHeroSize = (): HeroSize => {
	const columnWidth = useColumn().width
	const { top } = useSafeAreaInsets()
	const { height } = useWindowDimensions()
	const isSideBySide = columnWidth / MEDIA.length >= MIN_CARD_WIDTH * Math.max(1, useTextScale())
	const width = isSideBySide ? columnWidth / MEDIA.length : columnWidth
	return {
		width,
		minHeight: Math.round(Math.min(Math.max(height * 0.71, 540), 680)),
		headroom: top + HEADING_HEIGHT,
		isSideBySide,
		isCompact: width < MIN_REGULAR_CARD_WIDTH
	}
}
