import type { Tone } from '@tercet/contract'
import type { Library } from '../language/language.ts'
import { isModelWord } from '../language/semantic/model.ts'
import { respell } from '../language/text/spelling.ts'
import { lookUp } from '../language/text/textIndex.ts'
import { contentWordsOf, termOf } from '../language/text/words.ts'
import { uniqueBy } from '../platform/lists.ts'
import { clausesOf, isStatement, isWordList, type Clause } from './clauses.ts'
import { AVERSIONS } from './examples/aversions.ts'
import type { Kind, Sense } from './examples/index.ts'
import { keywordsIn, type Keyword } from './keywords.ts'
import { isNegative } from './refusals.ts'
import { isExampleWord, rankSenses, type Match } from './senseRanking.ts'

/** What one clause was taken to say. Each sense has a weight from 0 to 1. */
export interface Reading {
	kind: Kind
	text: string
	senses: { sense: Sense; quoted: string[]; weight: number }[]
	keywords: Keyword[]
}

const WISH_THRESHOLDS = { minScore: 0.23, fullScore: 0.42 }

/** The score at which a sense begins to count, and counts in full, by the clause's form. */
const SCORE_THRESHOLDS = {
	wish: WISH_THRESHOLDS,
	subject: WISH_THRESHOLDS,
	feeling: { minScore: 0.17, fullScore: 0.6 },
	statement: { minScore: 0.17, fullScore: 0.8 },
	unmarked: { minScore: 0.4, fullScore: 0.8 }
}
const MIN_AVERSION_SCORE = 0.47
const MIN_IMPLIED_SENSE_SCORE = 0.58
const GUESS_BESIDE_QUOTE = 0.35
/** The softmax temperature: a score lower by this much gives a weight lower by a factor of e. */
const TEMPERATURE = 0.07
const FORM_BONUS = 0.1
/** "Feeling romantic" asks for romance, but "I'm terrified" does not ask for terror. */
const DISTRESS: (Tone | undefined)[] = ['bleak', 'eerie', 'sad', 'scary', 'tense', 'violent']

/** Used when a clause describes the person's situation but matches no sense. */
export const DEFAULT_READING: Reading = {
	kind: 'feeling',
	text: '',
	senses: [
		{
			sense: { tones: ['light', 'warm'], genres: ['comedy'], sayings: [] },
			quoted: [],
			weight: 0.1
		}
	],
	keywords: []
}

const isQuoted = ({ quoted }: { quoted: string[] }) => quoted.length > 0

const weigh = (matches: Match[], form: keyof typeof SCORE_THRESHOLDS) => {
	const { minScore, fullScore } = SCORE_THRESHOLDS[form]
	const bestScore = matches[0]?.score ?? 0
	const mostForAGuess = matches.some(isQuoted) ? GUESS_BESIDE_QUOTE : 1
	const confidence = Math.min((bestScore - minScore) / (fullScore - minScore), mostForAGuess)
	return matches
		.filter(({ score }) => score > minScore)
		.map(match => ({
			...match,
			weight: isQuoted(match) ? 1 : confidence * Math.exp((match.score - bestScore) / TEMPERATURE)
		}))
}

/** In a word list, a single word that matches a sense is taken as a coincidence. */
const isCoincidence = (match: Match) => match.sharedTermCount === 1 && !isQuoted(match)

const weighClauseMatches = (matches: Match[], { text, form }: Clause) => {
	if (form) return weigh(matches, form)
	if (isStatement(text)) return weigh(matches, 'statement')
	const candidates = isWordList(text) ? matches.filter(match => !isCoincidence(match)) : matches
	return weigh(candidates, 'unmarked')
}

