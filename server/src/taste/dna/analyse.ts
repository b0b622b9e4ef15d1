import {
	DNA_INTERACTIONS_NEEDED,
	perMedium,
	rankGenres,
	type CultureDna,
	type GenreWeights,
	type InteractionKind
} from '@tercet/contract'
import { LRUCache } from 'lru-cache'
import type { DateTime } from 'luxon'
import { toInstant } from '../../platform/clock.ts'
import type { TimedInteraction } from '../../recommend/person.ts'
import type { WorkIndex } from '../../recommend/workIndex.ts'
import { tellingGenres, writeLabel } from './label.ts'
import { markedWorks, weighGenres, type MarkedWork } from './marks.ts'
import { writeSentence } from './sentence.ts'

const TOP_GENRES = 3
const MONTHS = 6

const WITHOUT_WEIGHTS = {
	onlySaved: ['Patient collector', 'You have saved things for later, and passed no verdict yet.'],
	unimpressed: ['Hard to please', 'So far, your dislikes cancel out everything else.'],
	noGenres: ['Hard to place', 'We know no genres for the titles that you have chosen so far.']
} as const

const characterOf = (works: MarkedWork[], weights: GenreWeights): readonly [string, string] => {
	const enjoyed = works.filter(({ disliked }) => !disliked)
	const dislikes = works.length - enjoyed.length
	const lead = tellingGenres(weights)[0]?.genre
	if (lead) return [writeLabel(enjoyed, weights, lead), writeSentence(enjoyed, lead, dislikes)]
	if (works.length === 0) return WITHOUT_WEIGHTS.onlySaved
	return dislikes > 0 ? WITHOUT_WEIGHTS.unimpressed : WITHOUT_WEIGHTS.noGenres
}

const monthsUpTo = (localNow: DateTime) =>
	Array.from({ length: MONTHS }, (_, position) => {
		const month = localNow.minus({ months: MONTHS - 1 - position })
		const [from, to] = [month.startOf('month').toMillis(), month.endOf('month').toMillis()]
		return { month: month.toFormat('yyyy-MM'), from, to }
	})

// Working them out in a time zone takes longer than all the rest of a short history's analysis.
const knownMonths = new LRUCache<string, ReturnType<typeof monthsUpTo>, DateTime>({
	max: 500,
	memoMethod: (_key, _stale, { context }) => monthsUpTo(context)
})

const countByMonth = (interactions: readonly TimedInteraction[], localNow: DateTime) =>
	knownMonths
		.memo([localNow.zoneName, localNow.year, localNow.month].join(), { context: localNow })
		.map(({ month, from, to }) => ({
			month,
			count: interactions.filter(({ at }) => at >= from && at <= to).length
		}))

/** Culture DNA from the interactions that are on. `localNow` is in the person's time zone. */
export const analyse = (
	index: WorkIndex,
	interactions: readonly TimedInteraction[],
	localNow: DateTime
): CultureDna => {
	const ready = interactions.length >= DNA_INTERACTIONS_NEEDED
	const works = markedWorks(index, interactions)
	const genreWeights = ready ? weighGenres(works) : {}
	const [characterLabel, characterSentence] = ready
		? characterOf(works, genreWeights)
		: [null, null]
	const countOf = (kind: InteractionKind) => interactions.filter(each => each.kind === kind).length

	return {
		ready,
		interactionCount: interactions.length,
		genreWeights,
		characterLabel,
		characterSentence,
		counts: { like: countOf('like'), watched: countOf('watched'), read: countOf('read') },
		topGenres: perMedium(medium =>
			rankGenres(weighGenres(works.filter(work => work.medium === medium)))
				.slice(0, TOP_GENRES)
				.map(({ genre }) => genre)
		),
		months: countByMonth(interactions, localNow),
		computedAt: toInstant(localNow.toMillis())
	}
}
