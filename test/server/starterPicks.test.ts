import { genresOfferedFor, MEDIA, WIZARD_RESULTS } from '@tercet/contract'
import { ensureStarterCatalogue } from '@tercet/server/catalogue/import/starter.ts'
import { allWorks } from '@tercet/server/catalogue/works.ts'
import { allowedRows } from '@tercet/server/recommend/candidates.ts'
import { EDITOR_BOOSTS } from '@tercet/server/recommend/person.ts'
import { similarWorks } from '@tercet/server/recommend/similarWorks.ts'
import { tasteOf } from '@tercet/server/recommend/taste.ts'
import { worksToRate } from '@tercet/server/recommend/worksToRate.ts'
import { conditionsOf } from '@tercet/server/wizard/conditions.ts'
import { beforeAll, expect, test } from 'vitest'
import { testMonthOfPicks } from '../support/monthOfPicks.ts'
import { fanOf, marks, newcomer, openLibrary } from '../support/picks.ts'
import { openTestPlatform } from '../support/platform.ts'

let library
beforeAll(async () => {
	const platform = await openTestPlatform()
	await ensureStarterCatalogue(platform)
	library = await openLibrary(allWorks(platform.db)).finally(platform.close)
})

const on = (...serviceIds) => ({ country: 'US', serviceIds, droppedOffers: [] })
const shareOf = (items, holds) => items.filter(holds).length / items.length
const isAnyOf = genres => work => work.genres.some(genre => genres.includes(genre))

testMonthOfPicks(() => library)

test.each(['netflix', 'prime-video', 'hbo-max', 'disney-plus', 'hulu'])(
	'%s alone gives 60 full bulletins',
	serviceId => {
		const entries = library.live({ serviceFilter: on(serviceId) }, 60)
		expect(new Set(entries.map(entry => entry.work.id)).size).toBe(180)
	}
)

test.each([
	['crime thriller mystery', 'netflix hbo-max'],
	['comedy romance drama', 'netflix hulu'],
	['science-fiction fantasy adventure', 'disney-plus prime-video'],
	['action adventure thriller', 'prime-video hulu'],
	['horror thriller mystery', 'hbo-max hulu'],
	['animation family fantasy', 'disney-plus netflix'],
	['documentary history biography', 'netflix prime-video'],
	['drama history war', 'hbo-max prime-video']
])('four picks in five have a favourite genre: %s on %s', (taste, services) => {
	const genres = taste.split(' ')
	const person = { favouriteGenres: fanOf(...genres), serviceFilter: on(...services.split(' ')) }
	const works = library.live(person, 60, 3).map(entry => entry.work)
	expect(works).toHaveLength(180)
	expect(shareOf(works, isAnyOf(genres))).toBeGreaterThanOrEqual(0.8)
})

test('on Netflix alone, each main film genre gives the wizard five films of two hours or less', () => {
	const taste = tasteOf(library.index, newcomer({ serviceFilter: on('netflix') }))
	const fallsShort = genre => {
		const answers = { medium: 'film', genres: [genre], maxRuntimeMin: 120 }
		const { total } = conditionsOf(library.index, answers).matchesAmong(allowedRows(taste, 'film'))
		return total < WIZARD_RESULTS
	}
	expect(genresOfferedFor('film').filter(fallsShort)).toEqual([])
})

test('one like neither crowds out a favourite genre nor fills a day’s notes', () => {
	const interactions = marks('like', ...library.idsOf('film', 'Pulp Fiction'))
	const entries = library.live(
		{ favouriteGenres: fanOf('comedy', 'romance', 'thriller'), interactions },
		14
	)
	for (const medium of MEDIA) {
		expect(
			entries.some(({ work }) => work.medium === medium && work.genres.includes('romance'))
		).toBe(true)
	}
	expect(shareOf(entries, ({ note }) => note.includes('Pulp Fiction'))).toBeLessThan(0.4)
})

test('five liked novels and no films give films of their kind', () => {
	const novels = ['Pride and Prejudice', 'Jane Eyre', 'Atonement', 'Emma', 'Rebecca']
	const films = library
		.live({ interactions: marks('like', ...library.idsOf('book', ...novels)) }, 14)
		.filter(entry => entry.work.medium === 'film')
	expect(shareOf(films, ({ work }) => isAnyOf(['romance'])(work))).toBeGreaterThan(0.6)
	expect(shareOf(films, ({ note }) => novels.some(title => note.includes(title)))).toBeGreaterThan(
		0.8
	)
})

test('an editor’s note usually wins for someone who likes its genre', () => {
	const person = {
		favouriteGenres: fanOf('crime', 'science-fiction', 'comedy'),
		interactions: marks('like', ...library.idsOf('film', 'Arrival', 'Se7en', 'Inception'))
	}
	const recentPicks = library
		.live(person, 7)
		.map(({ work, day }) => ({ workId: work.id, daysAgo: 8 - day }))
	const choices = library.index.ids
		.map(library.workOf)
		.filter(work => work.genres.includes('crime') && !work.franchise)
	const wins = ({ id, medium }) => {
		const boosts = new Map([[id, EDITOR_BOOSTS.note]])
		return library.entryFor({ ...person, recentPicks, boosts }, medium).work.id === id
	}
	expect(shareOf(choices, wins)).toBeGreaterThan(0.9)
})

test('onboarding offers five well-known, differing works in the chosen genres, then spares', () => {
	const genres = ['horror', 'romance', 'science-fiction']
	const taste = tasteOf(library.index, newcomer({ favouriteGenres: fanOf(...genres) }))
	const works = worksToRate(taste).map(library.workOf)
	const five = works.slice(0, 5)
	expect(new Set(works).size).toBe(20)
	for (const work of works)
		expect(shareOf(work.genres, genre => genres.includes(genre))).toBeGreaterThanOrEqual(0.5)
	expect(five.flatMap(work => work.genres)).toEqual(expect.arrayContaining(genres))
	expect(new Set(five.map(work => work.medium))).toEqual(new Set(MEDIA))
	expect(Math.min(...five.map(work => work.ratingCount))).toBeGreaterThanOrEqual(100_000)
})

test('works like a novel span the media and include its adaptation', () => {
	const [dune] = library.idsOf('book', 'Dune')
	const similar = similarWorks(tasteOf(library.index, newcomer()), dune)
	expect(similar).not.toContain(dune)
	expect(similar).toContain(library.idsOf('film', 'Dune')[0])
	expect(new Set(similar.map(id => library.workOf(id).medium))).toEqual(new Set(MEDIA))
})

test('works like a documentary are factual too', () => {
	const similar = similarWorks(
		tasteOf(library.index, newcomer()),
		...library.idsOf('film', 'Free Solo')
	)
	const isFactual = isAnyOf(['documentary', 'nonfiction', 'reality'])
	expect(shareOf(similar.map(library.workOf), isFactual)).toBeGreaterThan(0.9)
})
