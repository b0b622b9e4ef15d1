import { findCandidates } from '@tercet/server/recommend/candidates.ts'
import { EDITOR_BOOSTS } from '@tercet/server/recommend/person.ts'
import { rank } from '@tercet/server/recommend/rank.ts'
import { tasteOf } from '@tercet/server/recommend/taste.ts'
import { buildWorkIndex } from '@tercet/server/recommend/workIndex.ts'
import { describe, expect, test } from 'vitest'
import { bareWork, fanOf, marks, newcomer, openLibrary } from '../../support/picks.ts'

const work = (id, known = {}) =>
	bareWork(id, { genres: ['crime'], rating: 7, ratingCount: 1000, year: 2000, ...known })
const several = (name, count, known = {}) =>
	Array.from({ length: count }, (_, position) => work(`${name}-${position}`, known))
const FAMOUS = { rating: 8.5, ratingCount: 50_000 }
const kindsOver = (library, person, days) =>
	library.live(person, days).map(entry => entry.work.id.split('-')[0])
const count = (kinds, kind) => kinds.filter(each => each === kind).length

describe('likes and dislikes', async () => {
	const library = await openLibrary([
		...several('heist', 12, { subcategories: ['heist'], keywords: ['vault'] }),
		...several('trial', 12, { subcategories: ['courtroom'], keywords: ['jury'] }),
		...several('other', 12)
	])
	const pickAfter = interactions => library.entryFor({ interactions }).work.id

	test('a like draws works on the same theme', () => {
		expect(pickAfter(marks('like', 'trial-0'))).toMatch(/^trial/)
	})

	test('the newer of two likes counts more', () => {
		expect(pickAfter(marks('like', 'trial-0', 'heist-0'))).toMatch(/^heist/)
		expect(pickAfter(marks('like', 'heist-0', 'trial-0'))).toMatch(/^trial/)
	})

	test('a dislike pushes similar works to the bottom, even with no likes', () => {
		const taste = tasteOf(library.index, newcomer({ interactions: marks('dislike', 'heist-0') }))
		const ranked = rank(taste, 'film', findCandidates(taste, 'film'), { limit: 35 })
		expect(ranked.findIndex(({ workId }) => workId.startsWith('heist'))).toBe(24)
	})

	test('marking a disliked work as watched leaves it disliked', () => {
		const watched = { workId: 'heist-0', kind: 'watched', at: 9 }
		expect(pickAfter([...marks('dislike', 'heist-0'), watched])).not.toMatch(/^heist/)
	})

	test('a long run of viewings does not bury an older like', async () => {
		const seen = several('seen', 40)
		const { entryFor } = await openLibrary([...several('liked', 2, { tones: ['warm'] }), ...seen])
		const viewings = marks('watched', ...seen.map(({ id }) => id))
		const interactions = [{ workId: 'liked-0', kind: 'like', at: -1 }, ...viewings]
		expect(entryFor({ interactions }).pick.likedIds).toEqual(['liked-0'])
	})

	test('likes older than the latest 30 get their turn in later bulletins', async () => {
		const older = several('older', 20, { tones: ['warm'] })
		const latest = several('latest', 30, { genres: ['war'] })
		const { live } = await openLibrary([
			...older,
			...latest,
			...several('new', 7, { tones: ['warm'] })
		])
		const interactions = marks('like', ...[...older, ...latest].map(({ id }) => id))
		const citedIds = live({ interactions }, 7).flatMap(({ pick }) => pick.likedIds)
		expect(citedIds).toContainEqual(expect.stringMatching(/^older/))
	})

	test('two tastes within one genre both get their turn in a week', () => {
		const interactions = marks('like', 'trial-0', 'trial-1', 'heist-0', 'heist-1', 'heist-2')
		const week = kindsOver(library, { interactions }, 7)
		expect(count(week, 'trial')).toBeGreaterThanOrEqual(2)
		expect(count(week, 'heist')).toBeGreaterThanOrEqual(2)
	})

	test('the seed breaks ties, the same way each time', () => {
		const picks = () => [...'abcdefgh'].map(seed => library.entryFor({ seed }).work.id)
		expect(new Set(picks()).size).toBeGreaterThan(4)
		expect(picks()).toEqual(picks())
	})
})

