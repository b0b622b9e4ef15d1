import type { Tone } from '@tercet/contract'
import { respell } from '../language/text/spelling.ts'
import { lookUp, type TextIndex } from '../language/text/textIndex.ts'
import { contentWordsOf, termOf } from '../language/text/words.ts'
import { uniqueBy } from '../platform/lists.ts'
import { clausesOf, isNegative, isStatement, type Clause } from './clauses.ts'
import { closestSenses, isExampleWord, QUOTED, type Match, type Reader } from './closeness.ts'
import { AVERSIONS } from './examples/aversions.ts'
import type { Kind, Sense } from './examples/index.ts'
import { keywordsIn, type Keyword } from './keywords.ts'

/** What one clause was taken to say. Each sense has a weight from 0 to 1. */
export interface Reading {
	kind: Kind
	text: string
	senses: { sense: Sense; quoted: string[]; weight: number }[]
	keywords: Keyword[]
}

/** The closeness at which a sense begins to count, and counts in full, by the clause's form. */
const CLOSENESS = {
	wish: { least: 0.23, sure: 0.42 },
	feeling: { least: 0.17, sure: 0.6 },
	statement: { least: 0.17, sure: 0.8 },
	unmarked: { least: 0.28, sure: 0.8 }
}
const CLOSE_ENOUGH_TO_RULE_OUT = 0.6
const CLOSE_ENOUGH_TO_A_SUBJECT = 0.58
const GUESS_BESIDE_QUOTE = 0.35
/** A sense this much further away than the closest counts about a third as much. */
const FALL_OFF = 0.035
const FORM_BONUS = 0.1
/** "Feeling romantic" asks for romance, but "I'm terrified" does not ask for terror. */
const DISTRESS: (Tone | undefined)[] = ['bleak', 'eerie', 'sad', 'scary', 'tense', 'violent']

const isQuoted = ({ quoted }: { quoted: string[] }) => quoted.length > 0

const weigh = (matches: Match[], form: keyof typeof CLOSENESS) => {
	const { least, sure } = CLOSENESS[form]
	const closest = matches[0]?.closeness ?? 0
	const mostForAGuess = matches.some(isQuoted) ? GUESS_BESIDE_QUOTE : 1
	const sureness = Math.min((closest - least) / (sure - least), mostForAGuess)
	return matches
		.filter(({ closeness }) => closeness > least)
		.map(match => ({
			...match,
			weight: isQuoted(match) ? 1 : sureness * Math.exp((match.closeness - closest) / FALL_OFF)
		}))
}

const mainLabel = ({ tones, genres }: Sense) => tones[0] ?? genres[0]

/** Any word for a wish can also be refused. */
const aversionTo = ({ kind, sense }: Match) => {
	if (kind === 'aversion') return sense
	const [all, label] = [Object.values(AVERSIONS), mainLabel(sense)]
	return (
		all.find(each => mainLabel(each) === label) ??
		all.find(each => each.tones.some(tone => tone === label))
	)
}

const createClauseReader = (reader: Reader, index: TextIndex) => {
	const readStatement = async ({ text, form, negated }: Clause): Promise<Reading> => {
		// The model barely hears a "not", so "I'm not happy" is compared with other negatives only.
		const negativesOnly = negated.length > 0 || (form === 'feeling' && isNegative(text))
		const matches = (await closestSenses(reader, text, { negativesOnly })).filter(
			({ sense }) => form !== 'feeling' || !DISTRESS.includes(sense.tones[0])
		)
		const ofKind = (kind: Kind) => matches.filter(match => match.kind === kind)
		const claim = (kind: Kind) =>
			(ofKind(kind)[0]?.closeness ?? 0) + (kind === form ? FORM_BONUS : 0)
		const kind = claim('feeling') > claim('wish') ? 'feeling' : 'wish'
		const keywords = kind === 'wish' && !negativesOnly ? keywordsIn(index, text) : []
		const senses = weigh(ofKind(kind), form ?? (isStatement(text) ? 'statement' : 'unmarked'))
		// "Something with dinosaurs" names a subject, and leaves the tone open. Spaceships imply sci-fi.
		const isAllSubject =
			keywords.map(({ words }) => words).join(' ') === contentWordsOf(text).join(' ')
		const implied = senses.filter(({ closeness }) => closeness >= CLOSE_ENOUGH_TO_A_SUBJECT)
		if (isAllSubject) return { kind, text, senses: implied, keywords }
		return { kind, text, senses, keywords: (form ?? senses[0]) ? keywords : [] }
	}

	const readAversion = async (text: string): Promise<Reading> => {
		const matches = (await closestSenses(reader, text)).filter(({ kind }) => kind !== 'feeling')
		const keywords = keywordsIn(index, text)
		// "No vampires" rules out vampires, and not all that is somewhat like them.
		const least = keywords.length > 0 ? QUOTED : CLOSE_ENOUGH_TO_RULE_OUT
		const named = matches.filter(match => match.kind === 'aversion' && isQuoted(match))
		const meant =
			named.length > 0 ? named : matches.slice(0, 1).filter(({ closeness }) => closeness >= least)
		const senses = meant
			.flatMap(match => aversionTo(match) ?? [])
			.map(sense => ({ sense, quoted: [], weight: 1 }))
		return { kind: 'aversion', text, senses, keywords }
	}

	return async (clause: Clause): Promise<Reading[]> => {
		const statement = await readStatement(clause)
		const isIdiom = statement.senses.some(isQuoted)
		if (clause.negated.length === 0 || isIdiom) return [statement]
		const aversions = await Promise.all(clause.negated.map(readAversion))
		if (aversions.some(({ senses, keywords }) => senses.length + keywords.length > 0))
			return aversions
		return statement.kind === 'feeling' ? [statement] : []
	}
}

/** Reads each thing that a mood says. Text that is mostly not words says nothing. */
export const readMood = async (reader: Reader, index: TextIndex, typed: string) => {
	const isKnown = (word: string) =>
		isExampleWord(word) || lookUp(index, termOf(word)).rows.length > 0
	const text = typed
		.toLowerCase()
		.replace(/\p{L}{4,}(?![\p{L}'’])/gu, word => (isKnown(word) ? word : respell(index, word)))
	const words = contentWordsOf(typed)
	const isMostlyWords = words.filter(isKnown).length > words.length / 2

	const clauses = uniqueBy(clausesOf(text), clause => clause.text)
	const readings = (await Promise.all(clauses.map(createClauseReader(reader, index)))).flat()
	return isMostlyWords || readings.some(({ senses }) => senses.some(isQuoted)) ? readings : []
}
