import { memo } from 'react'
import type { CoverWork } from './work'
import { Drawing } from './Drawing'

interface Props {
	work: CoverWork
	width: number
	height: number
}

/** A cover's picture without its words, at any shape. A tall one leaves its foot free for text. */
export const CoverArt = memo(({ work, width, height }: Props) => {
	const scale = Math.min(width / 112, height / 98)
	if (scale <= 0) return null
	return (
		<Drawing
			work={work}
			width={width}
			height={height}
			scale={scale}
			centre={height > width ? 0.42 : 0.48}
		/>
	)
})
