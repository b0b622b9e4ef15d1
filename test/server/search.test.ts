import { SEARCH_PAGE, type SearchResult } from '@tercet/contract'
import fc from 'fast-check'
import { afterAll, describe, expect, onTestFinished, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWork, offer } from '../support/works.ts'

const KEEPER = 'A lighthouse keeper trains a seal to carry letters to the mainland.'
const HEISTS = 45

const server = await startTestServer({
	environment: { TERCET_SEARCHES_PER_MINUTE: '10000' },
	works: [
		inventWork('film', 'The Salt Post', {
			year: 1994,
			summary: `Winter closes the ferry for the year. ${KEEPER}`,
			creators: ['Ingrid Åkesson'],
			cast: ['Tobias Quill'],
			availability: [offer('netflix')]
		}),
		inventWork('film', 'Far Lantern', { year: 2018, summary: KEEPER }),
		inventWork('book', 'Skerry', { summary: KEEPER }),
		inventWork('film', 'Café Désiré', { ratingCount: 5 }),
		inventWork('film', 'It Was Us', { ratingCount: 5 }),
		inventWork('film', 'Orchard', { ratingCount: 5 }),
		inventWork('film', 'Orchard of Thieves', {
			ratingCount: 900_000,
			summary: 'An orchard is robbed, and then the next orchard, and then a third orchard.'
		}),
		inventWork('series', 'Little Known', { keywords: ['beekeeping'], ratingCount: 10 }),
		inventWork('series', 'Much Loved', { keywords: ['beekeeping'], ratingCount: 500_000 }),
		inventWork('film', 'Gale Part II', { ratingCount: 5 }),
		inventWork('film', 'Gale', { ratingCount: 900_000 }),
		inventWork('film', 'Brains for Tea', {
			keywords: ['zombie'],
			genres: ['comedy'],
			ratingCount: 900_000
		}),
		inventWork('film', 'Shamblers', { keywords: ['zombie'], genres: ['horror'] }),
		inventWork('film', 'Top Rung'),
		inventWork('film', 'Top Rung: Second Ladder', { ratingCount: 5 }),
		inventWork('film', 'Loose Ladder', { keywords: ['rung'], ratingCount: 900_000 }),
		inventWork('film', 'Shoulder Pads', { year: 2015, summary: 'A tailor prospers in the 1980s.' }),
		inventWork('book', 'Ration Card', { genres: ['war'], subcategories: ['world-war-two'] }),
		inventWork('film', 'Red Duel', {
			keywords: ['fencing'],
			tones: ['violent'],
			ratingCount: 900_000
		}),
		inventWork('film', 'Gentle Slope', { tones: [], ratingCount: 5 }),
		inventWork('film', 'Foil', { keywords: ['fencing'], tones: ['gentle'], ratingCount: 500_000 }),
		...Array.from({ length: HEISTS }, (_, number) =>
			inventWork('film', `Vault no${number}`, { keywords: ['heist'] })
		)
	]
})
afterAll(() => server.close())
const person = await server.signIn({ country: 'US', serviceIds: ['hulu'] })

const search = async (text: string, more = {}): Promise<SearchResult[]> =>
	(await person.post('/v1/search', { text, ...more })).results

const titles = async (text: string, more = {}) =>
	(await search(text, more)).map(({ work }) => work.title)

test.each([
	['an exact title, over a better-known work', 'orchard', 'Orchard'],
	['a title of nothing but small words', 'it was us', 'It Was Us'],
	['a title without its accents', 'CAFE DESIRE', 'Café Désiré'],
	['the beginning of a title', 'far lan', 'Far Lantern'],
	['a mistyped title', 'the slat post', 'The Salt Post'],
	['a creator', 'ingrid akesson', 'The Salt Post'],
	['an actor', 'the one with Tobias Quill', 'The Salt Post'],
	['mistyped words', 'ligthouse keepr in winter', 'The Salt Post'],
	[
		'a wrong detail',
		'lighthouse keeper trains a dolphin to carry letters in winter',
		'The Salt Post'
	],
	['a decade', 'a 90s film about a lighthouse keeper', 'The Salt Post'],
	['a year that is nearly right', 'lighthouse keeper and a seal, movie from 2017', 'Far Lantern'],
	['a medium', 'a book about a lighthouse keeper', 'Skerry'],
	['a number for a numeral', 'gale 2', 'Gale Part II'],
	['a genre that it is not', 'zombie film but not a comedy', 'Shamblers'],
	['a genre that it is not, as an adjective', 'zombie films that are not funny', 'Shamblers'],
	['a tone, over a title that starts with it', 'really gentle films', 'Foil'],
	['a tone that it lacks', 'fencing films without violence', 'Foil'],
	['the decade of its setting', 'set in the eighties', 'Shoulder Pads'],
	['another name of its subcategory', 'books on ww2', 'Ration Card'],
	['nothing but hints', 'a 90s film', 'The Salt Post'],
	['a request that begins like a medium', 'show me books about a lighthouse', 'Skerry'],
	['a theme, the better known first', 'beekeeping', 'Much Loved']
])('finds a work by %s', async (_, text, title) => {
	expect((await titles(text))[0]).toBe(title)
})

test.each([
	'best beekeeping shows',
	'I want a series about beekeeping',
	'can you suggest a show on beekeeping',
	'series featuring beekeeping',
	'shows on the theme of beekeeping',
	'stories that deal with beekeeping',
	'what are some good beekeeping shows?'
])('finds the same works for “%s” as for the theme alone', async text => {
	expect(await titles(text)).toEqual(['Much Loved', 'Little Known'])
})

