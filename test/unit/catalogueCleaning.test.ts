import * as cell from '@tercet/server/catalogue/import/cells.ts'
import { readArticle } from '@tercet/server/catalogue/import/clean/article.ts'
import { readBookTitle } from '@tercet/server/catalogue/import/clean/books.ts'
import { readShelves } from '@tercet/server/catalogue/import/clean/shelves.ts'
import { findFranchises, toFilmPart } from '@tercet/server/catalogue/merge/derive/sequels.ts'
import { mergeFacts } from '@tercet/server/catalogue/merge/facts.ts'
import { normaliseIsbn, normalisePerson, normaliseTitle } from '@tercet/server/catalogue/names.ts'
import { describe, expect, test } from 'vitest'

describe('names', () => {
	test.each([
		[normaliseTitle, 'The Café & the Sea!', 'cafe and the sea'],
		[normalisePerson, 'J.R.R. Tolkien', 'John Ronald  Reuel Tolkien'],
		[normalisePerson, 'Kurt Vonnegut Jr.', 'Kurt Vonnegut'],
		[normaliseIsbn, '439,023,483.0', '0439023483'],
		[normaliseIsbn, '439023483', '978-0-439-02348-1'],
		[normaliseIsbn, '="043965548X"', '9780439655484']
	])('%#: two spellings become one', (normalise, one, other) => {
		expect(normalise(one)).toBeTruthy()
		expect(normalise(one)).toBe(normalise(other))
	})

	test('what differs stays different', () => {
		expect(normaliseTitle('ガキ')).not.toBe(normaliseTitle('カキ'))
		expect(normaliseTitle('$')).not.toBe(normaliseTitle('?'))
		expect(['0439023484', '9.78043902348e+12'].map(normaliseIsbn)).toEqual([null, null])
	})
})

test.each([
	['count', '579,728', 579_728],
	['count', '6.0', 6],
	['count', '5.1675E+05', 516_750],
	['count', '142 min', 142],
	['year', '(2011–2019)', 2011],
	['year', '20/01/2008', 2008],
	['year', '-720.0', -720],
	['year', '２００８', 2008],
	['yearOfDate', '40157', 2009],
	['imdbId', '114709', 'imdb:tt0114709'],
	['list', `['caf\\xe9', "it's"]`, ['café', "it's"]],
	['countries', "['US', 'Lebanon', 'XX']", ['US']],
	['summary', '<b>Tom</b> &amp;amp;<br/>Jerry &lt;i&gt;', 'Tom &amp; Jerry <i>'],
	['summary', '<i>Alternate cover edition here</i><br />A tale.', 'A tale.'],
	['summary', 'No Marketing Blurb', ''],
	[
		'summary',
		'Men whosefates meet inthe fog.They sail.',
		'Men whose fates meet in the fog. They sail.'
	],
	[
		'summary',
		'Theirs is a thatched inn, as theirs was.',
		'Theirs is a thatched inn, as theirs was.'
	]
])('a %s cell reads %s', (kind, text, value) => {
	expect(cell[kind].parse(text)).toEqual(value)
})

describe('an encyclopaedia opening', () => {
	const credits = 'Low Tide is a 1984 American heist film directed by Ada L. Marsh and Bo Finch.'

	test('gives its plot, directors and kind', () => {
		const plot = 'It follows Dr. Vane, who robs a ferry. His crew turns on him.'
		expect(readArticle(`${credits} ${plot} It was released in May.`, 1984)).toEqual({
			summary: plot,
			otherSummaries: [`${credits} It was released in May.`],
			creators: ['Ada L. Marsh', 'Bo Finch'],
			labels: ['heist']
		})
	})

	test('gives no summary without a plot, and nothing if it is about something else', () => {
		expect(readArticle(credits, 1984).summary).toBe('')
		expect(readArticle(credits, 1950)).toEqual({})
		expect(readArticle('Low tide is the time at which the sea is lowest.', 1984)).toEqual({})
	})
})

describe('books', () => {
	test.each([
		['Tides Boxed Set', false],
		['The Tides (Tides, #1-3)', false],
		["CliffsNotes on Marsh's Tides", false],
		['The Cambridge Companion to Marsh', false],
		['Tides (Harbour Readers, Level 5)', false],
		['The Harbour Study Bible', false],
		["The Hitchhiker's Guide to the Galaxy", true],
		['Notes from Underground', true]
	])('%s is recommendable: %s', (title, recommendable) => {
		expect(readBookTitle(title).recommendable).toBe(recommendable)
	})

	test('stray shelves give no genre, and a true story is not a mystery novel', () => {
		const readers = {
			'non-fiction': 900,
			'true-crime': 700,
			mystery: 400,
			fiction: 90,
			poetry: 9,
			cats: 2
		}
		expect(readShelves(new Map(Object.entries(readers)))).toEqual({
			genres: ['nonfiction', 'crime'],
			keywords: ['true crime']
		})
	})
})

