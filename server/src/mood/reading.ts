import { respell } from '../language/text/spelling.ts'
import { lookUp, type TextIndex } from '../language/text/textIndex.ts'
import { contentWordsOf, termOf } from '../language/text/words.ts'
import { uniqueBy } from '../platform/lists.ts'
import { clausesOf, isNegative, type Clause } from './clauses.ts'
import { compareWithExamples, isExampleWord, QUOTED, type Match, type Reader } from './closeness.ts'
import type { Kind, Sense } from './examples/index.ts'
import { keywordsIn, type Keyword } from './keywords.ts'

/** What one clause was taken to say. Each sense has a weight from 0 to 1. */
export interface Reading {
	kind: Kind
	text: string
	senses: { sense: Sense; weight: number }[]
	keywords: Keyword[]
}

/** The closeness at which an example begins to count, and that at which it counts in full. */
const CLOSENESS = { least: 0.28, sure: 0.6, toRuleOut: 0.55 }
/** A sense this much further away than the closest counts about a third as much. */
const FALL_OFF = 0.06
const FORM_BONUS = 0.12

const closestFirst = (matches: Match[]) => matches.sort((a, b) => b.closeness - a.closeness)

const sensesOf = (matches: Match[]) => {
	const closest = matches[0]?.closeness ?? 0
	const sureness = Math.min((closest - CLOSENESS.least) / (CLOSENESS.sure - CLOSENESS.least), 1)
	const weights = new Map<Sense, number>()
	for (const { sense, closeness, isQuoted } of matches) {
		const weight = isQuoted ? 1 : sureness * Math.exp((closeness - closest) / FALL_OFF)
		if (weight > (weights.get(sense) ?? 0.05)) weights.set(sense, weight)
	}
	return Array.from(weights, ([sense, weight]) => ({ sense, weight }))
}

const createClauseReader = (reader: Reader, index: TextIndex) => {
	const readStatement = ({ text, form }: Clause, matches: Match[]): Reading => {
		const [wishes = [], feelings = []] = ['wish', 'feeling'].map(kind =>
			closestFirst(matches.filter(match => match.kind === kind))
		)
		const claim = ([best]: Match[]) =>
			(best?.closeness ?? 0) + (best?.kind === form ? FORM_BONUS : 0)
		return claim(feelings) > claim(wishes)
			? { kind: 'feeling', text, senses: sensesOf(feelings), keywords: [] }
			: { kind: 'wish', text, senses: sensesOf(wishes), keywords: keywordsIn(index, text) }
	}

	const readAversion = async (text: string): Promise<Reading> => {
		const matches = await compareWithExamples(reader, text)
		const keywords = keywordsIn(index, text)
		// "No vampires" rules out vampires, and not all that is somewhat like them.
		const least = keywords.length > 0 ? QUOTED : CLOSENESS.toRuleOut
		const senses = closestFirst(matches.filter(({ kind }) => kind === 'aversion'))
			.filter(({ isQuoted, closeness }, place) => isQuoted || (place === 0 && closeness >= least))
			.map(({ sense }) => ({ sense, weight: 1 }))
		return { kind: 'aversion', text, senses, keywords }
	}

	return async (clause: Clause): Promise<Reading[]> => {
		const matches = await compareWithExamples(reader, clause.text)
		// The model barely hears a "not", so a negative is only compared with other negatives.
		const alike = matches.filter(({ saying }) => isNegative(saying) === isNegative(clause.text))
		if (clause.negated.length === 0) {
			return [
				readStatement(
					clause,
					isNegative(clause.text) && clause.form !== 'feeling' ? matches : alike
				)
			]
		}
		const idiom = { ...readStatement(clause, alike), keywords: [] }
		const aversions = await Promise.all(clause.negated.map(readAversion))
		const isIdiom = alike.some(({ isQuoted, closeness }) => isQuoted || closeness >= QUOTED)
		const rulesOut = aversions.some(({ senses, keywords }) => senses.length + keywords.length > 0)
		if (isIdiom) return [idiom]
		if (rulesOut) return aversions
		return idiom.kind === 'feeling' ? [idiom] : []
	}
}

/** Reads each thing that a mood says. Text that is mostly not words says nothing. */
export const readMood = async (reader: Reader, index: TextIndex, typed: string) => {
	const isKnown = (word: string) =>
		isExampleWord(word) || lookUp(index, termOf(word)).rows.length > 0
	const text = typed
		.toLowerCase()
		.replace(/\p{L}{5,}(?![\p{L}'’])/gu, word => (isKnown(word) ? word : respell(index, word)))
	const words = contentWordsOf(text)
	if (words.filter(isKnown).length < words.length / 2) return []

	const clauses = uniqueBy(clausesOf(text), clause => clause.text)
	return (await Promise.all(clauses.map(createClauseReader(reader, index)))).flat()
}