test('keeps a framing word that starts a title', async () => {
	expect((await titles('top rung')).slice(0, 2)).toEqual(['Top Rung', 'Top Rung: Second Ladder'])
})

describe('a comparison with a named work', async () => {
	const thriller = { genres: ['thriller'], ratingCount: 500_000 }
	const related = { ...thriller, keywords: ['submarine'] }
	const comparisonServer = await startTestServer({
		works: [
			inventWork('film', 'Deep Run', related),
			inventWork('film', 'Periscope', related),
			inventWork('book', 'Ballast', related),
			inventWork('film', 'Rooftop', { ...thriller, summary: 'A courier outruns the police.' }),
			inventWork('film', 'Something Like Rooftop', { genres: ['comedy'], ratingCount: 10 }),
			...Array.from({ length: 10 }, (_, index) =>
				inventWork('film', `Filler ${index}`, { genres: ['comedy'], ratingCount: 10 })
			)
		]
	})
	afterAll(() => comparisonServer.close())
	const viewer = await comparisonServer.signIn()
	const findTitles = async text =>
		(await viewer.post('/v1/search', { text })).results.map(({ work }) => work.title)

	test('finds similar works, without the named one', async () => {
		expect(await findTitles('something like Deep Run')).toEqual(['Periscope', 'Rooftop'])
	})

	test('finds them in the medium that it names', async () => {
		expect(await findTitles('recommend books similar to deep run')).toEqual(['Ballast'])
	})

	test('is a title if a work is called that', async () => {
		expect((await findTitles('something like rooftop'))[0]).toBe('Something Like Rooftop')
	})

	test('is a description if it has more detail', async () => {
		expect(await findTitles('a film like Deep Run but a courier outruns police')).toContain(
			'Deep Run'
		)
	})
})

test('shows the passage that matched, its matching words and every service', async () => {
	const results = await search('seals carrying a letter')
	const [{ work, snippet, highlights }] = results.filter(({ work }) => work.year === 1994)
	expect(snippet).toBe(KEEPER)
	const words = highlights.map(({ start, end }) => snippet.slice(start, end))
	expect(words).toEqual(['seal', 'carry', 'letters'])
	expect(work.availability?.offers).toMatchObject([{ serviceId: 'netflix' }])
})

test('keeps to the chosen medium, and does not hide what the person has seen', async () => {
	await person.mark((await server.findWork('Skerry')).id, 'dislike')
	expect(await titles('lighthouse keeper', { medium: 'book' })).toEqual(['Skerry'])
})

test('pages through every work on a theme, each once', async () => {
	const ids: string[] = []
	let cursor: string | undefined
	do {
		const { results, next } = await person.post('/v1/search', { text: 'heists', cursor })
		expect(results).toHaveLength(next ? SEARCH_PAGE : HEISTS % SEARCH_PAGE)
		ids.push(...results.map(({ work }: SearchResult) => work.id))
		cursor = next
	} while (cursor)
	expect(new Set(ids).size).toBe(HEISTS)
})

test.each(['xqzvw plorgh', 'asdf qwerty zxcvb harbour', '?!?!', '🙂🙂'])(
	'finds nothing for %s',
	async text => {
		expect(await person.post('/v1/search', { text })).toEqual({ results: [], next: null })
	}
)

test.each([{ text: ' a ' }, { text: 'a'.repeat(301) }, { text: 'heist', cursor: 'LTE' }])(
	'refuses a request that is not valid (%#)',
	async body => {
		expect((await person.send('POST', '/v1/search', body)).status).toBe(400)
	}
)

test('answers any text, with highlights that lie in order inside the snippet', async () => {
	const words = fc.oneof(
		fc.string({ unit: 'grapheme', maxLength: 8 }),
		fc.constantFrom('lighthouse', 'désiré', 'a film', "'90s", '(', '\\', 'constructor', '½', '℃')
	)
	await fc.assert(
		fc.asyncProperty(fc.array(words, { maxLength: 6 }), async parts => {
			for (const { snippet, highlights } of await search(`seal ${parts.join(' ')}`)) {
				const edges = [0, ...highlights.flatMap(({ start, end }) => [start, end]), snippet.length]
				expect(edges).toEqual(edges.toSorted((a, b) => a - b))
			}
		}),
		{ seed: 6, numRuns: 60 }
	)
})

test('follows a change of the catalogue with no restart', async () => {
	expect(await titles('zeppelin')).toEqual([])
	await server.importWorks([inventWork('film', 'Aloft', { keywords: ['zeppelin'] })])
	expect(await titles('zeppelin')).toEqual(['Aloft'])
})

test('says in its health that it has no model, and logs no typed text', async () => {
	await search('my unmentionable lighthouse')
	await person.send('POST', '/v1/search', { text: 'unmentionable '.repeat(30) })
	expect(server.logged.join()).not.toContain('unmentionable')
	expect((await server.stranger.get('/health')).search).toBe('lexical')
})

test('limits each person’s searches by the minute', async () => {
	const limited = await startTestServer({
		works: [inventWork('film', 'Orchard')],
		environment: { TERCET_SEARCHES_PER_MINUTE: '1' }
	})
	onTestFinished(() => limited.close())
	const [first, second] = [await limited.signIn(), await limited.signIn()]
	const ask = (who: typeof first) => who.send('POST', '/v1/search', { text: 'orchard' })

	expect((await ask(first)).status).toBe(200)
	expect(await ask(first)).toMatchObject({ status: 429, body: { code: 'too-many-searches' } })
	expect((await ask(second)).status).toBe(200)
	limited.clock.advance(60_000)
	expect((await ask(first)).status).toBe(200)
})
