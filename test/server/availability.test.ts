import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { addService } from '@tercet/server/availability/addService.ts'
import { availabilityOf } from '@tercet/server/availability/availability.ts'
import { readServiceDirectory } from '@tercet/server/availability/directory.ts'
import { refreshAvailability } from '@tercet/server/availability/refresh.ts'
import { refreshJob } from '@tercet/server/availability/refreshJob.ts'
import { servicesIn } from '@tercet/server/availability/services.ts'
import { readCatalogueStatus } from '@tercet/server/availability/status.ts'
import { catalogueVersion } from '@tercet/server/catalogue/works.ts'
import { describeStatus } from '@tercet/server/cli/catalogueOutput.ts'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { csv, jsonLines, listedFilm, openTestCatalogue } from '../support/catalogue.ts'

const TEN = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]

const titles = (numbers: number[]) => csv(numbers.map(number => listedFilm(number)))

const hulu = (asOf: string) => ({ service: 'hulu', country: 'US', asOf })

const byCountry = (countries: string[]) =>
	csv(
		countries.map((availableCountries, number) => ({
			title: `Harbour ${number}`,
			type: 'movie',
			imdbId: listedFilm(number).imdb_id,
			availableCountries
		}))
	)

const open = async () => {
	const catalogue = await openTestCatalogue()
	const offered = async (serviceId = 'hulu', country = 'US') =>
		(await catalogue.works())
			.filter(({ offers }) =>
				offers.some(offer => offer.serviceId === serviceId && offer.country === country)
			)
			.map(({ title }) => Number(title.split(' ')[1]))
			.sort()
	return { ...catalogue, offered }
}

describe('snapshots', () => {
	test('in whatever order they come, the newest alone decides, and the counts agree', async () => {
		const catalogue = await open()
		const snapshot = fc.record({
			day: fc.integer({ min: 1, max: 4 }),
			listed: fc.subarray(TEN, { minLength: 1 })
		})
		let run = 0
		const newestDecides = fc.asyncProperty(
			fc.array(snapshot, { minLength: 2, maxLength: 4 }),
			async snapshots => {
				const service = `service-${++run}`
				for (const { day, listed } of snapshots) {
					await catalogue.importListed({ ...hulu(`2026-01-0${day}`), service }, titles(listed), {
						acceptShrink: true
					})
				}
				const { day, listed } = snapshots.toSorted((a, b) => a.day - b.day).at(-1)
				expect(await catalogue.offered(service)).toEqual(listed)
				const { services } = await readCatalogueStatus(catalogue)
				expect(services.filter(({ serviceId }) => serviceId === service)).toMatchObject([
					{ films: listed.length, asOf: `2026-01-0${day}` }
				])
			}
		)
		await fc.assert(newestDecides, { seed: 7, numRuns: 10 })
	})

	test.each([
		['has shrunk sharply', hulu('2026-02-01'), titles([1, 2]), /from 10 to 2.*--accept-shrink/],
		['is cut off', hulu('2026-02-01'), titles(TEN).slice(0, -60), /middle of a row/],
		[
			'is cut off in a quoted cell',
			hulu('2026-02-01'),
			`${titles([1, 2, 3, 4, 5, 6])}tm7,"Har`,
			/never closed/
		],
		['has only a header', hulu('2026-02-01'), titles([1]).split('\n')[0], /no titles/],
		['is dated in the future', hulu('2062-02-01'), titles(TEN.slice(1)), /future/]
	])('one that %s keeps the last data and says why', async (_, source, content, cause) => {
		const catalogue = await open()
		await catalogue.importListed(hulu('2026-01-01'), titles(TEN))
		const version = await catalogueVersion(catalogue.db)
		expect((await catalogue.importListed(source, content)).error).toMatch(cause)
		expect(await catalogueVersion(catalogue.db)).toBe(version)
		expect(await catalogue.offered()).toEqual(TEN)
		const line = describeStatus(await readCatalogueStatus(catalogue)).at(-1)
		expect(line).toMatch(/^hulu +US +flatrate +10 +0 +2026-01-01 +371 +whole/)
		expect(line).toMatch(cause)
	})

	test('a file of availability alone creates no work, and is judged country by country', async () => {
		const catalogue = await open()
		await catalogue.import({ 'known.csv': titles([0, 1, 2, 3, 4]) })
		await catalogue.importListed(
			{ service: 'netflix', asOf: '2026-01-01', skipCountries: ['US'] },
			byCountry(TEN.map(() => 'DE, FR, GB, US'))
		)
		expect(await catalogue.works()).toHaveLength(5)
		expect(await catalogue.offered('netflix', 'US')).toEqual([])

		const { error } = await catalogue.importListed(
			{ service: 'netflix', asOf: '2026-02-01' },
			byCountry(TEN.map(number => (number ? 'DE, FR' : 'GB')))
		)
		expect(error).toMatch(/in GB would fall from 10 to 1/)
		await catalogue.import({ 'later.csv': titles([9]) })
		expect(await catalogue.offered('netflix', 'DE')).toEqual([1, 2, 3, 4, 9])
		expect(await catalogue.offered('netflix', 'GB')).toEqual([0, 1, 2, 3, 4, 9])
	})

	test('end an older single offer, but not a newer one, a rental or an original', async () => {
		const catalogue = await open()
		const offers = [{}, { asOf: '2026-06-01' }, { type: 'rent' }, { basis: 'original' }]
		await catalogue.import({
			'own.jsonl': jsonLines(
				offers.map((offer, number) => ({
					medium: 'film',
					externalId: `own:${number}`,
					title: `Own ${number}`,
					availability: [
						{ country: 'US', serviceId: 'hulu', type: 'flatrate', asOf: '2025-01-01', ...offer }
					]
				}))
			)
		})
		await catalogue.importListed(hulu('2026-01-01'), titles([8, 9]))
		expect(await catalogue.offered()).toEqual([1, 2, 3, 8, 9])
	})
})

