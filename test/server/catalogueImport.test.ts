import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { exportCatalogue } from '@tercet/server/catalogue/exportCatalogue.ts'
import { importCatalogue } from '@tercet/server/catalogue/import/importCatalogue.ts'
import { ensureStarterCatalogue } from '@tercet/server/catalogue/import/starter.ts'
import { findByExternalIds, findByTitles } from '@tercet/server/catalogue/lookup.ts'
import { catalogueVersion, readAliases, readWorks } from '@tercet/server/catalogue/works.ts'
import { describe, expect, test } from 'vitest'
import { csv, jsonLines, listedFilm, openTestCatalogue, PLOT } from '../support/catalogue.ts'

const film = (number: number, fields: object = {}) => ({
	medium: 'film',
	externalId: `imdb:tt${9_000_000 + number}`,
	title: `Harbour ${number}`,
	year: 2001,
	genres: ['mystery'],
	summary: 'Short.',
	...fields
})

const manyFilms = (count: number) =>
	jsonLines(Array.from({ length: count }, (_, index) => film(index + 1)))

const tmdbFile = csv([
	{
		id: 77,
		title: 'The Light',
		overview: 'A woman is washed ashore with a map tattooed on her back.',
		release_date: '2001-05-01',
		genres: '[{"id": 1, "name": "Mystery"}]'
	}
])
const linksFile = csv([{ movieId: 1, imdbId: '9000001', tmdbId: 77 }])
const keywordsFile = csv([
	{
		id: 77,
		keywords: `[{'id': 1, 'name': "keeper's log"}, {'id': 2, 'name': 'woman director'}, {'id': 3, 'name': 'revenge'}]`
	}
])

describe('our own format', () => {
	test('is taken as written, however short the summary or alike the titles', async () => {
		const catalogue = await openTestCatalogue()
		const availability = [
			{ country: 'US', serviceId: 'corner-shop', type: 'rent', asOf: '2026-01-01' }
		]
		await catalogue.import({
			'works.jsonl': jsonLines([
				film(1, { title: 'Twin', availability }),
				film(2, { title: 'Twin' }),
				film(3, { summary: undefined }),
				film(4, { genres: [] })
			])
		})
		const twins = (await catalogue.works()).filter(({ title }) => title === 'Twin')
		expect(twins).toMatchObject([
			{ summary: 'Short.', recommendable: true },
			{ recommendable: true }
		])
		expect(twins.flatMap(({ offers }) => offers)).toEqual(availability)
		expect((await catalogue.work('Harbour 3')).recommendable).toBe(false)
		expect((await catalogue.work('Harbour 4')).recommendable).toBe(false)
	})

	test('reads values as people type them, but no date that could be two days', async () => {
		const catalogue = await openTestCatalogue()
		const on = (asOf: string) => [{ country: 'gb', serviceId: 'Netflix', asOf }]
		const typed = {
			medium: 'Film ',
			year: '1984',
			genres: ['Science Fiction'],
			availability: on('5 Mar 2026')
		}
		const { files } = await catalogue.import({
			'works.jsonl': jsonLines([film(1, typed), film(2, { availability: on('05/03/2026') })])
		})
		expect(await catalogue.works()).toMatchObject([
			{
				year: 1984,
				genres: ['science-fiction'],
				offers: [{ country: 'GB', serviceId: 'netflix', asOf: '2026-03-05' }]
			}
		])
		expect([...files[0].skipped.keys()]).toEqual([expect.stringContaining('YYYY-MM-DD')])
	})

	test('skips and names a bad row, and leaves out what it cannot use', async () => {
		const catalogue = await openTestCatalogue()
		const odd = film(3, { genres: ['mystery', 'polka'], posterUrl: 'http://example.com/a.jpg' })
		const {
			files: [report]
		} = await catalogue.import({
			'works.jsonl': `${jsonLines([film(1), film(2, { medium: 'opera' })])}{"medium":\n\n${jsonLines([odd, film(4, { title: 'Nul\0' })])}`
		})
		expect(report).toMatchObject({ added: 2, error: null })
		expect([...report.skipped].map(([reason, { rows }]) => [reason.split(':')[0], rows])).toEqual([
			['medium', [2]],
			['It is not valid JSON.', [3]],
			['title', [6]]
		])
		expect([...report.warnings.keys()].join()).toMatch(/HTTPS.*polka/)
		expect(await catalogue.work('Harbour 3')).toMatchObject({
			genres: ['mystery'],
			posterUrl: null
		})
	})

	test('comes back whole from an export, ids and aliases included', async () => {
		const [first, second] = [await openTestCatalogue(), await openTestCatalogue()]
		await first.importListed(
			{ service: 'hulu', country: 'US', asOf: '2026-01-01' },
			csv([listedFilm(1), listedFilm(2, { description: 'A film.' })])
		)
		await first.import({
			'tmdb.csv': tmdbFile,
			'own.jsonl': jsonLines([film(3, { retired: true, franchise: { name: 'Harbour' } })])
		})
		await first.import({ 'links.csv': linksFile, 'keywords.csv': keywordsFile })
		const path = join(first.folder, 'export.jsonl.gz')
		expect(await exportCatalogue(first.db, path)).toBe(3)

		await second.import({ 'export.jsonl.gz': await readFile(path) })
		expect(await second.works()).toEqual(await first.works())
		expect(await readAliases(second.db)).toEqual(await readAliases(first.db))
		expect((await importCatalogue(first, [path])).works).toEqual({ added: 0, changed: 0 })
	})
})

