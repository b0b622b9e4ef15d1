import { useTextScale } from '@/device/textScale'
import { SPACE } from '@/theme'
import { useColumn } from './useColumn'

/** The content width of the smallest supported phone. */
const MIN_CELL_WIDTH = 300

/** Splits the available width into two cells if each is wide enough for the current text size. */
export const useGrid = () => {
	const { contentWidth } = useColumn()
	const halfWidth = Math.floor((contentWidth - SPACE.column) / 2)
	const isSplit = halfWidth >= MIN_CELL_WIDTH * Math.max(1, useTextScale())
	return { isSplit, cellWidth: isSplit ? halfWidth : contentWidth }
}
