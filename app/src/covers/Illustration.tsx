import { memo } from 'react'
import type { Art } from './design'
import { Drawing } from './Drawing'
import { STAGE } from './scene'

interface Props {
	art: Art
	width: number
	height: number
	/** Distance in points from the top edge to the subject, which is then drawn as small as possible. */
	subjectTop?: number
}

const SUBJECT_WITH_MARGIN = { width: 112, height: 98 }
const SUBJECT_RADIUS = 42

const frameWholeSubject = (width: number, height: number) => {
	const centre = width > height * 1.5 ? 0.48 : 0.42
	const showingSubject = Math.min(
		width / SUBJECT_WITH_MARGIN.width,
		height / SUBJECT_WITH_MARGIN.height
	)
	const fillingFrame = Math.max(
		width / (STAGE.right - STAGE.left),
		(height * (1 - centre)) / STAGE.bottom
	)
	return { scale: Math.max(showingSubject, fillingFrame), centre }
}

const frameSubjectBelow = (subjectTop: number, width: number, height: number) => {
	const scale = Math.max(
		width / (STAGE.right - STAGE.left),
		(height - subjectTop) / (SUBJECT_RADIUS + STAGE.bottom)
	)
	return { scale, centre: (subjectTop + SUBJECT_RADIUS * scale) / height }
}

/** The height below `subjectTop` at which the subject is drawn `subjectHeight` points high. */
export const getSceneHeight = (subjectHeight: number) =>
	Math.round((subjectHeight * (SUBJECT_RADIUS + STAGE.bottom)) / (2 * SUBJECT_RADIUS))

/** A picture at any shape. A tall one leaves its foot free for text. */
export const Illustration = memo(({ art, width, height, subjectTop }: Props) => {
	if (!width || !height) return null
	const framing =
		subjectTop === undefined
			? frameWholeSubject(width, height)
			: frameSubjectBelow(subjectTop, width, height)
	return <Drawing art={art} width={width} height={height} {...framing} />
})
