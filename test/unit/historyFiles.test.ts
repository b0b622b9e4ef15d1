import { windows1252fromString } from '@exodus/bytes/single-byte.js'
import { readHistory } from '@tercet/server/transfer/read/readHistory.ts'
import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import { HEADERS, lines, zipOf } from '../support/histories.ts'

const CONTEXT = { now: Date.parse('2027-01-07T12:00Z'), timeZone: 'UTC', country: 'GB' }

const read = async (files: Record<string, string | Uint8Array>, context = {}) => {
	const uploads = Object.entries(files).map(([path, text]) => ({ path, bytes: Buffer.from(text) }))
	const history = await readHistory(uploads, { ...CONTEXT, ...context })
	const inWords = ({ kind, at }) =>
		`${kind} ${at === null ? 'undated' : new Date(at).toISOString().slice(0, 10)}`
	return {
		...history,
		said: Object.fromEntries(
			history.entries.map(({ clue, marks }) => [clue.title, marks.map(inWords).sort().join(', ')])
		),
		skips: Object.fromEntries(history.skipped.map(({ reason, count }) => [reason, count]))
	}
}

const RATINGS = `${HEADERS.letterboxd},Rating`

const FILES = {
	letterboxd: lines(RATINGS, '2025-01-31,"Café, Noir",2001,,4.5', '2025-02-01,Tide,2002,,3.5'),
	goodreads: lines(
		HEADERS.goodreads,
		'1,Salt (Coast #1),Zoë  Marsh,,"=""0306406152""","=""""",5.0,-700,,2025/01/02,read',
		'2,Reed,Ann Lee,,,,0,,2025/03/04,2025/01/02,read',
		'3,Fern,Ann Lee,,,,2,,,2025/01/02,did-not-finish',
		'4,Moss,Ann Lee,,,,0,,,2025/01/02,currently-reading',
		'5,Sedge,Ann Lee,,,,0,,,2025/01/02,to-read',
		'6,Rush,Ann Lee,,,,5,,,2025/01/02,lent-to-sam'
	),
	storygraph: lines(
		HEADERS.storygraph,
		'Salt,"Zoë Marsh, Ann Lee",B00ABCDEFG,read,2022/01/02,2024,3.75',
		'Reed,Ann Lee,,read,2022/01/02,2024/06,2.0',
		'Fern,Ann Lee,,paused,2022/01/02,,4.25',
		'Moss,Ann Lee,,,2022/01/02,,'
	),
	imdb: lines(
		HEADERS.imdb,
		'tt0000001,7,2025-01-31,Café,Película,1.0,2001',
		'tt0000002,4,2025-01-31,Tide,tvMiniSeries,9.9,2002',
		'tt0000003,9,2025-01-31,Tide: Pilot,Épisode télévisé,9.9,2002',
		'tt0000004,9,2025-01-31,Quest,Video Game,9.9,2002',
		'tt0000005,eleven,2025-01-31,Odd,Movie,9.9,2002'
	),
	netflix: lines(
		HEADERS.netflix,
		'"Café de l’Œil","27/07/2020"',
		'" ","03/04/2020"',
		'"Tide","03/04/2020"'
	)
}

test('Letterboxd: the path gives the meaning, and what was deleted stays deleted', async () => {
	const diary = (...rows: string[]) => lines(`${RATINGS},Rewatch,Tags,Watched Date`, ...rows)
	const zip = zipOf({
		'me/watched.csv': lines(HEADERS.letterboxd, '2025-03-01,Tide,2002,a', '2025-03-01,Gull,2003,b'),
		'me/watchlist.csv': lines(HEADERS.letterboxd, '2025-04-01,Tide,2002,a'),
		'me/ratings.csv': lines(RATINGS, '2025-03-02,Gull,2003,b,0.5'),
		'me/diary.csv': diary('2025-03-01,Tide,2002,x,5,,,2019-05-06'),
		'me/likes/films.csv': lines(HEADERS.letterboxd, '2025-06-01,Gull,2003,b', '2025-06-01,Buoy,,c'),
		'me/deleted/diary.csv': diary('2025-03-01,Gone,2002,x,5,,,2019-05-06'),
		'me/lists/watched.csv': lines('Position,Name,Year,URL,Description', '1,Listed,2001,,'),
		'me/likes/reviews.csv': 'Date,Content',
		'me/profile.csv': 'Email Address\nsomeone@tercet.example',
		'__MACOSX/me/._watched.csv': '\0\u0005'
	})
	expect((await read({ 'export.zip': zip })).said).toEqual({
		Tide: 'watched 2019-05-06, watchlist 2025-04-01',
		Gull: 'dislike 2025-03-02, watched 2025-03-01',
		Buoy: 'like 2025-06-01'
	})
})

