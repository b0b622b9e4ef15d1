import { gzipSync } from 'node:zlib'
import { LAYOUTS as CATALOGUE_LAYOUTS } from '@tercet/server/catalogue/import/layouts/index.ts'
import { mondayOf } from '@tercet/server/editorial/weeks.ts'
import { addDays, MINUTE } from '@tercet/server/platform/clock.ts'
import { LAYOUTS as HISTORY_LAYOUTS } from '@tercet/server/transfer/read/layouts/index.ts'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { csv, jsonLines } from '../support/catalogue.ts'
import { createDice } from '../support/fuzz/dice.ts'
import { mutate } from '../support/fuzz/mutate.ts'
import { createRequestMaker, operationsOf } from '../support/fuzz/requests.ts'
import { soundRow } from '../support/fuzz/soundRows.ts'
import { uploadOf, zipOf } from '../support/histories.ts'
import { closeSites, complaintsOf, EFFORT, ENGINES, openSite } from '../support/site.ts'
import { inventWorks } from '../support/works.ts'

vi.setConfig({ testTimeout: 5 * EFFORT * MINUTE })
afterEach(closeSites)

const rowsOf = (layout, first = 0) => [1, 2, 3].map(place => soundRow(layout, first + place))

const describeCall = call => JSON.stringify(call).replace(/([^"]{80})[^"]+/g, '$1…')

/** What requests write, less what a job may change meanwhile. */
const readWritten = async db => {
	const tables = `users interactions shares receivedShares games problemReports curatedLists
		editorNotes importPreviews catalogueState`.split(/\s+/)
	const rows = await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute()))
	return rows
		.flat()
		.map(({ bulletinDate, bulletinDueAt, ...row }) => JSON.stringify(row))
		.sort()
		.join('\n')
}

/** Sends a request, and fails on a 5xx or on a refusal that wrote something. */
const watchedCalls = (person, db) => {
	let before
	return async (...call) => {
		before ??= await readWritten(db)
		const { status, body } = await person.send(...call).catch(cause => {
			throw new Error(describeCall(call), { cause })
		})
		expect.soft(status, describeCall(call)).toBeLessThan(500)
		const after = await readWritten(db)
		if (status >= 400) expect.soft(after, describeCall(call)).toBe(before)
		before = after
		return status < 400 ? Object(body) : undefined
	}
}