describe('derived labels', () => {
	const derive = (genres: string[], fields: object) =>
		mergeFacts([{ origin: 'tmdb', medium: 'film', externalIds: [], title: 'A', genres, ...fields }])

	test('a cue counts only under its genres', () => {
		const summary = 'An alien is hidden by a farmer.'
		expect(derive(['science-fiction'], { summary }).subcategories).toEqual(['aliens'])
		expect(derive(['drama'], { summary }).subcategories).toEqual([])
	})

	test('one source does not make a documentary of a drama', () => {
		const says = (origin: string, ...genres: string[]) => ({
			origin,
			medium: 'film',
			externalIds: [],
			title: 'A',
			genres
		})
		expect(
			mergeFacts([says('justwatch', 'war', 'documentary'), says('imdb', 'war')]).genres
		).toEqual(['war'])
		expect(mergeFacts([says('justwatch', 'war', 'documentary')]).genres).toEqual([
			'documentary',
			'war'
		])
	})

	test('a shop’s guess does not make a comedy of a book that no reader shelves as one', () => {
		const book = { medium: 'book', externalIds: [], title: 'A' }
		const { genres } = mergeFacts([
			{ ...book, origin: 'goodreads', genres: ['classics'] },
			{ ...book, origin: 'google-books', genres: ['comedy'] }
		])
		expect(genres).toEqual(['classics'])
	})

	test.each([
		['The true story of a ferry pilot.', ['true-story']],
		['A ferry pilot looks for his true story.', []]
	])('"%s" gives %j', (summary, expected) => {
		expect(derive(['drama'], { summary }).subcategories).toEqual(expected)
	})

	test('a biography is no memoir for being on that shelf too', () => {
		const book = { medium: 'book', keywords: ['italy', 'memoir'] }
		expect(derive(['nonfiction', 'biography'], book).subcategories).toEqual([])
	})

	test.each([
		['A chief whip plots against his leader.', ['drama']],
		['Five soldiers hold a bridge.', ['war', 'drama']]
	])('a series filed under war and politics, "%s", has the genres %j', (summary, expected) => {
		const series = { origin: 'justwatch', medium: 'series', summary }
		expect(derive(['war', 'drama'], series).genres).toEqual(expected)
	})

	test('noir is classic or new by its year', () => {
		const noirOf = (year: number) =>
			derive(['crime'], { year, keywords: ['film noir'] }).subcategories
		expect([noirOf(1947), noirOf(1997)]).toEqual([['noir'], ['neo-noir']])
	})

	test('Christmas alone does not make a film cosy', () => {
		const tonesOf = (...genres: string[]) => derive(genres, { keywords: ['christmas'] }).tones
		expect([tonesOf('family'), tonesOf('drama'), tonesOf('horror')]).toEqual([
			['cosy'],
			[],
			['scary']
		])
	})

	test('a book is judged by the shelves that readers use most', () => {
		const shelved = (...keywords: string[]) =>
			derive(['nonfiction'], { medium: 'book', keywords }).subcategories
		expect(shelved('travel', 'italy', 'europe', 'essays')).toEqual(['travel'])
		expect(shelved('italy', 'europe', 'essays', 'travel')).toEqual([])
	})
})

test('a series takes its cast from IMDb before JustWatch', () => {
	const series = { medium: 'series', externalIds: [], title: 'A' }
	const { cast } = mergeFacts([
		{ ...series, origin: 'justwatch', cast: ['Bo Finch'] },
		{ ...series, origin: 'imdb', cast: ['Una Voss'] }
	])
	expect(cast).toEqual(['Una Voss'])
})

test('a film is a sequel only where the part before it is there', () => {
	const film = (title: string, year: number, creator: string, summary = '') =>
		toFilmPart({
			id: title,
			title,
			year,
			creators: [creator],
			cast: [],
			genres: ['drama'],
			franchise: null,
			summary,
			otherSummaries: []
		})
	const found = findFranchises([
		film('High Water', 1992, 'Cy Dunn', 'It is the sequel to the 1987 film Low Tide II.'),
		film('Low Tide II', 1987, 'Ada Marsh'),
		film('Low Tide', 1984, 'Ada Marsh'),
		film('Last Wave', 1999, 'Cy Dunn', 'The sequel to Low Tide (1984) and High Water (1992).'),
		film('Henry', 1950, 'Bo Finch'),
		film('Henry V', 1989, 'Di Reed'),
		film('Dock 9', 2009, 'Di Reed')
	])
	expect(Object.fromEntries(found)).toEqual({
		'Low Tide': { name: 'Low Tide', position: 1 },
		'Low Tide II': { name: 'Low Tide', position: 2 },
		'High Water': { name: 'Low Tide', position: 3 },
		'Last Wave': { name: 'Low Tide', position: 4 }
	})
})