test('Letterboxd: a list’s real header is found among its records', async () => {
	const list = lines(
		'Letterboxd list export v7',
		'Date,Name,Tags,URL,Description',
		'2025-01-01,Mine,,,"Two lines:\nPosition,Name,Year,URL,Description"',
		'',
		'Position,Name,Year,URL,Description',
		'1,Tide,2002,,'
	)
	expect((await read({ 'mine.csv': list })).said).toEqual({ Tide: 'watchlist undated' })
})

test('Goodreads and StoryGraph: the status and the stars give the kinds', async () => {
	const goodreads = await read({ a: FILES.goodreads })
	expect(goodreads.said).toEqual({
		'Salt (Coast #1)': 'like 2025-01-02, read 2025-01-02',
		Reed: 'read 2025-03-04',
		Fern: 'dislike 2025-01-02',
		Sedge: 'watchlist 2025-01-02'
	})
	expect(goodreads.skips).toEqual({ unfinished: 1, 'unknown-status': 1 })
	expect(goodreads.entries[0].clue).toMatchObject({
		externalIds: ['isbn:9780306406157'],
		creators: ['Zoë Marsh'],
		year: -700
	})
	expect((await read({ a: FILES.storygraph })).said).toEqual({
		Salt: 'read 2024-01-01',
		Reed: 'dislike 2024-06-01, read 2024-06-01',
		Fern: 'like 2022-01-02'
	})
})

test('IMDb: ratings, lists and the earliest files, in any language', async () => {
	const { said, skips } = await read({
		ratings: FILES.imdb,
		list: lines(
			'Position,Const,Created,Title,Title Type,Year,Your Rating,Date Rated',
			'1,tt10000006,2024-01-01,Gull,Elokuva,2003,6,2024-02-02'
		),
		earliest: lines(
			'"position","const","created","Title","Title type","You rated","Year"',
			'"1","tt0000007","Sun Mar  1 00:00:00 2015","Buoy","Feature Film","8","2004"',
			'"2","tt0000008","Sun Mar  1 00:00:00 2015","Pier","Mini-Series","","2004"'
		)
	})
	expect(said).toEqual({
		Café: 'like 2025-01-31, watched 2025-01-31',
		Tide: 'dislike 2025-01-31, watched 2025-01-31',
		Gull: 'watched 2024-02-02, watchlist 2024-01-01',
		Buoy: 'like 2015-03-01, watched 2015-03-01',
		Pier: 'watchlist 2015-03-01'
	})
	expect(skips).toEqual({ episode: 1, 'unsupported-type': 1, unreadable: 1 })
})

test('Netflix: an account’s ZIP gives one profile’s plays, thumbs and list', async () => {
	const files = {
		'netflix-report.zip': zipOf({
			'CONTENT_INTERACTION/ViewingActivity.csv': lines(
				HEADERS.netflixActivity,
				'Ada,2025-02-15 02:30:00,00:05:00,Autoplayed: user action: None; ,Tide,',
				'Ada,2025-02-14 02:30:00,00:04:59,,Brief,',
				'Ada,2025-02-13 02:30:00,00:09:00,,Recap,RECAP',
				'Ben,2025-02-12 02:30:00,01:00:00,,Secret,'
			),
			'CONTENT_INTERACTION/Ratings.csv': lines(
				'Profile Name,Title Name,Rating Type,Star Value,Thumbs Value,Event Utc Ts',
				'Ada,Gull,thumb,,1,2025-01-01 10:00:00',
				'Ada,Buoy,star,5,,2015-01-01 10:00:00',
				'Ada,Withdrawn,thumb,,0,2025-01-01 10:00:00'
			),
			'CONTENT_INTERACTION/MyList.csv': lines(
				'Profile Name,Title Name,Country,Utc Title Add Date',
				'Ada,Pier,GB,2025-01-03'
			),
			'MESSAGES/Sent.csv': lines('Title,Date', 'Your bill,1/31/25')
		})
	}
	expect(await read(files)).toMatchObject({ profiles: ['Ada', 'Ben'], profile: null, entries: [] })
	await expect(read(files, { profile: 'Cy' })).rejects.toThrow('It has Ada, Ben.')

	const history = await read(files, { profile: 'ada', timeZone: 'America/New_York' })
	expect(history.said).toEqual({
		Tide: 'watched 2025-02-15',
		Gull: 'dislike 2025-01-01, watched 2025-01-01',
		Buoy: 'like 2015-01-01, watched 2015-01-01',
		Pier: 'watchlist 2025-01-03'
	})
	expect(history.entries[0].marks[0].at).toBe(Date.parse('2025-02-15T02:30Z'))
	expect(JSON.stringify(history)).not.toContain('Secret')
})

