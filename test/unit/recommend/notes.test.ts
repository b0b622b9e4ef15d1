import { chooseSummary } from '@tercet/server/catalogue/merge/summaries.ts'
import { writeNote, writeReasons } from '@tercet/server/recommend/notes/index.ts'
import { premiseOf } from '@tercet/server/recommend/notes/premise.ts'
import { describe, expect, test } from 'vitest'
import { bareWork, fanOf, marks, openLibrary } from '../../support/picks.ts'

const PITCH = 'a theft planned entirely by post'
const FILM = { genres: ['crime'], year: 1985, rating: 8, ratingCount: 90_000 }

const entryFor = async ({ liked = {}, pick = {}, person = {}, day = 0 }) => {
	const library = await openLibrary([
		bareWork('Salt', { ...FILM, pitch: 'a tale', ...liked }),
		bareWork('Pick', { ...FILM, pitch: PITCH, ...pick })
	])
	return library.entryFor({ interactions: marks('like', 'Salt'), ...person }, pick.medium, day)
}

const both = shared => ({ liked: shared, pick: shared })
const part = position => ({ franchise: { name: 'Salt', position } })

test.each([
	[
		both({ creators: ['Ada Marsh'] }),
		'It is the work of Ada Marsh, who also directed Salt, which you liked.'
	],
	[both({ cast: ['Ivo Penn'] }), 'It stars Ivo Penn, as did Salt, which you liked.'],
	[
		both({ subcategories: ['heist'], keywords: ['greed'] }),
		'You liked Salt, and this is another heist story about greed.'
	],
	[both({ tones: ['witty', 'tense'] }), 'You liked Salt, and this is another witty crime story.'],
	[
		{ liked: { genres: ['war'], tones: ['witty', 'tense'] }, pick: { tones: ['witty', 'tense'] } },
		'You liked Salt, and this too is witty and tense.'
	],
	[both({ genres: ['crime', 'thriller'] }), 'You liked Salt, and this is another crime thriller.'],
	[
		{ liked: { medium: 'book', title: 'Salt: The True Story of a Very Long Subtitle' } },
		'You liked Salt, and this is another crime story.'
	],
	[
		{
			pick: { genres: ['crime', 'comedy'] },
			person: { interactions: [], favouriteGenres: fanOf('comedy') }
		},
		'It is a crime story first, but has something for your taste in comedy.'
	],
	[both({ keywords: ['chess'] }), 'You liked Salt, and this too deals with chess.'],
	[
		{ liked: { title: 'Pick', year: 1950 } },
		'You liked the 1950 Pick, and this is another crime story.'
	],
	[
		{ liked: { title: 'The Pick', year: 1950 }, pick: { title: 'The Pick' } },
		'You liked The Pick (1950), and this is another crime story.'
	],
	[{ liked: part(1), pick: part(2) }, 'You liked Salt, and this is what came next.'],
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

test.each([
	[
		'the guessed tones of an import',
		{ liked: { pitch: null, tones: ['witty'] }, pick: { tones: ['witty'] } },
		/witty/
	],
	[
		'a broad tag that an import’s summary does not bear out',
		{ liked: { pitch: null, keywords: ['friendship'] }, pick: { keywords: ['friendship'] } },
		/friendship/
	],
	['a genre far down its list', { pick: { genres: ['comedy', 'war', 'crime'] } }, /Salt/],
	['a children’s story and one for adults', { liked: { genres: ['family', 'crime'] } }, /Salt/],
	['a like’s second genre', { liked: { genres: ['comedy', 'crime'] } }, /Salt/],
	['a genre in another mood', { liked: { tones: ['cosy'] }, pick: { tones: ['bleak'] } }, /Salt/],
	['a broad genre alone', both({ genres: ['comedy'] }), /Salt/],
	[
		'a period alone, in another mood',
		{
			liked: { genres: ['romance'], subcategories: ['period-drama'], tones: ['cosy'] },
			pick: { subcategories: ['period-drama'], tones: ['bleak'] }
		},
		/Salt/
	],
	[
		'an import’s true-story tag that its genres do not support',
		both({ pitch: null, genres: ['romance'], subcategories: ['true-story'] }),
		/Salt|true/
	],
	['a topic that the form implies', both({ subcategories: ['buddy', 'friendship'] }), /friendship/],
	['fact and fiction', { liked: { genres: ['documentary', 'crime'] } }, /Salt/]
])('no likeness is claimed from %s', async (_, setting, claim) => {
	expect((await entryFor(setting)).note).not.toMatch(claim)
})

test('the same reason is worded differently five days running', async () => {
	const days = [0, 1, 2, 3, 4].map(day => entryFor({ ...both({ subcategories: ['heist'] }), day }))
	expect(new Set((await Promise.all(days)).map(entry => entry.note)).size).toBe(5)
})

test('a work with no pitch or summary is described from its facts', async () => {
	const pick = { pitch: null, creators: ['Ada Marsh'], cast: ['Ivo Penn', 'Una Voss'] }
	expect((await entryFor({ pick })).note).toBe(
		'A widely admired 1985 film with Ivo Penn and Una Voss. You liked Salt, and this is another crime story.'
	)
})

test('a common form is worded differently from one pick to the next', async () => {
	const entry = await entryFor(both({ subcategories: ['period-drama'] }))
	const notes = [0, 1, 2, 3].map(
		row => writeNote({ ...entry, pick: { ...entry.pick, row } }, 0).note
	)
	expect(new Set(notes).size).toBe(4)
})

describe('for someone with favourite genres and no likes', () => {
	const getNote = async (pick, ...genres) => {
		const person = { interactions: marks('dislike', 'Salt'), favouriteGenres: fanOf(...genres) }
		return (await entryFor({ pick, person })).note
	}

	test('a minor genre is named as minor', async () => {
		expect(await getNote({ genres: ['fantasy', 'adventure', 'comedy'] }, 'comedy')).toContain(
			'It is a fantasy adventure first, but has something for your taste in comedy.'
		)
	})

	test('a description from facts names no genre that contradicts the reason', async () => {
		const pick = { pitch: null, genres: ['horror', 'science-fiction'] }
		expect(await getNote(pick, 'science-fiction')).toBe(
			'A widely admired 1985 film. It is here because you count science fiction among your favourites.'
		)
	})

	test('a description from facts does not repeat the reason’s genre', async () => {
		const pick = { pitch: null, genres: ['comedy'], subcategories: ['romantic-comedy'] }
		expect((await getNote(pick, 'comedy')).match(/comedy/g)).toHaveLength(1)
	})

	test.each([
		[{}, 'A novel by Ada Marsh, rated 8.0 out of 10 by about 90,000 readers.'],
		[part(1), 'A novel by Ada Marsh, the first in a series.'],
		[{ ...part(1), pages: 1040 }, 'A 1,040-page novel by Ada Marsh, the first in a series.']
	])('a book with no premise gets a notable fact: %j', async (fields, expected) => {
		const book = { medium: 'book', pitch: null, creators: ['Ada Marsh'], pages: 340 }
		expect(await getNote({ ...book, ...fields }, 'crime')).toContain(expected)
	})
})

test('a poorly rated work is not praised for being the best there is', async () => {
	const library = await openLibrary([bareWork('Dud', { ...FILM, rating: 4, ratingCount: 12 })])
	expect(JSON.stringify(library.entryFor({}))).not.toMatch(/highly|widely/)
})

test('the rows of a list do not all give the same reason', async () => {
	const entry = await entryFor(both({ subcategories: ['heist'], creators: ['Ada Marsh'] }))
	expect(writeReasons(Array(3).fill(entry)).map(row => row.reason)).toEqual([
		'More from Ada Marsh, since you liked Salt',
		'Another heist story, since you liked Salt',
		'A theft planned entirely by post'
	])
})

test('a row with no like behind it says what the work is, whatever the person’s usual genres', async () => {
	const entry = await entryFor({
		pick: { pitch: null, subcategories: ['heist'], creators: ['Ada Marsh'] },
		person: { interactions: marks('dislike', 'Salt'), favouriteGenres: fanOf('war') }
	})
	expect(writeReasons([entry])[0].reason).toBe('A heist story from Ada Marsh')
})

test('a row with no topic or credit gives the work’s year and genre', async () => {
	const library = await openLibrary([bareWork('Salt', { genres: ['western'], year: 1999 })])
	expect(writeReasons([library.entryFor({})])[0].reason).toBe('A 1999 western')
})

describe('the premise of an imported work', () => {
	const SET_UP = 'keeps the last lighthouse on a coast that the ships have abandoned'
	const premise = (summary, known) => premiseOf(bareWork('Salt', { summary, ...known }))

	test('is its first sentence alone, without the actors’ names', () => {
		expect(premise(`Dr. Voss (Una Penn) ${SET_UP} near Mt. Skerra. She dies.`)).toBe(
			`Dr. Voss ${SET_UP} near Mt. Skerra.`
		)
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

	test('passes over a blurb’s slogan', () => {
		expect(premise(`Light is everything. A widow ${SET_UP}.`, { medium: 'book' })).toBe(
			`A widow ${SET_UP}.`
		)
	})

	test.each(['“Keep the light, whatever comes.”', 'ONE LAST LIGHT'])(
		'omits the blurb’s heading %s',
		heading => {
			expect(premise(`${heading} Una Voss ${SET_UP}.`, { medium: 'book' })).toBe(
				`Una Voss ${SET_UP}.`
			)
		}
	)

	test('joins a short opening to the sentence that depends on it', () => {
		const summary = 'Una Voss hates fog. A smeared lamp ranks high on her list of sins.'
		expect(premise(summary, { medium: 'book' })).toBe(
			'Una Voss hates fog; a smeared lamp ranks high on her list of sins.'
		)
	})

	test('never has a pronoun without a referent', () => {
		const summary = 'Fog again. A smeared lamp ranks very high on her list of unforgivable sins.'
		expect(premise(summary, { medium: 'book' })).toBeUndefined()
	})

	test('never comes from what follows a film’s credits, unless that is its plot', () => {
		const summary =
			'The film stars Una Penn. In 2013, Salt was the eighth most rented drama in North America.'
		expect(premise(summary)).toBeUndefined()
	})

	test('never comes from the blurb of another book', () => {
		const otherSummaries = [`A boy called Henry Finch leaves Leeds and ${SET_UP}.`]
		expect(premise('All about Una Voss.', { medium: 'book', otherSummaries })).toBeUndefined()
	})

	test('takes in the turn that follows, if there is room', () => {
		expect(premise(`A widow ${SET_UP}. But a boat comes.`)).toBe(
			`A widow ${SET_UP}, but a boat comes.`
		)
		expect(premise(`A widow ${SET_UP}. But the ${'many, '.repeat(30)}boats come.`)).toBe(
			`A widow ${SET_UP}.`
		)
	})

	test('never comes from the rest of a long summary, which may tell the end', () => {
		const summary = `${'The light goes round. '.repeat(29)}A widow who ${SET_UP} drowns.`
		const split = chooseSummary([{ origin: 'goodreads', summary }])
		expect(split.otherSummaries).toEqual([`A widow who ${SET_UP} drowns.`])
		expect(premise(split.summary, split)).toBeUndefined()
	})

	test.each([
		`A widow ${SET_UP}, and eventually drowns.`,
		`In a world where a widow ${SET_UP}.`,
		`But she ${SET_UP}.`,
		`Maybe a widow ${SET_UP}.`,
		`To that end, a widow ${SET_UP}.`,
		`The bestselling tale of a widow who ${SET_UP}.`,
		`Salt is a 1985 American film about a widow who ${SET_UP}.`,
		`A widow ${SET_UP} until...`,
		`A gripping, richly told tale of a widow who ${SET_UP}.`,
		'The eighth highest-grossing drama about a lighthouse since records began.',
		`A tale of three women: Una Voss ${SET_UP}.`,
		'Paris, 1942. A widow waits.'
	])('is never "%s"', summary => {
		expect(premise(summary)).toBeUndefined()
	})
})