/** A quoted example settles the kind if the clause's form agrees. Otherwise the best score does. */
const chooseKind = (matches: Match[], form: Clause['form']) => {
	if (form === 'subject') return 'wish'
	const expectedKind = form ?? 'feeling'
	if (matches.some(match => match.kind === expectedKind && isQuoted(match))) return expectedKind
	const getScore = (kind: Kind) =>
		(matches.find(match => match.kind === kind)?.score ?? 0) + (kind === form ? FORM_BONUS : 0)
	return getScore('feeling') > getScore('wish') ? 'feeling' : 'wish'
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

const createClauseReader = ({ text: index, semantic }: Library) => {
	const readStatement = (clause: Clause): Reading => {
		const { text, form, negated } = clause
		// Embeddings ignore negation, so "I'm not happy" is compared with negated examples only.
		const negativesOnly = negated.length > 0 || (form === 'feeling' && isNegative(text))
		const matches = rankSenses(semantic?.model, text, { negativesOnly }).filter(
			({ sense }) => form !== 'feeling' || !DISTRESS.includes(sense.tones[0])
		)
		const kind = chooseKind(matches, form)
		const keywords =
			kind === 'wish' && !negativesOnly
				? keywordsIn(index, text, { isKnownSubject: form === 'subject' })
				: []
		const senses = weighClauseMatches(
			matches.filter(match => match.kind === kind),
			clause
		)
		if (form === 'feeling' && senses.length + keywords.length === 0) return DEFAULT_READING
		// "Something with dinosaurs" names a subject, and leaves the tone open. Spaceships imply sci-fi.
		const isAllSubject =
			(form === 'subject' && keywords.length > 0) ||
			keywords.map(({ words }) => words).join(' ') === contentWordsOf(text).join(' ')
		const implied = senses.filter(({ score }) => score >= MIN_IMPLIED_SENSE_SCORE)
		if (isAllSubject) return { kind, text, senses: implied, keywords }
		return { kind, text, senses, keywords: (form ?? senses[0]) ? keywords : [] }
	}

	const readAversion = (text: string): Reading => {
		const matches = rankSenses(semantic?.model, text).filter(({ kind }) => kind !== 'feeling')
		const keywords = keywordsIn(index, text)
		// "No vampires" rules out vampires, and not all that is somewhat like them.
		const isConfident = (match: Match) =>
			keywords.length > 0 ? isQuoted(match) : match.score >= MIN_AVERSION_SCORE
		const named = matches.filter(match => match.kind === 'aversion' && isQuoted(match))
		const meant = named.length > 0 ? named : matches.slice(0, 1).filter(isConfident)
		const senses = meant
			.flatMap(match => aversionTo(match) ?? [])
			.map(sense => ({ sense, quoted: [], weight: 1 }))
		return { kind: 'aversion', text, senses, keywords }
	}

	return (clause: Clause): Reading[] => {
		const statement = readStatement(clause)
		const isIdiom = statement.senses.some(isQuoted)
		if (clause.negated.length === 0 || isIdiom) return [statement]
		const aversions = clause.negated.map(readAversion)
		if (aversions.some(({ senses, keywords }) => senses.length + keywords.length > 0))
			return aversions
		return statement.kind === 'feeling' ? [statement] : []
	}
}

/** Reads each thing that a mood says. Text that is mostly not words says nothing. */
export const readMood = (library: Library, typed: string) => {
	const { text: index, semantic } = library
	const isKnown = (word: string) =>
		isExampleWord(word) ||
		isModelWord(semantic?.model, word) ||
		lookUp(index, termOf(word)).rows.length > 0
	const text = typed
		.toLowerCase()
		.replace(/\p{L}{4,}(?![\p{L}'’])/gu, word => (isKnown(word) ? word : respell(index, word)))
	const words = contentWordsOf(typed)
	const isMostlyWords = words.filter(isKnown).length >= words.length / 2

	const clauses = uniqueBy(clausesOf(text), clause => clause.text)
	const readings = clauses.flatMap(createClauseReader(library))
	return isMostlyWords || readings.some(({ senses }) => senses.some(isQuoted)) ? readings : []
}
