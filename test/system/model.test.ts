import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { expectMementoWithBadge } from '../support/halfRememberedFilm.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork } from '../support/works.ts'

const server = await startTestServer({
	environment: { TERCET_MODEL: 'builtin', TERCET_SEARCHES_PER_MINUTE: '10000' }
})
afterAll(() => server.close())
const user = await server.signIn({ country: 'US' })

const getSearchMode = async () => (await user.get('/health')).search
const requestMood = (text: string) => user.post('/v1/mood', { text, medium: 'film' })
const searchWorks = async (text: string) => (await user.post('/v1/search', { text })).results
const searchTopTitles = async (text: string) =>
	(await searchWorks(text)).slice(0, 5).map(({ work }) => work.title)

const runIndexJobs = async () => {
	for (const job of server.features.language.jobs) await job.run(new AbortController().signal)
}

/** The text index alone does not find the expected title for these queries. */
const PARAPHRASES = [
	['rodent with culinary ambitions', 'Ratatouille'],
	['prehistoric reptiles escape their enclosures', 'Jurassic Park']
]

describe('before the model is trained', () => {
	test('health reports indexing', async () => {
		expect(await getSearchMode()).toBe('indexing')
	})

	test('search answers from the text index', () => expectMementoWithBadge(user))

	test.each(PARAPHRASES)('"%s" does not find %s', async (query, title) => {
		expect(await searchTopTitles(query)).not.toContain(title)
	})
})

describe('after training on the starter catalogue', () => {
	beforeAll(runIndexJobs)

	test('health reports hybrid', async () => {
		expect(await getSearchMode()).toBe('hybrid')
	})

	test('acceptance check 8 passes', () => expectMementoWithBadge(user))

	test.each(PARAPHRASES)('"%s" finds %s', async (query, expectedTitle) => {
		expect(await searchTopTitles(query)).toContain(expectedTitle)
	})

	test('snippets highlight a synonym of the query', async () => {
		const highlightedWords = (await searchWorks('physician')).flatMap(({ snippet, highlights }) =>
			highlights.map(({ start, end }) => snippet.slice(start, end))
		)
		expect(highlightedWords).toContain('doctor')
	})

	test.each([
		'xqzvw plorgh zzkt',
		'lorem ipsum dolor sit amet',
		'quarterly VAT return spreadsheet'
	])('"%s" finds nothing', async query => {
		expect(await searchWorks(query)).toEqual([])
	})

	test.each([
		['my dog died this morning', 'warm'],
		['I’m sad today', 'warm'],
		['I want to end up blubbering and tearful', 'sad'],
		['a derelict asylum after midnight', 'eerie']
	])('the mood "%s" maps to the tone %s', async (text, expectedTone) => {
		expect((await requestMood(text)).understood.tones).toContain(expectedTone)
	})

	test.each([
		'xqzvw plorgh zzkt',
		'quarterly VAT return spreadsheet',
		'stapler carrot tyre algebra'
	])('the mood "%s" has no results', async text => {
		expect((await requestMood(text)).results).toEqual([])
	})

	test('the log reports the progress of training', () => {
		expect(server.logged.join()).toMatch(/"step":"training","percent":\d+/)
	})

	test('the log contains no query text', () => {
		expect(server.logged.join()).not.toMatch(/plorgh|tattoos|blubbering/)
	})
})

describe('between a catalogue change and embedding', () => {
	const summary = 'A beekeeper nurses her hives through a hard winter and sells the honey.'
	// A high rating count sorts the work first, which shifts the row of every other work.
	const newWork = inventWork('film', 'Smoke and Wax', { summary, ratingCount: 10_000_000 })
	beforeAll(() => server.importWorks([newWork]))

	test('health reports indexing', async () => {
		expect(await getSearchMode()).toBe('indexing')
	})

	test('search finds the new work', async () => {
		expect(await searchTopTitles('hives in winter')).toContain(newWork.title)
	})

	test.each(PARAPHRASES)('"%s" still finds %s', async (query, expectedTitle) => {
		expect(await searchTopTitles(query)).toContain(expectedTitle)
	})
})

describe('after embedding a catalogue change', () => {
	beforeAll(runIndexJobs)

	test('health reports hybrid', async () => {
		expect(await getSearchMode()).toBe('hybrid')
	})

	test('only the new work was embedded', async () => {
		const { semantic } = await server.features.language.getLibrary()
		expect(semantic.changedTextCount).toBe(1)
	})
})
