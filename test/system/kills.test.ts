import { MINUTE } from '@tercet/server/platform/clock.ts'
import { afterEach, expect, test, vi } from 'vitest'
import { csv, listedFilm } from '../support/catalogue.ts'
import { readEveryRow } from '../support/everyRow.ts'
import {
	addCrowd,
	closeSites,
	EFFORT,
	ENGINES,
	openSite,
	storedBulletins
} from '../support/site.ts'
import { BUILT_TERCET, spawnTercet, startWorker } from '../support/tercet.ts'
import { inventWorks } from '../support/works.ts'
import { expectNothingLost, keepWriting, signInWriters } from '../support/writer.ts'

const KILLS = 5 * EFFORT
const ROUNDS = [...Array(KILLS).keys()]
vi.setConfig({ testTimeout: KILLS * MINUTE })
afterEach(closeSites)

const HOOK = new URL('../support/killAfterStatement.js', import.meta.url).href

const runUntil = (site, words, statement: RegExp, count: number) => {
	const settings = { ...site.settings, KILL_AFTER: statement.source, KILL_COUNT: String(count) }
	return spawnTercet(settings, words, BUILT_TERCET.toSpliced(1, 0, '--import', HOOK)).ended
}

const killAfter = async (...values: Parameters<typeof runUntil>) =>
	expect(await runUntil(...values)).toMatchObject({ code: null })

/** Runs a command to its end, and spreads the kills over the matching statements before its last. */
const findSpots = async (site, words, statement: RegExp) => {
	const { code, stdout } = await runUntil(site, words, statement, Infinity)
	expect(code).toBe(0)
	const total = Number(/Statements matched: (\d+)/.exec(stdout)[1])
	return ROUNDS.map(round => Math.ceil(((round + 0.5) / KILLS) * (total - 1)))
}

test.each(ENGINES)('a server killed during writes loses none it acknowledged: %s', async engine => {
	const site = await openSite({ engine, works: inventWorks(50) })
	let server = await site.serve()
	const writers = await signInWriters(site, server)

	for (const round of ROUNDS) {
		const writing = keepWriting(writers, server)
		await writing.untilAnswered(200, 5 + ((round * 7) % 30))
		await server.kill()
		await writing.stop()
		server = await site.serve()
		await expectNothingLost(writers, server)
	}
})

test.each(ENGINES)(
	'a worker killed mid-batch leaves each person one bulletin: %s',
	async engine => {
		const site = await openSite({ engine, works: inventWorks(20) })
		const server = await site.serve()
		const model = await server.signIn()
		await server.stop()

		const letClaimsLapse = () =>
			site.withDb(db =>
				db
					.updateTable('users')
					.set(row => ({ bulletinDueAt: row('bulletinDueAt', '-', 2 * MINUTE) }))
					.execute()
			)

		let people = 1
		for (const round of ROUNDS) {
			people += (await addCrowd(site, model, 120)).length
			await killAfter(
				site,
				['worker'],
				/^update "users" set "bulletinDate"/,
				1 + ((round * 23) % 100)
			)
			const bulletins = await storedBulletins(site)
			expect(bulletins.length).toBeLessThan(people)
			expect(bulletins.filter(media => media !== 'book film series')).toEqual([])
		}

		await letClaimsLapse()
		await (await startWorker(site.settings)).logged(/bulletins made/)
		expect(await storedBulletins(site)).toEqual(Array(people).fill('book film series'))
	}
)

test.each(ENGINES)('a killed import, run again, ends as an unbroken one: %s', async engine => {
	const films = Array.from({ length: 1050 }, (_, number) => listedFilm(number + 10))
	films.push(listedFilm(1, { title: 'Undertow' }))
	films.push(listedFilm(2, { title: 'Undertow 2', release_year: 2004 }))
	const sources = [{ file: 'titles.csv', service: 'netflix', country: 'US', asOf: '2026-01-01' }]
	const words = ['catalogue', 'import', 'manifest.json']

	const prepare = async () => {
		const site = await openSite({ engine, works: inventWorks(1) })
		await site.write('titles.csv', csv(films))
		await site.write('manifest.json', JSON.stringify({ sources }))
		return site
	}
	const catalogueOf = async site => {
		const { works, offerCounts, serviceSnapshots, staleWorks } = await site.withDb(readEveryRow)
		return { works, offerCounts, serviceSnapshots, staleWorks }
	}

	const unbroken = await prepare()
	for (const spot of await findSpots(unbroken, words, /^commit/)) {
		const site = await prepare()
		await killAfter(site, words, /^commit/, spot)
		await site.run(...words)
		expect(await catalogueOf(site)).toEqual(await catalogueOf(unbroken))
	}
})

test.each(ENGINES)('a killed migration leaves nothing, and the next one ends: %s', async engine => {
	const CHANGE = /^(create|alter) (?!table if not exists "kysely)/
	const tablesOf = site => site.withDb(db => db.introspection.getTables())
	const [unbroken, site] = [await openSite({ engine }), await openSite({ engine })]

	for (const spot of await findSpots(unbroken, ['reports'], CHANGE)) {
		await killAfter(site, ['serve'], CHANGE, spot)
		expect(await tablesOf(site)).toEqual([])
	}
	await site.run('reports')
	expect(await tablesOf(site)).toEqual(await tablesOf(unbroken))
})
