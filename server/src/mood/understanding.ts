import {
	genresOfferedFor,
	type Genre,
	type Medium,
	type MoodLabels,
	type Tone
} from '@tercet/contract'
import { unique, uniqueBy } from '../platform/lists.ts'
import type { Label, Sense } from './examples/index.ts'
import type { Keyword } from './keywords.ts'
import type { Reading } from './reading.ts'

export interface Understanding {
	/** Strongest first, with weights up to 1. */
	genres: Map<Genre, number>
	tones: Map<Tone, number>
	keywords: Keyword[]
	avoided: { genres: Genre[]; tones: Tone[]; keywords: Keyword[] }
	/** The clauses that ask for something. */
	wishes: string[]
}

const MOST = { genres: 3, tones: 3, keywords: 3 }
const LEAST_SHARE_OF_STRONGEST = 0.4
/** Each later label of a sense counts this much of the one before. */
const LATER_LABEL = 0.75
/** How far a clear wish silences a feeling: "I'm sad, make me cry" asks for tears. */
const WISH_OVER_FEELING = 0.8

const vote = <Id extends Label>(readings: Reading[], labelsOf: (sense: Sense) => Id[]) => {
	const wishes = readings.filter(({ kind }) => kind === 'wish').flatMap(({ senses }) => senses)
	const clearestWish = Math.max(0, ...wishes.map(({ weight }) => weight))
	const say = { wish: 1, feeling: 1 - WISH_OVER_FEELING * clearestWish ** 2, aversion: 0 }
	const votes = new Map<Id, number>()
	for (const { kind, senses } of readings) {
		for (const { sense, weight } of senses) {
			for (const [place, label] of labelsOf(sense).entries()) {
				votes.set(
					label,
					Math.hypot(votes.get(label) ?? 0, say[kind] * weight * LATER_LABEL ** place)
				)
			}
		}
	}
	return [...votes].filter(([, weight]) => weight > 0).sort(([, a], [, b]) => b - a)
}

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

	const refused = ofKind('aversion').flatMap(({ senses }) => senses.map(({ sense }) => sense))
	const isAllowed = (label: Label) =>
		!refused.some(({ genres, tones }) => [...genres, ...tones].includes(label))
	const offered = genresOfferedFor(medium)
	const genres = vote(readings, sense =>
		sense.genres.filter(id => offered.includes(id) && isAllowed(id))
	)
	const tones = vote(readings, sense => sense.tones.filter(isAllowed))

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
			genres: unique(refused.flatMap(sense => sense.genres)).filter(isKept),
			tones: unique(refused.flatMap(sense => sense.tones)).filter(isKept),
			keywords: keywordsOf('aversion').filter(({ words }) => isKept(words))
		},
		wishes: ofKind('wish').map(({ text }) => text)
	}
}

export const labelsOf = ({ genres, tones, keywords, avoided }: Understanding) => ({
	understood: {
		genres: [...genres.keys()],
		tones: [...tones.keys()],
		keywords: keywords.map(({ words }) => words)
	} satisfies MoodLabels,
	avoided: { ...avoided, keywords: avoided.keywords.map(({ words }) => words) } satisfies MoodLabels
})
