import type { Language } from '../language/language.ts'
import { likenessToMean } from '../language/meaning/vectors.ts'
import { contentWordsOf, termOf, wordsOf } from '../language/text/words.ts'
import { groupBy, unique } from '../platform/lists.ts'
import { isNegative } from './clauses.ts'
import { EXAMPLES, type Kind, type Sense } from './examples/index.ts'

export type Reader = Pick<Language, 'meaningOf' | 'phraseVectors'>

export interface Match {
	kind: Kind
	sense: Sense
	closeness: number
	/** The sense's sayings that the text holds word for word. */
	quoted: string[]
}

/** The least closeness of a text to a sense that it quotes. */
export const QUOTED = 0.65
/** Without the model, a sense is judged by its three closest sayings. */
const SAYING_WEIGHTS = [0.55, 0.3, 0.15]

const termsOf = (text: string) => unique(contentWordsOf(text).map(termOf))
const wordingOf = (text: string) => ` ${wordsOf(text).map(termOf).join(' ')} `

const SAYINGS = EXAMPLES.map((example, position) => ({
	...example,
	position,
	terms: termsOf(example.saying),
	wording: wordingOf(example.saying),
	isNegative: isNegative(example.saying)
}))
const SENSES = [...groupBy(SAYINGS, ({ sense }) => sense).values()]
const USES = groupBy(
	SAYINGS.flatMap(({ terms }) => terms),
	term => term
)

export const isExampleWord = (word: string) => USES.has(termOf(word))

const weightOf = (terms: string[]) =>
	terms.reduce((sum, term) => sum + (USES.get(term)?.length ?? 1) ** -0.5, 0)

/** The senses closest to a text, by meaning or, without the model, by the words that they share. */
export const closestSenses = async (
	reader: Reader,
	text: string,
	{ negativesOnly = false } = {}
) => {
	const vectors = reader.phraseVectors()
	const meaning = vectors && (await reader.meaningOf(text))
	const [said, wording] = [new Set(termsOf(text)), wordingOf(text)]
	const shared = (terms: string[]) =>
		weightOf(terms.filter(term => said.has(term))) / weightOf(terms)

	const closenessOf = (sayings: typeof SAYINGS) => {
		const positions = sayings.map(({ position }) => position)
		if (meaning) return likenessToMean(vectors, positions, meaning)
		const alike = sayings.map(({ terms }) => Math.sqrt(shared(terms))).sort((a, b) => b - a)
		return SAYING_WEIGHTS.reduce((sum, weight, place) => sum + weight * (alike[place] ?? 0), 0)
	}

	return SENSES.flatMap((all): Match[] => {
		const sayings = negativesOnly ? all.filter(saying => saying.isNegative) : all
		if (!sayings[0]) return []
		const { kind, sense } = sayings[0]
		const quoted = sayings
			.filter(each => wording.includes(each.wording))
			.map(({ saying }) => saying)
		return [
			{ kind, sense, quoted, closeness: Math.max(closenessOf(sayings), quoted[0] ? QUOTED : 0) }
		]
	}).sort((a, b) => b.closeness - a.closeness)
}
