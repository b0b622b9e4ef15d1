import { memo } from 'react'
import type { Art } from './design'
import { Drawing } from './Drawing'
import { STAGE } from './scene'

interface Props {
	art: Art
	width: number
	height: number
}

const SUBJECT_WITH_MARGIN = { width: 112, height: 98 }

/** A picture at any shape. A tall one leaves its foot free for text. */
export const Illustration = memo(({ art, width, height }: Props) => {
	if (!width || !height) return null
	const centre = width > height * 1.5 ? 0.48 : 0.42
	const showingSubject = Math.min(
		width / SUBJECT_WITH_MARGIN.width,
		height / SUBJECT_WITH_MARGIN.height
	)
	const fillingFrame = Math.max(
		width / (STAGE.right - STAGE.left),
		(height * (1 - centre)) / STAGE.bottom
	)
	const scale = Math.max(showingSubject, fillingFrame)
	return <Drawing art={art} width={width} height={height} scale={scale} centre={centre} />
})
