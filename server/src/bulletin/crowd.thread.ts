import { sql } from 'kysely'
import { catalogueVersion } from '../catalogue/works.ts'
import { openFeatures } from '../features.ts'
import { isPostgres, type Database } from '../platform/database/connect.ts'
import { openPlatform } from '../platform/platform.ts'
import type { Settings } from '../platform/settings.ts'
import { answerWith, lowerThreadPriority } from '../platform/threads.ts'
import { makeDueBulletins } from './due.ts'

/** On SQLite, a request that writes must wait for whatever a batch does under the write lock. */
const keepOutOfTheWay = async (sqlite: Database) => {
	// A batch lost to a power cut falls due again. A request's own commit flushes all before it.
	await sql`pragma synchronous = normal`.execute(sqlite)
	// Sooner than the request thread would, so that it is spared this work.
	await sql`pragma wal_autocheckpoint = 300`.execute(sqlite)
}

lowerThreadPriority()

await answerWith(async ({ settings, clockAhead }: { settings: Settings; clockAhead: number }) => {
	const platform = await openPlatform(settings, () => Date.now() + clockAhead)
	const { db } = platform
	try {
		if (!isPostgres(db)) await keepOutOfTheWay(db)
		const { bulletins, catalogue, close } = await openFeatures(platform)
		// After a change to the catalogue, the job's next run takes over with the new one.
		const isCurrent = async () => (await catalogueVersion(db)) === catalogue.snapshot().version
		return await makeDueBulletins(platform, bulletins, isCurrent).finally(close)
	} finally {
		await db.destroy()
	}
})