test('a like given under an id lost in a merge still counts, and still excludes', async () => {
	const index = await buildWorkIndex([work('kept'), work('other')], new Map([['lost', 'kept']]))
	const taste = tasteOf(index, newcomer({ interactions: marks('like', 'lost', 'unknown') }))
	expect([...findCandidates(taste, 'film')].map(row => index.ids[row])).toEqual(['other'])
})

test('a badly rated work gains little from sharing a creator with a like', async () => {
	const by = rating => ({ creators: ['Ada Marsh'], rating })
	const { index } = await openLibrary([
		work('liked', by(7)),
		work('fine', by(7)),
		work('dud', by(4)),
		...several('other', 20)
	])
	const taste = tasteOf(index, newcomer({ interactions: marks('like', 'liked') }))
	const ranked = rank(taste, 'film', findCandidates(taste, 'film'), { limit: 22 })
	expect([ranked[0].workId, ranked.at(-1).workId]).toEqual(['fine', 'dud'])
})

describe('a famous children’s book', async () => {
	const library = await openLibrary([
		work('picture book', { medium: 'book', genres: ['family', 'comedy'], ...FAMOUS }),
		...several('novel', 20, {
			medium: 'book',
			genres: ['comedy'],
			rating: 8.4,
			ratingCount: 40_000
		})
	])
	const getPickId = (...genres) =>
		library.entryFor({ favouriteGenres: fanOf(...genres) }, 'book').work.id

	test('is not picked for an adult who chose its other genre', () => {
		expect(getPickId('comedy')).toMatch(/^novel/)
	})

	test('is picked for someone who chose children’s books', () => {
		expect(getPickId('comedy', 'family')).toBe('picture book')
	})
})

describe('a famous adult cartoon', async () => {
	const adultAnimation = { genres: ['animation', 'comedy'], subcategories: ['adult-animation'] }
	const library = await openLibrary([
		work('adult cartoon', { ...adultAnimation, ...FAMOUS }),
		work('adult series', { ...adultAnimation, medium: 'series' }),
		...several('family cartoon', 20, { genres: ['animation', 'family'] })
	])
	const getPickId = (genres, interactions = []) =>
		library.entryFor({ favouriteGenres: fanOf(...genres), interactions }).work.id

	test('is not picked for someone who chose family films', () => {
		expect(getPickId(['animation', 'comedy', 'family'])).toMatch(/^family cartoon/)
	})

	test('is picked for someone who chose animation without family films', () => {
		expect(getPickId(['animation', 'comedy'])).toBe('adult cartoon')
	})

	test('is picked for a family viewer who liked another', () => {
		const interactions = marks('like', 'adult series')
		expect(getPickId(['animation', 'comedy', 'family'], interactions)).toBe('adult cartoon')
	})
})

describe('taste crosses media', () => {
	const novel = work('Salt', {
		medium: 'book',
		creators: ['Ada Marsh'],
		keywords: ['Lighthouses', 'grief'],
		tones: ['eerie', 'sad']
	})
	test.each([
		['themes', { keywords: ['lighthouse', 'grief'] }],
		['tones', { tones: ['eerie', 'sad'] }],
		['a stated adaptation', { adapts: { medium: 'book', title: 'Salt', creator: 'A. Marsh' } }]
	])('through %s', async (_, shared) => {
		const library = await openLibrary([novel, work('kin', shared), ...several('other', 20)])
		const { pick } = library.entryFor({ interactions: marks('like', 'Salt') })
		expect(pick).toMatchObject({ workId: 'kin', likedIds: ['Salt'] })
	})

	test('through the themes of a book’s film, where the book has none', async () => {
		const adapts = { medium: 'book', title: 'Salt', creator: 'Ada Marsh' }
		const library = await openLibrary([
			{ ...novel, keywords: [], tones: [] },
			work('film', { adapts, keywords: ['lighthouse'], retired: true }),
			work('kin', { keywords: ['lighthouse'] }),
			...several('other', 20)
		])
		expect(library.entryFor({ interactions: marks('like', 'Salt') }).work.id).toBe('kin')
	})
})

