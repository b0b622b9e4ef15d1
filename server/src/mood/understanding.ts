import { genresOfferedFor, type Genre, type Medium, type Tone } from '@tercet/contract'
import { phraseOf } from '../language/text/words.ts'
import { unique, uniqueBy } from '../platform/lists.ts'
import { AVERSIONS } from './examples/aversions.ts'
import type { Label, Sense } from './examples/index.ts'
import type { Keyword } from './keywords.ts'
import { DEFAULT_READING, type Reading } from './reading.ts'

export interface Understanding {
	/** Strongest first, with weights up to 1. */
	genres: Map<Genre, number>
	tones: Map<Tone, number>
	keywords: Keyword[]
	avoided: { names: string[]; genres: Genre[]; tones: Tone[]; keywords: Keyword[] }
	/** The clauses that ask for something. */
	wishes: string[]
	/** The person asked for family viewing, which rules out all other works. */
	isFamilyOnly: boolean
}

const MOST = { genres: 3, tones: 3, keywords: 3 }
const LEAST_SHARE_OF_STRONGEST = 0.4
/** Each later label of a sense counts this much of the one before. */
const LATER_LABEL = 0.8
const NAMED_LABEL = 1.5
/** How far a clear wish silences a feeling: "I'm sad, make me cry" asks for tears. */
const WISH_OVER_FEELING = 0.8

/** Whoever refuses one of these and asks for nothing is taken to want something easy. */
const HARD_GOING: Tone[] = ['bleak', 'cerebral', 'scary', 'tense', 'violent']

const vote = <Id extends Label>(readings: Reading[], labelsOf: (sense: Sense) => Id[]) => {
	const wishes = readings.filter(({ kind }) => kind === 'wish').flatMap(({ senses }) => senses)
	const clearestWish = Math.max(0, ...wishes.map(({ weight }) => weight))
	const say = { wish: 1, feeling: 1 - WISH_OVER_FEELING * clearestWish ** 2, aversion: 0 }
	const votes = new Map<Id, number>()
	for (const { kind, senses } of readings) {
		for (const { sense, quoted, weight } of senses) {
			const words = quoted.map(phraseOf).join()
			for (const [place, label] of labelsOf(sense).entries()) {
				const emphasis =
					words && words.includes(phraseOf(label)) ? NAMED_LABEL : LATER_LABEL ** place
				votes.set(label, Math.hypot(votes.get(label) ?? 0, say[kind] * weight * emphasis))
			}
		}
	}
	return [...votes].filter(([, weight]) => weight > 0).sort(([, a], [, b]) => b - a)
}

/** "Spooky, but no horror": a tone asked for by name is lost only if it is itself refused. */
const sparingWishes = (refused: Sense, wishes: Reading[]): Sense => {
	const named = wishes
		.flatMap(({ senses }) => senses)
		.flatMap(({ sense, quoted }) => (quoted.length > 0 ? sense.tones.slice(0, 1) : []))
	const tones = refused.tones.filter((tone, place) => place === 0 || !named.includes(tone))
	return { ...refused, tones }
}

const isFamilyWish = ({ senses }: Reading) =>
	senses.some(({ sense, quoted }) => quoted.length > 0 && sense.genres[0] === 'family')

const refusalOf = ({ words }: Keyword) => `No ${words}`

/** Sums up the clauses of a mood, less the labels that the person has removed. */
export const understand = (
	readings: Reading[],
	medium: Medium,
	ignored: string[] = []
): Understanding => {
	const isKept = (label: string) => !ignored.includes(label)
	const ofKind = (kind: Reading['kind']) => readings.filter(reading => reading.kind === kind)
	const keywordsOf = (kind: Reading['kind']) =>
		uniqueBy(
			ofKind(kind).flatMap(({ keywords }) => keywords),
			({ term }) => term
		)

	const aversions = ofKind('aversion').flatMap(({ senses }) => senses.map(({ sense }) => sense))
	const refusals = Object.entries(AVERSIONS).filter(
		([name, sense]) => aversions.includes(sense) && isKept(name)
	)
	const refused = refusals.map(([, sense]) => sparingWishes(sense, ofKind('wish')))
	const refusedKeywords = keywordsOf('aversion').filter(keyword => isKept(refusalOf(keyword)))
	const isAllowed = (label: Label) =>
		!refused.some(({ genres, tones }) => [...genres, ...tones].includes(label))
	const offered = genresOfferedFor(medium)
	// A family film can comfort anyone, but a children's book has to be asked for.
	const suits = (genre: Genre, place: number) =>
		offered.includes(genre) && !(medium === 'book' && genre === 'family' && place > 0)
	const wantsEase =
		refused.some(({ tones }) => tones.some(tone => HARD_GOING.includes(tone))) &&
		readings.every(
			({ kind, senses, keywords }) => kind === 'aversion' || senses.length + keywords.length === 0
		)
	const voters = wantsEase ? [DEFAULT_READING] : readings
	const genres = vote(voters, sense => sense.genres.filter(suits).filter(isAllowed))
	const tones = vote(voters, sense => sense.tones.filter(isAllowed))

	const strongest = Math.max(...[...genres, ...tones].map(([, weight]) => weight))
	const leading = <Id extends Label>(votes: [Id, number][], most: number) =>
		new Map(
			votes
				.slice(0, most)
				.map(([label, weight]) => [label, weight / strongest] as const)
				.filter(([label, share]) => share >= LEAST_SHARE_OF_STRONGEST && isKept(label))
		)

	return {
		genres: leading(genres, MOST.genres),
		tones: leading(tones, MOST.tones),
		keywords: keywordsOf('wish')
			.slice(0, MOST.keywords)
			.filter(({ words }) => isKept(words)),
		avoided: {
			names: unique([...refusals.map(([name]) => name), ...refusedKeywords.map(refusalOf)]),
			genres: refused.flatMap(sense => sense.genres),
			tones: refused.flatMap(sense => sense.tones),
			keywords: refusedKeywords
		},
		wishes: ofKind('wish').map(({ text }) => text),
		isFamilyOnly: ofKind('wish').some(isFamilyWish) && isKept('family') && isAllowed('family')
	}
}

export const labelsOf = ({ genres, tones, keywords, avoided }: Understanding) => ({
	understood: {
		genres: [...genres.keys()],
		tones: [...tones.keys()],
		keywords: keywords.map(({ words }) => words)
	},
	avoided: avoided.names
})
