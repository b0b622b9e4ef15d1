import type { EmbeddingModel } from '../language/semantic/model.ts'
import { contentWordsOf, termOf, wordsOf } from '../language/text/words.ts'
import { groupBy, unique } from '../platform/lists.ts'
import { CUE_TERMS, scoreCueTerms } from './cueScore.ts'
import { createEmbeddingScorer } from './embeddingScore.ts'
import { EXAMPLES, type Kind, type Sense } from './examples/index.ts'
import { isNegative } from './refusals.ts'

export interface Match {
	kind: Kind
	sense: Sense
	score: number
	/** The sense's examples that the text contains verbatim. */
	quoted: string[]
	/** How many of the text's terms occur in the sense's examples or cue words. */
	sharedTermCount: number
}

/** The minimum score of a sense when the text contains one of its examples verbatim. */
const EXACT_MATCH_SCORE = 0.65
/** A sense's score is a weighted mean of the scores of its three best examples. */
const RANK_WEIGHTS = [0.55, 0.3, 0.15]

/** These occur in moods of every kind, so they are no evidence for any sense. */
const GENERIC_TERMS = new Set(
	`feel want need like make give take keep go going stop watch read set thing people story film
	movie series show book today tonight night please`
		.split(/\s+/)
		.map(termOf)
)

const getTerms = (text: string) =>
	unique(contentWordsOf(text).map(termOf)).filter(term => !GENERIC_TERMS.has(term))
const normalizePhrase = (text: string) => ` ${wordsOf(text).map(termOf).join(' ')} `

const PARSED_EXAMPLES = EXAMPLES.map(example => ({
	...example,
	terms: getTerms(example.saying),
	phrase: normalizePhrase(example.saying),
	isNegative: isNegative(example.saying)
}))
const EXAMPLE_GROUPS = Array.from(
	groupBy(PARSED_EXAMPLES, ({ sense }) => sense),
	([sense, examples]) => ({
		examples,
		senseTerms: new Set([
			...examples.flatMap(({ terms }) => terms),
			...(sense.cueWords ?? []).flatMap(getTerms)
		])
	})
)
const OCCURRENCES_BY_TERM = groupBy(
	PARSED_EXAMPLES.flatMap(({ terms }) => terms),
	term => term
)

const KNOWN_TERMS = new Set([...OCCURRENCES_BY_TERM.keys(), ...CUE_TERMS, ...GENERIC_TERMS])

export const isExampleWord = (word: string) => KNOWN_TERMS.has(termOf(word))

const sumTermWeights = (terms: string[]) =>
	terms.reduce((sum, term) => sum + (OCCURRENCES_BY_TERM.get(term)?.length ?? 1) ** -0.5, 0)

const scoreTermOverlap = (examples: typeof PARSED_EXAMPLES, textTerms: Set<string>) => {
	const overlaps = examples
		.filter(({ terms }) => terms.some(term => textTerms.has(term)))
		.map(({ terms }) => {
			const sharedTerms = terms.filter(term => textTerms.has(term))
			return Math.sqrt(sumTermWeights(sharedTerms) / sumTermWeights(terms))
		})
		.sort((a, b) => b - a)
	return RANK_WEIGHTS.reduce((sum, weight, rank) => sum + weight * (overlaps[rank] ?? 0), 0)
}

/** Noisy-OR: treats each score as an independent probability. */
const combineEvidence = (scores: number[]) =>
	1 - scores.reduce((product, score) => product * (1 - score), 1)

/** Scores every sense against `text`, best first. Without a `model`, only shared terms count. */
export const rankSenses = (
	model: EmbeddingModel | undefined,
	text: string,
	{ negativesOnly = false } = {}
) => {
	const textTerms = new Set(getTerms(text))
	const textPhrase = normalizePhrase(text)
	const scoreEmbedding = model && createEmbeddingScorer(model, [...textTerms])

	return EXAMPLE_GROUPS.flatMap(({ examples: group, senseTerms }): Match[] => {
		const examples = negativesOnly ? group.filter(example => example.isNegative) : group
		if (!examples[0]) return []
		const { kind, sense } = examples[0]
		const quoted = examples
			.filter(({ phrase }) => textPhrase.includes(phrase))
			.map(({ saying }) => saying)

		// A feeling with a negated example is itself negative, so a negated text can still match it.
		const evidence =
			negativesOnly && kind !== 'feeling'
				? [scoreTermOverlap(examples, textTerms)]
				: [
						scoreTermOverlap(group, textTerms),
						...scoreCueTerms(sense, textTerms),
						scoreEmbedding?.(sense) ?? 0
					]
		const score = Math.max(combineEvidence(evidence), quoted.length > 0 ? EXACT_MATCH_SCORE : 0)
		const sharedTerms = [...textTerms].filter(term => senseTerms.has(term))
		return [{ kind, sense, quoted, score, sharedTermCount: sharedTerms.length }]
	}).sort((a, b) => b.score - a.score)
}