test.each([
	["['animation']", 'TV-MA', ['adult-animation']],
	["['animation']", 'r', ['adult-animation']],
	["['animation']", 'PG', []],
	["['animation', 'family']", 'R', []],
	["['thriller']", 'R', []]
])(
	'JustWatch genres %s certified %s give the subcategories %j',
	async (genres, certification, expected) => {
		const catalogue = await openTestCatalogue()
		await catalogue.import({
			'titles.csv': csv([listedFilm(1, { genres, age_certification: certification })])
		})
		expect((await catalogue.work('Harbour 1')).subcategories).toEqual(expected)
	}
)

describe('merging', () => {
	const sources = Object.entries({
		'titles.csv': csv([listedFilm(1)]),
		'tmdb.csv': tmdbFile,
		'links.csv': linksFile,
		'keywords.csv': keywordsFile
	})

	test.each(['0123', '3210', '1302', '2031'])(
		'joins sources by id, imported in the order %s',
		async order => {
			const catalogue = await openTestCatalogue()
			const everyId = new Set<string>()
			for (const index of order) {
				await catalogue.import(Object.fromEntries([sources[Number(index)]]))
				for (const { id } of await catalogue.works()) everyId.add(id)
			}
			const works = await catalogue.works()
			expect(works).toMatchObject([
				{
					externalId: 'imdb:tt9000001',
					title: 'Harbour 1',
					alternativeTitles: ['The Light'],
					genres: ['mystery', 'thriller'],
					subcategories: ['revenge'],
					keywords: ["keeper's log", 'revenge'],
					summary: PLOT,
					otherSummaries: [expect.stringContaining('tattooed')]
				}
			])
			expect([...(await readWorks(catalogue.db, everyId)).values()]).toEqual(
				[...everyId].map(() => works[0])
			)
			expect((await findByTitles(catalogue.db, ['LIGHT!'])).get('LIGHT!')).toEqual([works[0].id])
		}
	)

	test('joins by title and a near year, but not a remake or another director’s film', async () => {
		const catalogue = await openTestCatalogue()
		const article = (year: number, director: string) => ({
			title: 'Harbour 1',
			year,
			cast: [],
			extract: `Harbour 1 is a ${year} thriller film directed by ${director}.`
		})
		await catalogue.import({
			'titles.csv': csv([listedFilm(1)]),
			'credits.csv': csv([{ person_id: 1, id: 'tm1', name: 'Ada Marsh', role: 'DIRECTOR' }]),
			'films.json': JSON.stringify([
				article(2001, 'Bo Finch'),
				article(2002, 'Ada L. Marsh'),
				article(1961, 'Ada Marsh')
			])
		})
		const works = (await catalogue.works()).map(
			work => `${work.year} ${work.creators} ${work.recommendable}`
		)
		expect(works.sort()).toEqual([
			'1961 Ada Marsh false',
			'2001 Ada Marsh true',
			'2001 Bo Finch false'
		])
	})

	test('joins a series to its branded title only if year and cast agree', async () => {
		const catalogue = await openTestCatalogue()
		const series = (Series_Title: string, Star1: string) => ({
			Series_Title,
			Runtime_of_Series: '(2004– )',
			Overview: PLOT,
			Star1
		})
		await catalogue.import({
			'series.csv': csv([
				series('Vane', 'Ada Marsh'),
				series('Vane M.D.', 'Ada Marsh'),
				series("Cy's Vane", 'Bo Finch')
			])
		})
		expect((await catalogue.works()).map(({ cast }) => cast[0]).sort()).toEqual([
			'Ada Marsh',
			'Bo Finch'
		])
	})

	test('makes one book of its editions, and keeps the books of a series apart', async () => {
		const catalogue = await openTestCatalogue()
		const edition = (isbn13: string, title: string, subtitle = '') => ({
			isbn13,
			title,
			subtitle,
			authors: 'Ada Marsh',
			description: PLOT,
			published_year: 2003,
			num_pages: 320
		})
		await catalogue.import({
			'editions.csv': csv([
				edition('9780000000002', 'The Salt Road'),
				edition('9780000000019', 'Salt Road', 'A Novel'),
				edition('9780000000026', 'Tides', 'Ebb'),
				edition('9780000000033', 'Tides', 'Flood')
			]),
			'shelved.csv': csv([
				{ goodreads_book_id: 5, tag_id: 0, count: 9000 },
				{ goodreads_book_id: 5, tag_id: 1, count: 400 },
				{ goodreads_book_id: 5, tag_id: 2, count: 60 }
			]),
			'tags.csv': csv(
				['to-read', 'fantasy', 'high-fantasy'].map((tag_name, tag_id) => ({ tag_id, tag_name }))
			),
			'books.csv': csv([
				{
					goodreads_book_id: 5,
					work_id: 50,

					title: 'The Salt Road (Tides, #2)',
					authors: 'Ada Marsh, Bo Finch',
					original_publication_year: '1965.0',
					average_rating: 4.21
				}
			])
		})
		expect((await catalogue.works()).map(({ title }) => title).sort()).toEqual([
			'The Salt Road',
			'Tides: Ebb',
			'Tides: Flood'
		])
		const book = await catalogue.work('The Salt Road')
		expect(book).toMatchObject({
			externalId: 'goodreads:50',
			year: 1965,
			pages: 320,
			rating: 8.42,
			creators: ['Ada Marsh'],
			franchise: { name: 'Tides', position: 2 },
			genres: ['fantasy'],
			subcategories: ['epic-fantasy']
		})
		expect([...(await findByExternalIds(catalogue.db, ['isbn:0-00-000001-9'])).values()]).toEqual([
			[book.id]
		])
	})

	test('does not join two books on a misprinted ISBN', async () => {
		const catalogue = await openTestCatalogue()
		await catalogue.import({
			'books.csv': csv([
				{
					goodreads_book_id: 5,
					work_id: 50,
					isbn: '0000000019',
					title: 'Tides',
					authors: 'Ada Marsh'
				}
			]),
			'editions.csv': csv([
				{ isbn13: '9780000000019', title: 'Ferns', authors: 'Bo Finch', description: PLOT }
			])
		})
		expect((await catalogue.work('Tides')).summary).toBe('')
		expect((await catalogue.work('Ferns')).summary).toBe(PLOT)
	})

	test('changes nothing the second time', async () => {
		const catalogue = await openTestCatalogue()
		await catalogue.import(Object.fromEntries(sources))
		const version = await catalogueVersion(catalogue.db)
		expect((await catalogue.import(Object.fromEntries(sources))).works).toEqual({
			added: 0,
			changed: 0
		})
		expect(await catalogueVersion(catalogue.db)).toBe(version)
		await catalogue.import({ 'titles.csv': csv([listedFilm(1, { runtime: 101 })]) })
		expect(await catalogueVersion(catalogue.db)).not.toBe(version)
	})
})

