import { entryAt, mistypedAs, startingWith } from './dictionary.ts'
import { lookUp, type TextIndex } from './textIndex.ts'
import { isStopWord, termOf } from './words.ts'

/** A large catalogue has misspellings of its own: a word this much rarer than its double is one. */
const SUSPECT = { mostUses: 3, timesRarer: 30 }
/** Swapping two letters, or doubling one wrongly, is this much likelier than any other slip. */
const SAME_LETTERS = 30
const SHORTEST_COMPLETED = 3

const usesOf = (text: TextIndex, word: string) => lookUp(text, termOf(word)).rows.length

const lettersIn = (word: string) => Array.from(word.replace(/(.)\1/g, '$1')).sort().join('')

const likeliestFor = (text: TextIndex, typed: string, positions: Iterable<number>) =>
	Array.from(positions, position => {
		const word = entryAt(text.spellings, position)
		const uses = usesOf(text, word)
		return { word, uses, odds: lettersIn(word) === lettersIn(typed) ? SAME_LETTERS * uses : uses }
	}).sort((a, b) => b.odds - a.odds)[0]

/** The word that was probably meant. The last one typed may also be unfinished. */
export const respell = (text: TextIndex, word: string, isLast = false) => {
	const uses = usesOf(text, word)
	if (uses > SUSPECT.mostUses || isStopWord(word) || /\d/.test(word)) return word
	const mayGoOn = isLast && word.length >= SHORTEST_COMPLETED
	const likeliest = likeliestFor(text, word, [
		...mistypedAs(text.spellings, word),
		...(mayGoOn ? startingWith(text.spellings, word) : [])
	])
	return likeliest && likeliest.uses > SUSPECT.timesRarer * uses ? likeliest.word : word
}
