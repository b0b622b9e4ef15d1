import { MEDIA } from '@tercet/contract'
import { affinitiesIn } from '@tercet/server/recommend/affinities.ts'
import { pickForBulletin } from '@tercet/server/recommend/bulletinPick.ts'
import { findCandidates } from '@tercet/server/recommend/candidates.ts'
import { writeNote, writeReasons } from '@tercet/server/recommend/notes/index.ts'
import { rank } from '@tercet/server/recommend/rank.ts'
import { tasteOf } from '@tercet/server/recommend/taste.ts'
import { train } from '@tercet/server/recommend/train.ts'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { bareWork, openLibrary } from '../../support/picks.ts'

const SIZE = 600
const some = (...values) => fc.subarray(values, { maxLength: Math.min(values.length, 3) })
const medium = fc.constantFrom(...MEDIA)
const genres = some('crime', 'comedy', 'drama', 'horror', 'war', 'young-adult')
const country = fc.constantFrom('US', 'DE')
const serviceId = fc.constantFrom('netflix', 'hulu')
const workId = fc.nat(SIZE - 1).map(number => `<${number}>`)

const facts = fc.record({
	medium,
	genres,
	subcategories: some('heist', 'satire', 'zombies', 'cold-war'),
	tones: some('dark', 'witty', 'warm', 'tense'),
	keywords: some('grief', 'chess', 'harbour', 'exile', 'snow', 'jazz'),
	creators: fc.array(
		fc.nat(80).map(number => `Maker No${number}`),
		{ maxLength: 2 }
	),
	cast: fc.array(
		fc.nat(80).map(number => `Star No${number}`),
		{ maxLength: 2 }
	),
	franchise: fc.oneof(
		fc.constant(null),
		fc.record({ name: fc.nat(40).map(String), position: fc.option(fc.nat(4)) })
	),
	pitch: fc.constantFrom(null, 'a tale'),
	year: fc.option(fc.integer({ min: -700, max: 2100 })),
	rating: fc.option(fc.integer({ min: 1, max: 10 })),
	ratingCount: fc.option(fc.nat(20).map(power => 2 ** power)),
	recommendable: fc.nat(9).map(Boolean),
	retired: fc.nat(9).map(number => number === 9),
	offers: fc.array(fc.record({ country, serviceId, type: fc.constantFrom('flatrate', 'rent') }))
})

const kind = fc.constantFrom('like', 'like', 'dislike', 'watched', 'watchlist')
const interactions = fc.uniqueArray(fc.record({ workId, kind, at: fc.nat(50) }), {
	selector: each => `${each.workId} ${each.kind.replace('dis', '')}`,
	maxLength: 120,
	size: 'medium'
})

const person = fc.record({
	favouriteGenres: fc.record({ film: genres, series: genres, book: genres }),
	interactions,
	recentPicks: fc.array(fc.record({ workId, daysAgo: fc.nat(20) }), { size: 'medium' }),
	serviceFilter: fc.option(
		fc.record({
			country,
			serviceIds: some('netflix', 'hulu'),
			droppedOffers: fc.array(fc.record({ workId, country, serviceId }), { size: 'medium' })
		}),
		{ freq: 2 }
	),
	boosts: fc
		.array(fc.tuple(workId, fc.constantFrom(0.15, 1)), { maxLength: 2 })
		.map(pairs => new Map(pairs)),
	seed: fc.string()
})

const isAllowed = (work, { interactions, recentPicks, serviceFilter: filter }) => {
	const about = rows => rows.filter(row => row.workId === work.id)
	const qualifies = offer =>
		offer.type === 'flatrate' &&
		offer.country === filter.country &&
		filter.serviceIds.includes(offer.serviceId) &&
		!about(filter.droppedOffers).some(
			gone => gone.country === offer.country && gone.serviceId === offer.serviceId
		)
	return (
		work.recommendable &&
		!work.retired &&
		about(interactions).every(each => each.kind === 'watchlist') &&
		about(recentPicks).length === 0 &&
		(!filter || work.medium === 'book' || work.offers.some(qualifies))
	)
}

describe.each([1, 2])('on random catalogue %i', async seed => {
	const works = fc
		.sample(fc.noBias(facts), { seed, numRuns: SIZE })
		.map((known, number) => bareWork(`<${number}>`, known))
	const { index, subjectOf } = await openLibrary(works)
	const learned = await train(fc.sample(interactions, { seed, numRuns: 60 }))
	const affinities = fc.constantFrom(undefined, affinitiesIn(index, learned))
	const always = check =>
		fc.assert(
			fc.property(person, medium, affinities, (someone, medium, affinities) => {
				check(tasteOf(index, someone, affinities), medium)
			}),
			{ seed, numRuns: 60 }
		)
	// Alone, a row has nothing to be pruned against.
	const termsAlone = (taste, medium, row) => rank(taste, medium, [row], { limit: 1 })[0].terms

	test('the pick is the highest-scoring allowed work, and every term lies in 0–1', () => {
		always((taste, medium) => {
			const allowed = works.filter(work => work.medium === medium && isAllowed(work, taste.person))
			const scores = allowed.map(work => termsAlone(taste, medium, index.rowOf.get(work.id)))
			const pick = pickForBulletin(taste, medium)
			if (allowed.length === 0) return expect(pick).toBeNull()

			expect(scores.flatMap(Object.values).every(term => term >= 0 && term <= 1)).toBe(true)
			expect(allowed.map(work => work.id)).toContain(pick.workId)
			const { total, genre, similarity, editor } = pick.terms
			expect(total).toBe(Math.max(...scores.map(score => score.total)))
			expect(total).toBeCloseTo(0.5 * genre + 0.3 * similarity + 0.2 * editor, 12)
		})
	})

	test('a list is the best by fit and then score, with one part of each franchise', () => {
		always((taste, medium) => {
			const fit = row => Number(row % 40 === 0)
			const rows = findCandidates(taste, medium)
			const sorted = Array.from(rows, row => ({ row, terms: termsAlone(taste, medium, row) })).sort(
				(a, b) => fit(b.row) - fit(a.row) || b.terms.total - a.terms.total
			)
			const franchises = sorted.map(({ row }) => index.franchise[row])
			const firsts = sorted.filter((_, place) => franchises.indexOf(franchises[place]) === place)
			const expected = [...new Set([...firsts, ...sorted])].slice(0, 8)
			const ranked = rank(taste, medium, rows, { limit: 8, fit, onePerFranchise: true })
			expect(ranked.map(each => each.terms.total)).toEqual(expected.map(each => each.terms.total))
		})
	})

	test('every work that a note, a reason or a score names is one the person liked', () => {
		let citations = 0
		always((taste, medium) => {
			const pick = pickForBulletin(taste, medium)
			if (!pick) return
			const subject = subjectOf(pick)
			const notes = [0, 1, 2, 3, 4, 5, 6].map(day => writeNote(subject, day))
			const reasons = writeReasons(Array(5).fill(subject)).map(row => row.reason)
			const text = JSON.stringify([notes, reasons])
			const cited = text.match(/<\d+>/g) ?? []
			const likes = taste.person.interactions.filter(each => each.kind === 'like')
			expect(likes.map(like => like.workId)).toEqual(expect.arrayContaining(cited))
			expect(text).not.toMatch(/undefined|null|NaN| {2}|\.\./)
			citations += cited.length
		})
		expect(citations).toBeGreaterThan(100)
	})
})
