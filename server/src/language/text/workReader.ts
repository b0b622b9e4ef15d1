import type { CatalogueWork } from '../../catalogue/work.ts'
import { numberIn } from '../../recommend/lists.ts'
import { fieldsOf } from './fields.ts'
import { isStopWord, pairOf, termOf, wordsOf } from './words.ts'

/** A work's terms by number, and how often it mentions each. */
export interface Reading {
	terms: Int32Array
	mentions: Float32Array
}

const STOP_WORD = -1

/** Reads works one by one, and numbers their terms as it meets them. */
export const createWorkReader = () => {
	const termNumbers = new Map<string, number>()
	const wordNumbers = new Map<string, number>()
	const terms: string[] = []
	const subjects: number[] = []

	const numberOfTerm = (term: string) => {
		const number = numberIn(termNumbers, term)
		terms[number] = term
		return number
	}

	const numberOfWord = (word: string) => {
		const known = wordNumbers.get(word)
		if (known !== undefined) return known
		const number = isStopWord(word) ? STOP_WORD : numberOfTerm(termOf(word))
		wordNumbers.set(word, number)
		return number
	}

	const read = (work: CatalogueWork): Reading => {
		const mentions = new Map<number, number>()
		for (const { kind, weight, texts } of fieldsOf(work)) {
			for (const text of kind === 'prose' ? [texts.join(' ')] : texts) {
				const numbers = wordsOf(text)
					.map(numberOfWord)
					.filter(number => number !== STOP_WORD)
				const wordCount = numbers.length
				for (let at = 1; kind !== 'prose' && at < wordCount; at++) {
					numbers.push(numberOfTerm(pairOf(terms[numbers[at - 1] ?? 0], terms[numbers[at] ?? 0])))
				}
				for (const number of numbers) mentions.set(number, (mentions.get(number) ?? 0) + weight)
				if (kind === 'subjects' && wordCount <= 2) subjects.push(...numbers.slice(-1))
			}
		}
		return {
			terms: new Int32Array([...mentions.keys()]),
			mentions: new Float32Array([...mentions.values()])
		}
	}

	return { read, termNumbers, wordNumbers, subjects }
}