describe('refresh', () => {
	test('the job takes up a newer file, and leaves fresh data unread', async () => {
		const catalogue = await open()
		await catalogue.importListed(hulu('2026-01-01'), titles([1, 2]))
		await catalogue.write('titles.csv', titles([2, 3]))
		await catalogue.write(
			'manifest.json',
			JSON.stringify({ sources: [{ file: 'titles.csv', ...hulu('2026-12-31') }] })
		)
		await refreshJob(catalogue).run(new AbortController().signal)
		expect(await catalogue.offered()).toEqual([2, 3])

		expect((await refreshAvailability(catalogue, { onlyStale: true })).files).toEqual([])
		catalogue.clock.set('2027-01-08T00:00:00Z')
		expect((await refreshAvailability(catalogue, { onlyStale: true })).files).toMatchObject([
			{ availability: 'unchanged' }
		])
		expect((await catalogue.work('Harbour 2')).offers).toMatchObject([{ asOf: '2026-12-31' }])
	})

	test('a missing file or folder shows in the status until it is back', async () => {
		const catalogue = await open()
		const errors = async () =>
			(await readCatalogueStatus(catalogue)).errors.map(({ error }) => error)
		await expect(refreshAvailability(catalogue)).rejects.toThrow('holds no manifest')
		expect(await errors()).toHaveLength(1)

		await catalogue.importListed(hulu('2026-01-01'), titles([1, 2]))
		await rm(join(catalogue.folder, 'titles.csv'))
		await refreshAvailability(catalogue)
		expect(await errors()).toEqual(['titles.csv: The file is missing.'])
		expect(await catalogue.offered()).toEqual([1, 2])

		await catalogue.write('titles.csv', titles([1, 2]))
		await refreshAvailability(catalogue)
		expect(await errors()).toEqual([])
	})
})

