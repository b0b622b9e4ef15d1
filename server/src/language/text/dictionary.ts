import { distance } from 'fastest-levenshtein'
import { startsOf } from '../starts.ts'

/** Sorted strings packed into one, which takes a fraction of the memory of an array or a map. */
export interface Dictionary {
	letters: string
	starts: Int32Array
}

export const inCodeOrder = (a: string, b: string) => Number(a > b) - Number(a < b)

export const packDictionary = (sorted: readonly string[]): Dictionary => ({
	letters: sorted.join(''),
	starts: startsOf(sorted)
})

export const entryAt = ({ letters, starts }: Dictionary, position: number) =>
	letters.slice(starts[position], starts[position + 1])

const firstFrom = (dictionary: Dictionary, text: string) => {
	let [low, high] = [0, dictionary.starts.length - 1]
	while (low < high) {
		const middle = (low + high) >> 1
		if (entryAt(dictionary, middle) < text) low = middle + 1
		else high = middle
	}
	return low
}

export const positionOf = (dictionary: Dictionary, text: string) => {
	const position = firstFrom(dictionary, text)
	return text && entryAt(dictionary, position) === text ? position : undefined
}

export const startingWith = (dictionary: Dictionary, prefix: string) => {
	const start = firstFrom(dictionary, prefix)
	const end = firstFrom(dictionary, `${prefix}\uffff`)
	return new Int32Array(end - start).map((_, offset) => start + offset)
}

const SHORTEST_WITH_ONE_SLIP = 5
const SHORTEST_WITH_TWO_SLIPS = 9

const lettersOf = (text: string) => Array.from(text).sort().join('')

/** Two letters that changed places are one slip of the fingers, though they take two edits. */
const slipsBetween = (a: string, b: string) => {
	const edits = distance(a, b)
	return edits === 2 && lettersOf(a) === lettersOf(b) ? 1 : edits
}

/** The closest entries that the text could be a mistyping of. Its first letter is trusted. */
export const mistypedAs = (dictionary: Dictionary, text: string) => {
	let fewest = text.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1
	let closest: number[] = []
	for (const position of startingWith(dictionary, text.charAt(0))) {
		const entry = entryAt(dictionary, position)
		if (Math.abs(entry.length - text.length) > fewest) continue
		if (Math.max(entry.length, text.length) < SHORTEST_WITH_ONE_SLIP) continue
		const slips = slipsBetween(text, entry)
		if (slips === 0 || slips > fewest) continue
		closest = slips < fewest ? [position] : [...closest, position]
		fewest = slips
	}
	return closest
}
