import { writeReasons } from '@tercet/server/recommend/notes/index.ts'
import { premiseOf } from '@tercet/server/recommend/notes/premise.ts'
import { describe, expect, test } from 'vitest'
import { bareWork, fanOf, marks, openLibrary } from '../../support/picks.ts'

const PITCH = 'a theft planned entirely by post'
const FILM = { genres: ['crime'], year: 1985, rating: 8, ratingCount: 90_000 }

const entryFor = async ({ liked = {}, pick = {}, person = {}, day = 0 }) => {
	const library = await openLibrary([
		bareWork('Salt', { ...FILM, ...liked }),
		bareWork('Pick', { ...FILM, pitch: PITCH, ...pick })
	])
	return library.entryFor({ interactions: marks('like', 'Salt'), ...person }, 'film', day)
}

const both = shared => ({ liked: shared, pick: shared })
const part = position => ({ franchise: { name: 'Salt', position } })

test.each([
	[both({ creators: ['Ada Marsh'] }), 'Ada Marsh also directed Salt, which you liked.'],
	[both({ cast: ['Ivo Penn'] }), 'It stars Ivo Penn, as did Salt, which you liked.'],
	[
		both({ subcategories: ['heist'], keywords: ['greed'] }),
		'You liked Salt, and this is another heist story about greed.'
	],
	[both({ tones: ['witty', 'tense'] }), 'You liked Salt, and this too is witty and tense.'],
	[{ liked: part(1), pick: part(2) }, 'You liked Salt, and this is the next in the series.'],
	[
		{
			liked: { medium: 'book', creators: ['Ada Marsh'] },
			pick: { adapts: { medium: 'book', title: 'Salt', creator: 'Ada Marsh' } }
		},
		'You liked Salt on the page, and this is the film it became.'
	],
	[
		{ person: { interactions: marks('watched', 'Salt'), favouriteGenres: fanOf('crime') } },
		'It is here because you count crime stories among your favourites.'
	]
])('a note gives the pitch and the reason: %j', async (setting, reason) => {
	expect((await entryFor(setting)).note).toBe(`A theft planned entirely by post. ${reason}`)
})

test('a shared keyword that could give away the ending is never named', async () => {
	const { note } = await entryFor(both({ keywords: ['twist ending', 'narrator is the killer'] }))
	expect(note).not.toMatch(/twist|killer/)
})

test('the same reason is worded differently five days running', async () => {
	const days = [0, 1, 2, 3, 4].map(day => entryFor({ ...both({ subcategories: ['heist'] }), day }))
	expect(new Set((await Promise.all(days)).map(entry => entry.note)).size).toBe(5)
})

test('a work with no pitch or summary is described from its facts', async () => {
	const pick = { pitch: null, creators: ['Ada Marsh'], cast: ['Ivo Penn', 'Una Voss'] }
	expect((await entryFor({ pick })).note).toBe(
		'Ada Marsh directs Ivo Penn and Una Voss in this 1985 film. You liked Salt, and this is another crime story.'
	)
})

test('a poorly rated work is not praised for being the best there is', async () => {
	const library = await openLibrary([bareWork('Dud', { ...FILM, rating: 4, ratingCount: 12 })])
	expect(JSON.stringify(library.entryFor({}))).not.toMatch(/highly|widely/)
})

test('the rows of a list do not all give the same reason', async () => {
	const entry = await entryFor({
		...both({ subcategories: ['heist'], creators: ['Ada Marsh'] }),
		person: { favouriteGenres: fanOf('crime') }
	})
	const reasons = writeReasons(Array(4).fill(entry)).map(row => row.reason)
	expect(reasons[0]).toBe('By Ada Marsh, whose Salt you liked')
	expect(new Set(reasons).size).toBe(4)
})

describe('the premise of an imported work', () => {
	const SET_UP = 'keeps the last lighthouse on a coast that the ships have abandoned'
	const premise = (summary, known) => premiseOf(bareWork('Salt', { summary, ...known }))

	test('is its first sentence alone, without the actors’ names', () => {
		expect(premise(`Dr. Voss (Una Penn) ${SET_UP}. She dies.`)).toBe(`Dr. Voss ${SET_UP}.`)
	})

	test('gains a subject where it lacks one', () => {
		expect(premise(`Follows a widow who ${SET_UP}.`)).toBe(
			`This film follows a widow who ${SET_UP}.`
		)
	})

	test('comes from a one-sentence summary where there is one', () => {
		const otherSummaries = [`A widow ${SET_UP}.`]
		expect(premise(`When Voss ${SET_UP}. She stays.`, { otherSummaries })).toBe(otherSummaries[0])
	})

	test.each([
		`But she ${SET_UP}.`,
		`The bestselling tale of a widow who ${SET_UP}.`,
		`Salt is a 1985 American film about a widow who ${SET_UP}.`,
		`A widow ${SET_UP} until...`,
		'Paris, 1942. A widow waits.'
	])('is never "%s"', summary => {
		expect(premise(summary)).toBeUndefined()
	})
})
