import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { importCatalogue } from '@tercet/server/catalogue/import/importCatalogue.ts'
import { catalogueVersion } from '@tercet/server/catalogue/works.ts'
import { afterAll, describe, expect, inject, test } from 'vitest'
import { listWorks, openTestCatalogue } from '../support/catalogue.ts'
import { openRealCatalogue } from '../support/realCatalogue.ts'

const dataFile = (path: string) => join(inject('realData'), 'catalogue', path)

describe('the real catalogue', async () => {
	const platform = await openRealCatalogue()
	afterAll(platform.close)
	const works = await listWorks(platform.db)
	const called = (title: string, medium: string) =>
		works.filter(work => work.title === title && work.medium === medium)

	test('holds about 65,000 works, each with a title and no insecure poster', () => {
		expect(works.length).toBeGreaterThan(62_000)
		expect(works.length).toBeLessThan(68_000)
		expect(
			works.filter(({ title, posterUrl }) => !title || posterUrl?.startsWith('http:'))
		).toEqual([])
	})

	test('has Memento once, with its offer, keywords and every summary', () => {
		const [memento, ...doubles] = called('Memento', 'film')
		expect(doubles).toEqual([])
		expect(memento).toMatchObject({
			externalId: 'imdb:tt0209144',
			year: 2000,
			runtimeMin: 113,
			creators: ['Christopher Nolan']
		})
		expect(memento.offers.filter(({ country }) => country === 'US')).toMatchObject([
			{ serviceId: 'hbo-max', type: 'flatrate', asOf: '2023-04-01' }
		])
		expect(memento.keywords).toEqual(expect.arrayContaining(['tattoo', 'amnesia']))
		expect(memento.otherSummaries.join(' ')).toContain('tattoos')
	})

	test('has Pride and Prejudice as one book, dated by its first edition', () => {
		expect(called('Pride and Prejudice', 'book')).toMatchObject([
			{ year: 1813, creators: ['Jane Austen'] }
		])
	})

	test('keeps remakes apart and joins a film to its untranslated title', () => {
		expect(
			called('Dune', 'film')
				.map(({ year }) => year)
				.sort()
		).toEqual([1984, 2021])
		expect(called('Spirited Away', 'film')[0].alternativeTitles).toContain(
			'Sen to Chihiro no kamikakushi'
		)
	})

	test('gains nothing from a second import', { timeout: 600_000 }, async () => {
		const version = await catalogueVersion(platform.db)
		const report = await importCatalogue(platform, [dataFile('manifest.json')])
		expect(report.works).toEqual({ added: 0, changed: 0 })
		expect(report.files.filter(file => file.added + file.merged + file.waiting > 0)).toEqual([])
		expect(await catalogueVersion(platform.db)).toBe(version)
	})
})

describe('refreshing from real snapshots', () => {
	const open = async () => {
		const catalogue = await openTestCatalogue()
		const load = async (path: string, source: object) =>
			catalogue.importListed({ file: 'titles.csv.gz', ...source }, await readFile(dataFile(path)))
		const offered = async () =>
			new Set(
				(await catalogue.works()).filter(({ offers }) => offers.length > 0).map(({ id }) => id)
			)
		return { ...catalogue, load, offered }
	}

	test(
		'HBO Max loses and gains the titles that its two snapshots differ by',
		{ timeout: 300_000 },
		async () => {
			const { load, offered } = await open()
			const hbo = { service: 'hbo-max', country: 'US' }
			await load('refresh-cases/justwatch-us-hbo-2022-05/titles.csv.gz', {
				...hbo,
				asOf: '2022-05-01'
			})
			const before = await offered()
			await load('justwatch-us/hbo/titles.csv.gz', { ...hbo, asOf: '2023-04-01' })
			const after = await offered()

			// By JustWatch's ids 1,162 leave, 2,132 stay and 981 arrive. A few works changed their id.
			const stayed = [...before].filter(id => after.has(id)).length
			expect(stayed).toBeCloseTo(2132, -2)
			expect(before.size - stayed).toBeCloseTo(1162, -2)
			expect(after.size - stayed).toBeCloseTo(981, -2)
		}
	)

	test(
		'the Netflix file that lost its countries is refused, and nothing changes',
		{ timeout: 300_000 },
		async () => {
			const { db, load, offered } = await open()
			await load('justwatch-us/netflix/titles.csv.gz', {})
			await load('octopus/netflix/data.csv.gz', { service: 'netflix', asOf: '2024-11-01' })
			const version = await catalogueVersion(db)

			const { error } = await load('refresh-cases/octopus-netflix-2025-03/data.csv.gz', {
				service: 'netflix',
				asOf: '2025-03-01'
			})
			expect(error).toMatch(/would fall from \d+ to \d+/)
			expect(await catalogueVersion(db)).toBe(version)
			expect((await offered()).size).toBeGreaterThan(4000)
		}
	)
})