describe('what a person is told', () => {
	test('“unavailable” needs a whole snapshot that could have listed the work', async () => {
		const catalogue = await open()
		await catalogue.importListed(hulu('2024-01-01'), titles([1]))
		const [work] = await catalogue.works()
		const directory = await readServiceDirectory(catalogue.db)
		const viewer = { country: 'US', droppedOffers: [] }
		const dropping = (date: string) => ({
			...viewer,
			droppedOffers: [{ workId: work.id, country: 'US', serviceId: 'hulu', date }]
		})

		expect(availabilityOf(work, viewer, directory)).toMatchObject({
			state: 'available',
			asOf: '2024-01-01',
			offers: [{ serviceName: 'Hulu' }]
		})
		expect(availabilityOf({ ...work, offers: [] }, viewer, directory)).toMatchObject({
			state: 'unavailable',
			asOf: '2024-01-01'
		})
		expect(availabilityOf({ ...work, offers: [], year: 2025 }, viewer, directory).state).toBe(
			'unknown'
		)
		expect(availabilityOf(work, { ...viewer, country: 'GB' }, directory).state).toBe('unknown')
		expect(availabilityOf(work, undefined, directory)).toMatchObject({
			state: 'unknown',
			country: null
		})
		expect(availabilityOf({ ...work, medium: 'book' }, viewer, directory)).toBeNull()
		expect(availabilityOf(work, dropping('2024-01-01'), directory).offers).toEqual([])
		expect(availabilityOf(work, dropping('2023-12-31'), directory).state).toBe('available')
	})

	test('services ship for over 20 countries, and the operator can add one', async () => {
		const { db, importListed } = await open()
		await importListed(hulu('2026-01-01'), titles([1, 2]))
		const kino = {
			id: 'kino',
			name: 'Kino+',
			countries: ['us'],
			logoUrl: 'https://example.com/kino.png'
		}
		const before = await catalogueVersion(db)
		await addService(db, kino)
		const after = await catalogueVersion(db)
		await addService(db, kino)
		expect(after).not.toBe(before)
		expect(await catalogueVersion(db)).toBe(after)
		await expect(addService(db, { ...kino, logoUrl: 'http://example.com/a.png' })).rejects.toThrow(
			'https://'
		)

		const directory = await readServiceDirectory(db)
		expect(
			Object.values(directory).filter(services => services.length >= 6).length
		).toBeGreaterThan(20)
		expect(servicesIn(directory, 'US')[0]).toEqual({
			id: 'hulu',
			name: 'Hulu',
			logoUrl: null,
			country: 'US',
			films: 2,
			series: 0
		})
		expect(servicesIn(directory, 'US').at(-1)).toMatchObject({
			name: 'Kino+',
			logoUrl: kino.logoUrl
		})
		expect(servicesIn(directory, 'AQ')).toEqual([])
	})
})

describe('a date in the future', () => {
	const createLine = (number: number, asOf: string) => ({
		medium: 'film',
		externalId: `own:${number}`,
		title: `Own ${number}`,
		availability: [{ country: 'US', serviceId: 'hulu', asOf }]
	})

	test('on an offer skips its line and keeps the last data, with a day’s tolerance', async () => {
		const catalogue = await open()
		await catalogue.import({ 'own.jsonl': jsonLines([createLine(1, '2026-01-01')]) })
		const { files } = await catalogue.import({
			'own.jsonl': jsonLines([createLine(1, '2027-01-09'), createLine(2, '2027-01-08')])
		})
		expect([...files[0].skipped]).toEqual([
			['An offer’s date, 2027-01-09, is in the future.', { count: 1, rows: [1] }]
		])
		expect((await catalogue.work('Own 1')).offers).toMatchObject([{ asOf: '2026-01-01' }])
		expect((await catalogue.work('Own 2')).offers).toMatchObject([{ asOf: '2027-01-08' }])
	})

	test('on a manifest entry with no service refuses its file', async () => {
		const catalogue = await open()
		const { error } = await catalogue.importListed({ asOf: '2062-01-01' }, titles([1]))
		expect(error).toBe('Its date, 2062-01-01, is in the future.')
		expect(await catalogue.works()).toEqual([])
	})
})
