import { execFileSync } from 'node:child_process'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest'
import { startCluster } from '../support/cluster.ts'
import { uploadOf } from '../support/histories.ts'
import { closeSites, openSite } from '../support/site.ts'
import { BUILT_TERCET, spawnTercet, startWorker } from '../support/tercet.ts'
import { inventWork, inventWorks } from '../support/works.ts'
import { expectNothingLost, keepWriting, signInWriters } from '../support/writer.ts'

afterEach(closeSites)

const works = inventWorks(30)
const history = () => uploadOf({ 'history.csv': 'Title,Date\nNowhere Known,1/31/25' })
const outcomesOf = replies => new Set(replies.map(({ status, body }) => body.code ?? status))

describe('PostgreSQL', () => {
	let cluster
	beforeAll(async () => {
		cluster = await startCluster()
	})
	afterAll(() => cluster.remove())

	test('stops and crashes under writes: they are refused, then go on with none lost', async () => {
		const site = await openSite({ works, environment: cluster.environment })
		const [server, worker] = await Promise.all([site.serve(), startWorker(site.settings)])
		const writers = await signInWriters(site, server)
		const writing = keepWriting(writers, server)

		for (const mode of ['fast', 'immediate']) {
			await writing.untilAnswered(200, 20)
			await cluster.stop(mode)
			await writing.untilAnswered(503, 10)
			expect((await server.stranger.send('GET', '/health')).status).toBe(503)
			await worker.logged(/job failed/)
			await cluster.start()
		}
		await writing.untilAnswered(200, 20)
		expect(outcomesOf(await writing.stop())).toEqual(new Set([200, 'database-unavailable']))
		await expectNothingLost(writers, server)

		await site.write('more.json', JSON.stringify([inventWork('film', 'Afterwards')]))
		await site.run('catalogue', 'import', 'more.json')
		await worker.logged(/catalogue changed/)
	})

	test('is down at the start: a command says so, and a server waits for it', async () => {
		const site = await openSite({ works, environment: cluster.environment })
		await cluster.stop('fast')
		const server = spawnTercet(site.settings, ['serve'])
		expect(await site.attempt('reports')).toMatchObject({
			code: 1,
			stderr: expect.stringMatching(/database cannot be reached[^]*ECONNREFUSED/)
		})
		await server.logged(/database-unavailable/)
		await cluster.start()
		await server.logged(/"started"/)
	})
})

test('a mail server that hangs delays only sign-in, which works again once it answers', async () => {
	const site = await openSite({ works })
	const [server, leaving] = await Promise.all([site.serve(), site.serve()])
	const person = await server.signIn()

	site.inbox.state.hanging = true
	const emails = ['first@tercet.example', 'second@tercet.example']
	const replies = [server, leaving].map(({ stranger }, place) =>
		stranger.send('POST', '/v1/sign-in/code', { email: emails[place] })
	)
	await expect.poll(() => site.inbox.state.leftHanging).toBe(2)
	const left = leaving.stop()
	expect((await person.get('/v1/bulletin')).entries).toHaveLength(3)

	expect(outcomesOf(await Promise.all(replies))).toEqual(new Set(['mail-unavailable']))
	expect(await left).toMatchObject({
		code: 0,
		stderr: expect.not.stringContaining('connections cut')
	})

	site.inbox.state.hanging = false
	await server.signIn({ email: emails[0] })
})

// A limit on the size of files fails writes as a full disk does, and needs no privileges.
describe.runIf(process.platform === 'linux')('a full disk', () => {
	const limitTo = ({ pid }, bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`])
	const limitedTo = bytes => ['prlimit', `--fsize=${bytes}:`, ...BUILT_TERCET]

	test('refuses changes and serves what is stored, until there is room', async () => {
		const site = await openSite({ works })
		const server = await site.serve()
		const [writer] = await signInWriters(site, server, 1)
		const { person } = writer
		await writer.write(server)
		const bulletin = await person.get('/v1/bulletin')
		const lastWeek = { lastUsedAt: Date.now() - 7 * 86_400_000 }
		await site.withDb(db => db.updateTable('signIns').set(lastWeek).execute())

		limitTo(server, 0)
		const replies = [
			await writer.write(server),
			await person.send('PATCH', '/v1/me', { displayName: 'Unsaved' }),
			await person.send('POST', '/v1/me/imports', history()),
			await server.stranger.send('POST', '/v1/sign-in/code', { email: 'late@tercet.example' })
		]
		expect(outcomesOf(replies)).toEqual(new Set(['disk-full']))
		expect(await person.get('/v1/bulletin')).toEqual(bulletin)
		expect(await writer.stepHeldBy(server)).toBe(1)

		limitTo(server, 'unlimited')
		await writer.write(server)
		await server.kill()
		expect(await writer.stepHeldBy(await site.serve())).toBe(2)
	})

	test('keeps a new server waiting, even one whose log is on that disk', async () => {
		const site = await openSite()
		const log = await site.write('log', '')
		const logged = () => readFile(log, 'utf8')
		const launcher = ['sh', '-c', 'exec "$@" 2>> log', 'sh', ...limitedTo(400)]
		const worker = spawnTercet(site.settings, ['worker'], launcher)
		await expect.poll(async () => Buffer.byteLength(await logged())).toBe(400)
		expect(await logged()).toContain('disk-full')

		limitTo(worker, 'unlimited')
		await expect.poll(logged).toContain('"started"')
		limitTo(worker, 0)
		expect(await worker.stop()).toMatchObject({ code: 0 })
	})

	test('fails a backup, and leaves the last one whole', async () => {
		const site = await openSite({ works })
		await site.run('backup', 'nightly')
		const folder = async () => [
			await readdir(site.folder),
			await readFile(join(site.folder, 'nightly'), 'hex')
		]
		const before = await folder()
		const failed = await spawnTercet(site.settings, ['backup', 'nightly'], limitedTo(99_000)).ended
		expect(failed).toMatchObject({ code: 1, stderr: expect.stringContaining('may be full') })
		expect(await folder()).toEqual(before)
	})
})