describe.each(ENGINES.map((engine, seed) => [engine, seed]))('on %s', (engine, seed) => {
	test('requests made from the OpenAPI document are served or refused whole', async () => {
		const site = await openSite({ engine, works: inventWorks(20) })
		const server = await site.serve({ TERCET_SEARCHES_PER_MINUTE: '9999' })
		const editor = await server.signIn()
		await site.run('editor', 'grant', editor.email)

		const { date } = await editor.get('/v1/bulletin')
		const workId = (await site.rows('works')).map(({ id }) => id).sort()
		const known = {
			...{ id: workId, workId, exceptWorkId: workId },
			...{ date: [date, addDays(date, 2)], weekStart: [mondayOf(date)] },
			...{ serviceId: ['netflix', 'hulu'], goneFrom: ['netflix'], country: ['US', 'US', 'TV'] },
			email: ['someone@tercet.example'],
			code: ['00000000'],
			timeZone: ['UTC', 'Pacific/Kiritimati', 'Etc/GMT+12', 'europe/paris', '+05:30']
		}
		const document = await editor.get('/docs/json')
		const { make, learn } = createRequestMaker(document, known, createDice(seed))
		const isLeaving = ({ method, path }) => /^DELETE \/v1\/me$|sign-out/.test(`${method} ${path}`)
		const operations = operationsOf(document)
			.filter(operation => !isLeaving(operation))
			.sort((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'))

		const neverServed = new Set(operations)
		await site.withDb(async db => {
			const call = watchedCalls(editor, db)
			for (let round = 0; round < 15 * EFFORT; round++) {
				for (const operation of operations) {
					const reply = await call(...make(operation))
					if (!reply) continue
					neverServed.delete(operation)
					learn(operation, reply)
				}
			}
		})
		expect(neverServed.size).toBeLessThan(operations.length / 5)
		expect(complaintsOf(server)).toEqual([])
	})

	test('mutated history files are refused whole, or else applied and undone', async () => {
		const dice = createDice(seed)
		const site = await openSite({ engine, works: inventWorks(20) })
		const server = await site.serve()
		const [person, exporter] = await Promise.all([server.signIn(), server.signIn()])
		for (const { work } of (await exporter.get('/v1/bulletin')).entries) {
			await exporter.mark(work.id, 'like')
		}
		const exported = JSON.stringify(await exporter.get('/v1/me/export'))

		const tables = HISTORY_LAYOUTS.map(layout => csv(rowsOf(layout)))
		const uploads = change => [
			...tables.map(table => ({ 'watched.csv': change(table) })),
			...[1, 2, 3].flatMap(() => [
				{ 'tercet.json': change(exported) },
				{ 'export.zip': change(zipOf({ 'watched.csv': dice.pick(tables) })) }
			])
		]
		for (const files of uploads(sound => sound)) {
			await person.post('/v1/me/imports', uploadOf(files))
		}

		await site.withDb(async db => {
			const call = watchedCalls(person, db)
			for (let round = 0; round < 8 * EFFORT; round++) {
				for (const files of uploads(sound => mutate(sound, dice))) {
					const preview = await call('POST', '/v1/me/imports', uploadOf(files))
					if (!preview || !(await call('POST', `/v1/me/imports/${preview.id}/apply`))) continue
					for (const page of ['me/export', 'me/history', 'bulletin/earlier']) {
						await person.get(`/v1/${page}`)
					}
					await call('DELETE', `/v1/me/imports/${preview.id}`)
					expect((await person.get('/v1/interactions')).items).toEqual([])
				}
			}
		})
		expect(complaintsOf(server)).toEqual([])
	})

	test('mutated catalogue files are each reported, and what they leave can be served', async () => {
		const dice = createDice(seed)
		const site = await openSite({ engine })
		const FORMATS = Object.entries({ csv, json: JSON.stringify, jsonl: jsonLines })
		const names = []
		for (let round = 0; round < 20 * EFFORT; round++) {
			for (const layout of CATALOGUE_LAYOUTS) {
				const [extension, write] = dice.pick(FORMATS)
				const sound = write(rowsOf(layout, 3 * names.length))
				const isPacked = dice.oneIn(8)
				const file = `file${names.length}.${extension}${isPacked ? '.gz' : ''}`
				await site.write(file, mutate(isPacked ? gzipSync(sound) : sound, dice))
				names.push(file)
				if (!dice.oneIn(4)) continue
				const source = { file, service: `s${names.length}`, country: 'US', asOf: '2026-01-01' }
				names.push(`manifest${names.length}.json`)
				await site.write(names.at(-1), mutate(JSON.stringify({ sources: [source] }), dice))
			}
		}

		const { stdout, stderr } = await site.attempt('catalogue', 'import', ...names)
		expect(stdout, stderr.slice(-500)).toMatch(/^Works: [\d,]{3,} added/m)
		const isReported = name => name.startsWith('manifest') || (stdout + stderr).includes(name)
		expect(names.filter(name => !isReported(name))).toEqual([])
		expect(await site.rows('staleWorks')).toEqual([])

		const server = await site.serve()
		const person = await server.signIn()
		for (const { id } of await site.rows('works')) {
			expect.soft((await person.send('GET', `/v1/works/${id}`)).status, id).toBe(200)
		}
		for (const page of ['bulletin', 'services', 'me/works-to-rate']) await person.get(`/v1/${page}`)
		await person.post('/v1/search', { text: 'a stranger at a lighthouse' })
		expect(complaintsOf(server)).toEqual([])
	})
})
