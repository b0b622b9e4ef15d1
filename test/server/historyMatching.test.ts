import { matchEntries } from '@tercet/server/transfer/match/matchEntries.ts'
import { afterAll, expect, test } from 'vitest'
import { csv, listedFilm, openTestCatalogue, jsonLines } from '../support/catalogue.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork, offer } from '../support/works.ts'

const work = (medium, title: string, year: number, more = {}) =>
	inventWork(medium, title, { year, externalId: `test:${medium}-${year}`, ...more })

const server = await startTestServer({
	works: [
		work('film', 'Tide', 1984, { externalId: 'imdb:tt0000001', creators: ['Ann Lee'] }),
		work('film', 'Tide', 2021),
		work('series', 'Tide', 2014, { externalId: 'imdb:tt0000002' }),
		work('film', 'The Pier', 1996),
		work('film', 'Gull: Part 1', 2010),
		work('series', 'Reactor', 2019, { seasons: 1 }),
		work('film', 'Godzilla', 1954),
		work('series', 'Monster', 2004, { seasons: 1 }),
		work('series', 'Star Barge', 1966, { availability: [offer('netflix')] }),
		work('series', 'Tide: The Last Ferry', 2005),
		work('series', 'The Dock', 2001, { countries: ['GB'] }),
		work('series', 'The Dock', 2006),
		work('book', 'Salt', 1990, { creators: ['Zoë Marsh'], externalId: 'isbn:0306406152' }),
		work('book', 'Fern', 2008, {
			creators: ['Zoë Marsh'],
			franchise: { name: 'Fern', position: 1 }
		}),
		work('book', 'Wildfire', 2009, {
			creators: ['Zoë Marsh'],
			franchise: { name: 'Fern', position: 2 }
		}),
		work('book', 'Frost', 1866, { creators: ['Fyodor Ozerovsky', 'Liu Wen', 'Ann Le Brun'] }),
		work('book', 'Reed: A Memoir', 1991, { creators: ['Zoë Marsh'] })
	]
})
afterAll(() => server.close())

const logged = (title: string, year?: number) => ({ title, year, naming: 'letterboxd' })
const played = (title: string) => ({ title, naming: 'netflix-play' })
const book = (title: string, more = {}) => ({
	medium: 'book',
	title,
	creators: ['Z. Marsh'],
	...more
})

const yearsFound = async (db, ...clues) => {
	const found = []
	for await (const [, { work, choices }] of matchEntries(
		db,
		clues.map(clue => ({ clue }))
	)) {
		found.push(work?.year ?? choices.map(({ year }) => year).sort())
	}
	return found
}