test.each([
	[['8/6/26', '7/27/26'], '2026-08-06', null],
	[['08/06/2026', '27/05/2026'], '2026-06-08', null],
	[['08-06-23', '28-05-23'], '2023-06-08', null],
	[['12.01.2024', '24.01.23'], '2024-01-12', null],
	[['3/1/25', '2/7/25'], '2025-03-01', null],
	[['3/4/25'], '2025-04-03', 'day-first'],
	[['31-Jan-25'], '2025-01-31', null],
	[['January 31, 2025'], '2025-01-31', null],
	[['Friday, 31 January 2025'], '2025-01-31', null],
	[['31. Januar 2025'], '2025-01-31', null],
	[['mar. 4 févr. 25'], '2025-02-04', null],
	[['31 de enero de 2025'], '2025-01-31', null],
	[['2025年1月31日'], '2025-01-31', null],
	[['31.01.2025, 21:30'], '2025-01-31', null],
	[['24. 12. 30.', '24. 11. 5.'], '2024-12-30', null],
	[['24/11/15', '24/10/29'], '2024-11-15', null],
	[['45688'], '2025-01-31', null],
	[['45688.8125'], '2025-01-31', null],
	[['2025-02-30'], 'undated', null],
	[['2099-01-01'], 'undated', null]
])('the dates %j begin with %s', async (dates, day, dateOrder) => {
	const file = lines(HEADERS.netflix, ...dates.map((date, row) => `Row ${row},"${date}"`))
	expect(await read({ file })).toMatchObject({ said: { 'Row 0': `watched ${day}` }, dateOrder })
})

test('an order of dates that the file leaves open can be chosen', async () => {
	const file = lines(HEADERS.netflix, 'Tide,3/4/25')
	expect((await read({ file }, { dateOrder: 'month-first' })).said.Tide).toBe('watched 2025-03-04')
})

describe.each(Object.entries(FILES))('a %s file reads the same', (_, clean) => {
	const [header, ...rows] = Papa.parse<string[]>(clean.trim()).data
	const width = header.map(() => '')
	test.each([
		['semicolons and CRLF', Papa.unparse([header, ...rows], { delimiter: ';' })],
		['tabs and CR', Papa.unparse([header, ...rows], { delimiter: '\t', newline: '\r' })],
		['decomposed accents', clean.normalize('NFD')],
		['a byte-order mark', `\uFEFF${clean}`],
		['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
		['Windows-1252', windows1252fromString(clean)],
		['capitals', Papa.unparse([header.map(name => name.toUpperCase()), ...rows])],
		['a title and empty rows', Papa.unparse([['My history'], [], header, width, ...rows, width])],
		['padding', Papa.unparse([header, ...rows].map(row => [...row, '', '']))],
		[
			'each line in one cell',
			Papa.unparse(
				clean.split('\n').map(line => [line]),
				{ delimiter: ';' }
			)
		],
		[
			'each line in one padded cell',
			Papa.unparse(
				clean.split('\n').map(line => [line, '']),
				{ delimiter: ';' }
			)
		],
		['a ZIP around it', zipOf({ 'folder/mine.csv': clean })]
	])('with %s', async (_, variant) => {
		expect((await read({ a: variant })).entries).toEqual((await read({ a: clean })).entries)
	})
})

const MANY = Object.fromEntries(Array.from({ length: 2001 }, (_, number) => [`${number}.csv`, '']))

test.each([
	['nothing', () => '', /empty\. Bring Letterboxd’s ZIP, /],
	['only a header', () => HEADERS.goodreads, /empty.*Export Library/],
	['half a row', () => FILES.goodreads.slice(0, -25), /cut off.*Export Library/],
	['half a ZIP', () => zipOf({ 'ratings.csv': FILES.letterboxd }).slice(0, 90), /cut off.*Bring/],
	['half an export', () => '{"format":"tercet-export","ver', /cut off.*Export your data/],
	['a newer export', () => '{"format":"tercet-export","version":2}', /newer Tercet/],
	['another app’s file', () => 'Title,Author,Date\nTide,Ann,2025-01-01', /match no layout/],
	['films with no path', () => lines(HEADERS.letterboxd, ',Tide,2002,'), /watched\.csv/],
	['a privacy download', () => zipOf({ 'review.json': '[]' }), /privacy download.*Export Library/],
	['a Numbers file', () => zipOf({ 'Index/Document.iwa': '' }), /Save it as CSV/],
	['too many entries', () => zipOf(MANY), /at most 2,000 files/],
	['too much to unpack', () => zipOf({ 'diary.csv': new Uint8Array(101 * 2 ** 20) }), /100 MB/],
	['too many rows', () => `Title,Date\n${'a,\n'.repeat(200_001)}`, /200,000 rows/]
])('%s is refused with the cause', async (_, make, message) => {
	await expect(read({ 'mine.csv': make() })).rejects.toThrow(message)
})

test('a damaged file is read or refused, and never crashes the reader', async () => {
	const damage = fc.asyncProperty(
		fc.constantFrom(...Object.values(FILES), zipOf({ 'ratings.csv': FILES.letterboxd })),
		fc.nat(400),
		fc.nat(20),
		fc.uint8Array({ maxLength: 6 }),
		async (file, at, lost, noise) => {
			const bytes = Buffer.from(file)
			const damaged = Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + lost)])
			await read({ damaged }).catch(error => expect([400, 413]).toContain(error.status))
		}
	)
	await fc.assert(damage, { seed: 9, numRuns: 500 })
})

