import { createContext, use } from 'react'
import { NARROW_WIDTH, SPACE } from '@/theme'

/** Provided by `AppFrame`, and overridden by each container that narrows its children. */
export const ContentWidthContext = createContext(0)

/** The width available to the calling component. `width` includes both gutters. */
export const useColumn = () => {
	const contentWidth = use(ContentWidthContext)
	const width = contentWidth + 2 * SPACE.gutter
	return { width, contentWidth, isWide: width > NARROW_WIDTH }
}
