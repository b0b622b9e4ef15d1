import { MOOD_RESULTS, type Medium, type MoodRequest } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { bestRows } from '../language/bestRows.ts'
import type { Language, Library } from '../language/language.ts'
import { searchLimit } from '../language/limit.ts'
import { embedText } from '../language/semantic/model.ts'
import { computeSimilarity } from '../language/semantic/vectorTable.ts'
import type { Platform } from '../platform/platform.ts'
import type { RateLimits } from '../platform/rateLimits.ts'
import { findCandidates } from '../recommend/candidates.ts'
import { explain } from '../recommend/explain.ts'
import { rank } from '../recommend/rank.ts'
import type { Taste } from '../recommend/taste.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import type { Recommender } from '../taste/recommender.ts'
import { createFit } from './fit.ts'
import { readLikeness } from './likeness.ts'
import { readMood } from './reading.ts'
import { writeMoodReason } from './reason.ts'
import { labelsOf, understand } from './understanding.ts'

/** Labels draw up a long list, meaning cuts it to a short one, and taste orders that. */
const LISTS = { long: 600, short: 60 }
const WEIGHTS = { similarity: 1, taste: 1 }

interface Parts {
	catalogue: Catalogue
	language: Language
	rateLimits: RateLimits
	recommender: Recommender
}

type ByRow = (row: number) => number

/** Just after a change, the library still has the rows of the catalogue before it. */
const inRowsOf =
	(current: WorkIndex, indexed: WorkIndex) =>
	(score: ByRow): ByRow => {
		if (current === indexed) return score
		return row => {
			const indexedRow = indexed.rowOf.get(current.ids[row] ?? '')
			return indexedRow === undefined ? -Infinity : score(indexedRow)
		}
	}

const createSimilarityScorer = ({ semantic }: Library, description: string): ByRow => {
	const vector = semantic && embedText(semantic.model, description)
	return row => (vector ? computeSimilarity(semantic.workVectors, row, vector) : 0)
}

export const createMood = (
	{ settings }: Platform,
	{ catalogue, language, rateLimits, recommender }: Parts
) => {
	const choose = (
		taste: Taste,
		medium: Medium,
		except: string[],
		byLabels: ByRow,
		getSimilarity: ByRow
	) => {
		const fit = (row: number) => byLabels(row) + WEIGHTS.similarity * getSimilarity(row)
		const longList = bestRows(findCandidates(taste, medium, except), byLabels, LISTS.long)
		const shortList = bestRows(longList, fit, LISTS.short)
		const scored = rank(taste, medium, shortList, { limit: LISTS.short })
		const scores = new Map(scored.map(({ row, terms }) => [row, terms.total]))
		return rank(taste, medium, shortList, {
			limit: MOOD_RESULTS,
			fit: row => fit(row) + WEIGHTS.taste * (scores.get(row) ?? 0),
			onePerFranchise: true
		})
	}

	return async (account: Account, { text, medium, ignore = [] }: MoodRequest) => {
		await rateLimits.spend(searchLimit(settings), account.id)
		const library = await language.getLibrary()
		const { readings, namedIds, remainder } = await readLikeness(library, catalogue, text)
		const mood = understand([...readMood(library, remainder), ...readings], medium, ignore)
		const labels = labelsOf(mood)
		const wanted = Object.values(labels.understood).flat()
		if (wanted.length + labels.avoided.length === 0) {
			return { ...labels, results: [] }
		}

		// The person's own words would bring a removed label back in.
		const words = ignore.length > 0 ? labels.understood.keywords : mood.wishes
		const description = [...labels.understood.tones, ...words].join(' ')
		const getSimilarity = createSimilarityScorer(library, description)
		const taste = await recommender.tasteFor(account)
		const current = inRowsOf(taste.index, library.index)
		const byLabels = current(createFit(library.index, mood))
		const picks = choose(taste, medium, namedIds, byLabels, current(getSimilarity))
		const results = picks.map(async pick => {
			const subject = await recommender.subjectOf(explain(taste, pick))
			return {
				work: catalogue.present(subject.work, account),
				reason: writeMoodReason(mood, subject)
			}
		})
		return { ...labels, results: await Promise.all(results) }
	}
}