const FILM_LIST = lines(HEADERS.letterboxd, '2025-01-31,Tide,2002,a')

test.each([
	['Watched (1).csv', 'watched'],
	['WatchedFilms2025.csv', 'watched'],
	['Watch list.csv', 'watchlist'],
	['watchlist-robin-2025-01-31.csv', 'watchlist'],
	['films (1).csv', 'like'],
	['liked_films.csv', 'like']
])('Letterboxd: the file name %s means %s', async (fileName, kind) => {
	expect((await read({ [fileName]: FILM_LIST })).said).toEqual({ Tide: `${kind} 2025-01-31` })
})

test.each([
	'dislikes.csv',
	'films to watch.csv',
	'films-seen.csv',
	'I would like to see.csv',
	'unwatched.csv',
	'not watched.csv'
])('Letterboxd: the file name %s is refused, and not guessed at', async fileName => {
	await expect(read({ [fileName]: FILM_LIST })).rejects.toThrow('Call it watched.csv')
})

test('a ZIP that holds the exports of several sources gives them all', async () => {
	const zip = zipOf({
		'letterboxd/ratings.csv': FILES.letterboxd,
		'ratings (1).csv': FILES.imdb,
		'goodreads_library_export.csv': FILES.goodreads,
		'NetflixViewingHistory.csv': FILES.netflix
	})
	expect((await read({ zip })).sources).toEqual(['letterboxd', 'imdb', 'goodreads', 'netflix'])
})

test.each(['', 'No data found\n'])(
	'a file that holds only %j does not fail its ZIP',
	async text => {
		const zip = zipOf({ 'watched.csv': FILM_LIST, 'reviews.csv': text })
		expect((await read({ zip })).said).toEqual({ Tide: 'watched 2025-01-31' })
	}
)

test.each([
	['couldnt-finish', 'dislike 2025-01-02'],
	['abandoned-books', 'dislike 2025-01-02'],
	['want-to-read', 'dislike 2025-01-02, watchlist 2025-01-02']
])('Goodreads: one star on the shelf %s gives %s', async (shelf, expected) => {
	const file = lines(HEADERS.goodreads, `1,Fern,Ann Lee,,,,1,,,2025/01/02,${shelf}`)
	expect((await read({ file })).said).toEqual({ Fern: expected })
})

test('midnight on a 12-hour clock is a bare day in the person’s time zone', async () => {
	const file = lines(HEADERS.netflix, 'Tide,1/31/2025 12:00:00 AM')
	const { entries } = await read({ file }, { timeZone: 'America/New_York' })
	expect(entries[0].marks[0].at).toBe(Date.parse('2025-01-31T12:00-05:00'))
})

test('right-to-left marks are dropped from titles and dates', async () => {
	const file = lines(HEADERS.netflix, '\u200EThe Pier\u200E,31\u200F/1\u200F/2025')
	expect((await read({ file })).said).toEqual({ 'The Pier': 'watched 2025-01-31' })
})

test('Tercet’s CSV is read whatever the case of its medium and kind', async () => {
	const file = lines('Title,Year,Medium,Creators,Kind,At,External ids', 'Tide,2002,Film,,Like,,')
	expect((await read({ file })).said).toEqual({ Tide: 'like undated' })
})
