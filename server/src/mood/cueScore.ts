import { termOf } from '../language/text/words.ts'
import { groupBy, unique } from '../platform/lists.ts'
import { SENSES, type Sense } from './examples/index.ts'

/** The probability of a sense, given one cue term that no other sense has. */
const CUE_PROBABILITY = 0.42

const CUES_BY_TERM = groupBy(
	SENSES.flatMap(sense => unique(sense.cueWords?.map(termOf) ?? []).map(term => ({ term, sense }))),
	({ term }) => term
)

export const CUE_TERMS = [...CUES_BY_TERM.keys()]

/** Returns one probability for each of the `terms` that is a cue of `sense`. */
export const scoreCueTerms = (sense: Sense, terms: Set<string>) =>
	[...terms]
		.map(term => CUES_BY_TERM.get(term) ?? [])
		.filter(cues => cues.some(cue => cue.sense === sense))
		.map(cues => CUE_PROBABILITY / Math.sqrt(cues.length))