describe('faults', () => {
	test('a bad file is named with its cause, and the others are imported', async () => {
		const catalogue = await openTestCatalogue()
		const { files } = await catalogue.import({
			'cut.jsonl.gz': gzipSync(manyFilms(20)).subarray(0, 100),
			'empty.csv': '',
			'other.csv': 'name,price\nfig,2\n',
			'manifest.json': '{"sources": [{"file": "a.csv", "service": "hulu"}]}',
			'good.jsonl': manyFilms(2)
		})
		expect(files.map(({ error }) => error)).toEqual([
			expect.stringContaining('needs its date'),
			expect.stringContaining('damaged or cut off'),
			'The file is empty.',
			expect.stringContaining('no layout'),
			null
		])
		expect(await catalogue.works()).toHaveLength(2)
	})

	test('an import that stops while merging is finished by the next', async () => {
		const catalogue = await openTestCatalogue()
		const path = await catalogue.write('works.jsonl', manyFilms(700))
		let batches = 0
		const onProgress = (_: number, step: string) => {
			if (step === 'merging' && ++batches === 2) throw new Error('Killed')
		}
		await expect(importCatalogue(catalogue, [path], { onProgress })).rejects.toThrow('Killed')
		expect(await catalogue.works()).toHaveLength(500)
		await importCatalogue(catalogue, [path])
		expect(await catalogue.works()).toHaveLength(700)
	})

	test('two imports at once make each work once', async () => {
		const catalogue = await openTestCatalogue()
		const byTitle = manyFilms(1200).replaceAll('imdb:', 'shop:')
		await Promise.all([
			catalogue.import({ 'a.jsonl': manyFilms(1200) }),
			catalogue.import({ 'b.jsonl': byTitle })
		])
		const works = await catalogue.works()
		expect(works).toHaveLength(1200)
		expect(works.every(({ externalIds }) => externalIds.length === 2)).toBe(true)
	})
})

