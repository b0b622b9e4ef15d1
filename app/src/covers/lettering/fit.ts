import { lettersOf, measure, type Face } from './faces'

export interface Space {
	width: number
	height: number
	largest: number
	smallest: number
}

interface Piece {
	text: string
	width: number
	/** The space before it, unless it starts a line. */
	gap: number
}

const STEP = 0.5

// Chinese and Japanese have no spaces, and may break between any two characters.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/

/** Words and their hyphenated parts, or single letters where a word is too long for any line. */
const piecesOf = (text: string, face: Face, longest: number) =>
	text.split(/\s+/).flatMap(word => {
		const parts = (word.match(/[^-]+-*|-+/g) ?? []).flatMap(part =>
			UNSPACED.test(part) || measure(part, face) > longest ? lettersOf(part) : part
		)
		return parts.map((part, index) => ({
			text: part,
			width: measure(part, face),
			gap: index ? 0 : measure(' ', face)
		}))
	})

const wrap = (pieces: Piece[], limit: number) => {
	const lines: { text: string; width: number }[] = []
	for (const { text, width, gap } of pieces) {
		const line = lines[lines.length - 1]
		if (line && line.width + gap + width <= limit) {
			line.text += gap ? ` ${text}` : text
			line.width += gap + width
		} else lines.push({ text, width })
	}
	return lines
}

/** Narrows the measure while the line count holds, so that no line is left with one short word. */
const balance = (pieces: Piece[], limit: number) => {
	const count = wrap(pieces, limit).length
	let narrowest = limit
	while (count > 1 && narrowest > STEP && wrap(pieces, narrowest - STEP).length === count)
		narrowest -= STEP
	return wrap(pieces, narrowest).map(line => line.text)
}

/** The largest setting of a text that fits. One that cannot fit ends in an ellipsis. */
export const fit = (text: string, face: Face, { width, height, largest, smallest }: Space) => {
	const narrowed = width / smallest - measure('…', face)
	const pieces = piecesOf(text, face, narrowed)
	const linesAt = (size: number) => Math.floor(height / (size * face.leading))

	for (let size = largest; size >= smallest; size -= STEP) {
		const lines = wrap(pieces, width / size)
		if (lines.length <= linesAt(size) && lines.every(line => line.width <= width / size)) {
			return { size, lines: balance(pieces, width / size) }
		}
	}
	const kept = wrap(pieces, narrowed).slice(0, linesAt(smallest))
	return {
		size: smallest,
		lines: kept.map((line, index) => (index === kept.length - 1 ? `${line.text}…` : line.text))
	}
}