test.each([
	[logged('TIDE', 2021), 2021],
	[logged('Tide', 1985), 1984],
	[logged('Tide', 2000), []],
	[logged('Reactor', 2019), 2019],
	[logged('Reactor', 2018), [2019]],
	[logged('Monster', 2003), [2004]],
	[logged('Monster', 2004), [2004]],
	[logged('Godzilla', 1954), 1954],
	[played('Godzilla'), [1954]],
	[played('Godzilla (1954)'), 1954],
	[logged('Tide', 2014), [2014]],
	[logged('The Pier'), [1996]],
	[logged('Pier', 1996), [1996]],
	[{ title: 'Marée', externalIds: ['imdb:tt0000002'] }, 2014],
	[{ title: 'Tide', year: 1984, medium: 'film', externalIds: ['imdb:tt0000009'] }, [1984]],
	[{ title: 'Tide', year: 2021, medium: 'film', externalIds: ['imdb:tt0000009'] }, 2021],
	[{ title: 'Tide', year: 2021, externalIds: ['imdb:tt0000009'] }, [2021]],
	[{ title: 'Tide', year: 1984, medium: 'film', creators: ['Bo Other'] }, [1984]],
	[played('The Pier'), 1996],
	[played('Tide'), [1984, 2021]],
	[played('Gull: Part 1'), 2010],
	[played('Tide: The Last Ferry: Book 1: Fog'), 2005],
	[played('Tide : Saison 1 : Brume (Épisode 2)'), 2014],
	[played('Reactor: 1. Sezon: Sis'), 2019],
	[played('Star Barge: Adrift'), 1966],
	[played('Star Barge: Discovery: Season 1: Adrift'), []],
	[played('Star Barge: The One Adrift: Part 2'), 1966],
	[played('Star Barge: Origins: Adrift'), [1966]],
	[played('Star Barge: UK: Episode 1'), [1966]],
	[played('Star Barge: Star Barge 2: Adrift'), 1966],
	[played('Star Barge: Chapter One: Adrift'), 1966],
	[played('Star Barge: 1. évad: Adrift'), 1966],
	[played('Tide: Minissérie: Bruma'), 2014],
	[played('Tide: Pilot'), 2014],
	[played('Tide: Épisode 3'), 2014],
	[played('Star Barge: The Movie'), [1966]],
	[played('Tide: Far from Home'), [2014]],
	[played('The Dock (U.K.): Series 1: Pilot'), 2001],
	[played('The Dock (U.S.): Season 1: Pilot'), 2006],
	[played('The Dock (Australia): Season 1: Pilot'), [2001, 2006]],
	[played('The Dock: Season 1: Pilot'), [2001, 2006]],
	[book('Sel', { externalIds: ['isbn:9780306406157'] }), 1990],
	[book('Pepper', { externalIds: ['isbn:9780306406157'], creators: ['Bo Other'] }), []],
	[book('Salt: A Novel (Coast, #1)'), 1990],
	[book('Reed'), 1991],
	[book('Salt', { creators: ['Bo Other'] }), []],
	[book('Salt Cellars of Europe'), []],
	[book('Salt: The Graphic Novel'), [1990]],
	[book('Salt: Homecoming', { year: 2003 }), [1990]],
	[book('Salt: Homecoming'), [1990]],
	[book('Salt: How One Rock Made the World'), 1990],
	[book('Salt: The Play', { year: 1990 }), [1990]],
	[book('Fern: Wildfire', { year: 2009 }), 2009],
	[book('Fern: The Battle of the Marsh'), [2008]],
	[book('Fern: The Illustrated Anniversary Edition'), 2008],
	[book('Fern: The Year It All Began (Fern, #1)'), 2008],
	[book('Fern (Fern, #3)'), []],
	[book('Wildfire (Fern, #6)'), 2009],
	[book('Frost', { creators: ['Wen Liu'] }), 1866],
	[book('Frost', { creators: ['Ann LeBrun'] }), 1866],
	[book('Frost', { creators: ['Fiódor Ozerovski'] }), [1866]],
	[book('Reed: The Later Years'), [1991]]
])('%j gives the work of %j, where a list is a question', async (clue, expected) => {
	expect(await yearsFound(server.db, clue)).toEqual([expected])
})

test('a year that is one out is no match for a work with a row of its own', async () => {
	const found = await yearsFound(server.db, logged('The Pier', 1995), logged('The Pier', 1996))
	expect(found).toEqual([[1996], 1996])
})

test('a named season is sure beside a plain episode of its series', async () => {
	const clues = ['Star Barge: Origins: Adrift', 'Star Barge: Season 1: Pilot'].map(played)
	expect(await yearsFound(server.db, ...clues)).toEqual([1966, 1966])
})

test('many episodes of a possible spin-off do not make its parent series sure', async () => {
	const clues = [1, 2, 3, 4].map(number => played(`Star Barge: Origins: Episode ${number}`))
	expect(await yearsFound(server.db, ...clues)).toEqual(Array(4).fill([1966]))
})

test('once Netflix’s listing is held, a little-known work that is not in it is a question', async () => {
	const catalogue = await openTestCatalogue()
	await catalogue.import({
		'works.jsonl': jsonLines([
			work('film', 'Ivy', 1947),
			work('film', 'Oak', 1950, { ratingCount: 500_000 }),
			work('film', 'Ivy on the North Wall', 1952)
		])
	})
	const clues = ['Ivy', 'Oak', 'Ivy on the North Wall', 'Harbour 1'].map(played)
	expect(await yearsFound(catalogue.db, ...clues)).toEqual([1947, 1950, 1952, []])

	const listing = { service: 'netflix', country: 'US', asOf: '2027-01-01' }
	await catalogue.importListed(listing, csv([listedFilm(1, { imdb_votes: 12 })]))
	expect(await yearsFound(catalogue.db, ...clues)).toEqual([[1947], 1950, 1952, 2001])
})