describe('the starter catalogue', () => {
	const rounded = { rating: 7.4, ratingCount: 40_000, subcategories: ['whodunit'], tones: ['cosy'] }

	test('keeps its own words in a merge, takes exact ratings, and upgrades over imports', async () => {
		const catalogue = await openTestCatalogue()
		const ensure = () => ensureStarterCatalogue(catalogue, catalogue.folder)
		await catalogue.write('films.jsonl', jsonLines([film(1, rounded)]))
		await Promise.all([ensure(), ensure()])
		await catalogue.import({ 'titles.csv': csv([listedFilm(1), listedFilm(2)]) })
		const version = await catalogueVersion(catalogue.db)
		await ensure()
		expect(await catalogueVersion(catalogue.db)).toBe(version)

		await catalogue.write(
			'films.jsonl',
			jsonLines([film(1, { ...rounded, summary: 'Better.' }), film(3)])
		)
		await ensure()
		expect(await catalogue.works()).toHaveLength(3)
		expect(await catalogue.work('Harbour 1')).toMatchObject({
			...rounded,
			summary: 'Better.',
			otherSummaries: [PLOT],
			genres: ['mystery'],
			runtimeMin: 100,
			rating: 7.3,
			ratingCount: 41_234
		})
	})

	test('takes in a series that JustWatch lists under a wrong IMDb id, but no such film', async () => {
		const catalogue = await openTestCatalogue()
		await catalogue.write('works.jsonl', jsonLines([film(1, { medium: 'series' }), film(2)]))
		await ensureStarterCatalogue(catalogue, catalogue.folder)
		await catalogue.import({
			'titles.csv': csv([
				listedFilm(1, { type: 'SHOW', imdb_id: 'tt0000001' }),
				listedFilm(2, { imdb_id: 'tt0000002' })
			])
		})
		expect((await catalogue.works()).map(({ medium }) => medium).sort()).toEqual([
			'film',
			'film',
			'series'
		])
	})

	test('stays out of a database that was filled by import', async () => {
		const catalogue = await openTestCatalogue()
		await catalogue.import({ 'titles.csv': csv([listedFilm(1)]) })
		await ensureStarterCatalogue(catalogue)
		expect(await catalogue.works()).toHaveLength(1)
	})
})

describe('an export leaves the file at its path alone', () => {
	test('if it is a database or a backup', async () => {
		const catalogue = await openTestCatalogue()
		await catalogue.import({ 'works.jsonl': manyFilms(1) })
		const path = await catalogue.write('nightly.backup', 'SQLite format 3\0pages')
		await expect(exportCatalogue(catalogue.db, path)).rejects.toThrow('a database or a backup')
		expect(await readFile(path, 'utf8')).toBe('SQLite format 3\0pages')
	})

	test('if the catalogue is empty', async () => {
		const catalogue = await openTestCatalogue()
		const path = await catalogue.write('export.jsonl', manyFilms(1))
		await expect(exportCatalogue(catalogue.db, path)).rejects.toThrow('TERCET_DATA_DIR')
		expect(await readFile(path, 'utf8')).toBe(manyFilms(1))
	})
})

test('an unknown field of our own format is reported, and its work is imported', async () => {
	const catalogue = await openTestCatalogue()
	const { files } = await catalogue.import({ 'own.jsonl': jsonLines([film(1, { runtime: 95 })]) })
	expect(files[0].added).toBe(1)
	expect([...files[0].warnings.keys()]).toEqual([
		expect.stringContaining('“runtime” is not a field')
	])
})

test('a manifest entry with a country and no service is refused', async () => {
	const catalogue = await openTestCatalogue()
	const entry = { serviceId: 'hulu', country: 'US', asOf: '2026-01-01' }
	const { error } = await catalogue.importListed(entry, csv([listedFilm(1)]))
	expect(error).toContain('service: It is required')
})

test('a trailer’s runtime in JustWatch’s layout leaves the length unknown', async () => {
	const catalogue = await openTestCatalogue()
	await catalogue.import({ 'titles.csv': csv([listedFilm(1, { runtime: 1 })]) })
	expect((await catalogue.work('Harbour 1')).runtimeMin).toBeNull()
})
