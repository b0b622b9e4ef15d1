import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'kysely'
import { afterEach, expect, test } from 'vitest'
import { readEveryRow } from '../support/everyRow.ts'
import { closeSites, ENGINES, openSite } from '../support/site.ts'
import { inventWorks } from '../support/works.ts'
import { keepWriting, signInWriters } from '../support/writer.ts'

afterEach(closeSites)

test.each([ENGINES, ENGINES.toReversed()])(
	'a backup taken under load on %s restores whole on %s',
	async (from, to) => {
		const site = await openSite({ engine: from, works: inventWorks(200) })
		const server = await site.serve()
		const reader = await server.signIn({ displayName: 'Zoë “Z” 🎬' })
		const bulletin = await reader.get('/v1/bulletin')
		const writers = await signInWriters(site, server, 2)

		const writing = keepWriting(writers, server)
		await writing.untilAnswered(200, 20)
		const acknowledged = writers.map(writer => writer.acknowledged)
		const file = join(site.folder, 'backup')
		await site.run('backup', file)
		expect((await writing.stop()).filter(({ status }) => status !== 200)).toEqual([])
		await server.kill()

		const newSite = await openSite({ engine: to })
		expect(await newSite.run('restore', file)).toContain('people: 3, works: 600')
		const [newServer, secondTry] = await Promise.all([
			newSite.serve(),
			newSite.attempt('restore', file)
		])
		expect(secondTry).toMatchObject({ code: 1, stderr: expect.stringContaining('--force') })
		expect(await newServer.as(reader).get('/v1/bulletin')).toEqual(bulletin)

		// Each step adds its changes to this second table, so the two agree only if read at one instant.
		const received = await newSite.rows('receivedChanges')
		for (const [place, writer] of writers.entries()) {
			const step = await writer.stepHeldBy(newServer)
			expect(step).toBeGreaterThanOrEqual(acknowledged[place])
			const changes = received.filter(({ userId }) => userId === writer.person.id)
			expect(changes).toHaveLength(writer.changesUpTo(step))
		}
	}
)

test.each(ENGINES)('a database from a newer release is refused untouched: %s', async engine => {
	const site = await openSite({ engine, works: inventWorks(1) })
	await site.run('backup', 'backup')
	await site.withDb(db => sql`insert into kysely_migration values ('9999-later', '')`.execute(db))
	const contents = () =>
		engine === 'sqlite'
			? readFile(join(site.folder, 'tercet.sqlite'), 'hex')
			: site.withDb(readEveryRow)

	const before = await contents()
	for (const words of [['serve'], ['restore', '--force', 'backup']]) {
		expect(await site.attempt(...words)).toMatchObject({
			code: 1,
			stderr: expect.stringContaining('newer release')
		})
	}
	expect(await contents()).toEqual(before)
})