describe('a sequel', () => {
	const STAR = { cast: ['Ivo Penn'] }
	const part = position => ({ franchise: { name: 'Saga', position } })
	describe.each([
		['stated', [work('Saga', part(1)), work('Return', { ...part(2), ...FAMOUS })]],
		[
			'known by its star',
			[work('Saga', STAR), work('Return', { title: 'Saga Reborn', year: 2003, ...STAR, ...FAMOUS })]
		],
		['known by its title', [work('Saga'), work('Return', { title: 'Saga II', ...FAMOUS })]]
	])('%s', async (_, parts) => {
		const library = await openLibrary([...parts, ...several('other', 20)])

		test('waits while anything else is left, and then fills the slot', () => {
			expect(kindsOver(library, {}, 23).indexOf('Return')).toBe(21)
		})

		test('goes on waiting if the part before it was disliked', () => {
			expect(library.entryFor({ interactions: marks('dislike', 'Saga') }).work.id).toMatch(/^other/)
		})

		test('comes once the part before it is seen', () => {
			expect(library.entryFor({ interactions: marks('watched', 'Saga') }).work.id).toBe('Return')
		})
	})

	test('is not just any title that ends in a number', async () => {
		const library = await openLibrary([work('Ward 9', FAMOUS), ...several('other', 20)])
		expect(library.entryFor({}).work.id).toBe('Ward 9')
	})
})

describe('a week is not all one', () => {
	test.each([
		['franchise', { franchise: { name: 'Empire', position: null } }],
		['creator', { creators: ['Ada Marsh'] }]
	])('%s', async (_, shared) => {
		const library = await openLibrary([
			...several('same', 9, { ...shared, ...FAMOUS }),
			...several('other', 9)
		])
		const week = kindsOver(library, { interactions: marks('like', 'same-0') }, 7)
		expect(week[0]).toBe('same')
		expect(count(week, 'same')).toBeLessThanOrEqual(2)
	})

	test('genre, yet keeps to the favourites', async () => {
		const library = await openLibrary([
			...several('crime', 9, { ratingCount: 2000 }),
			...several('western', 9, { genres: ['western'] }),
			...several('horror', 9, { genres: ['horror'], ...FAMOUS })
		])
		const week = kindsOver(library, { favouriteGenres: fanOf('crime', 'western') }, 7)
		expect(new Set(week)).toEqual(new Set(['crime', 'western']))
	})
})

describe('the editor term', async () => {
	const library = await openLibrary([
		work('famous', FAMOUS),
		work('unrated', { rating: null, ratingCount: null }),
		work('horror', { genres: ['horror'] }),
		work('loved by three', { rating: 10, ratingCount: 3 }),
		...several('other', 20)
	])
	const pickWith = (...boosts) =>
		library.entryFor({ favouriteGenres: fanOf('crime'), boosts: new Map(boosts) })

	test('trusts many good ratings over a few perfect ones', () => {
		expect(pickWith().work.id).toBe('famous')
	})

	test('lets a note win within a favourite genre, but not outside one', () => {
		expect(pickWith(['unrated', EDITOR_BOOSTS.note])).toMatchObject({
			work: { id: 'unrated' },
			score: { editor: { value: 1, text: 'An editor chose it for today.' } }
		})
		expect(pickWith(['horror', EDITOR_BOOSTS.note]).work.id).toBe('famous')
	})

	test('lets a weekly list settle only a close call', () => {
		const boosts = new Map([['other-7', EDITOR_BOOSTS.weeklyList]])
		const picks = library.live({ favouriteGenres: fanOf('crime'), boosts }, 2)
		expect(picks.map(entry => entry.work.id)).toEqual(['famous', 'other-7'])
	})
})

test('popularity is relative, so the scale of a medium’s counts does not matter', async () => {
	const shelf = (medium, scale) =>
		[900, 300, 20].map(votes => work(`${medium}${votes}`, { medium, ratingCount: votes * scale }))
	const { popularity } = await buildWorkIndex([...shelf('film', 1000), ...shelf('book', 1)])
	expect(popularity.slice(0, 3)).toEqual(popularity.slice(3))
})
