import { mkdirSync } from 'node:fs'
import type { Clock } from './clock.ts'
import { connect, type Database } from './database/connect.ts'
import { migrate } from './database/migrate.ts'
import { createLog, type Log } from './log.ts'
import { createDigest, type Digest } from './secret.ts'
import type { Settings } from './settings.ts'

export interface Platform {
	settings: Settings
	db: Database
	now: Clock
	log: Log
	digest: Digest
}

export const openPlatform = async (
	settings: Settings,
	now: Clock = Date.now,
	log: Log = createLog(settings.LOG_LEVEL)
): Promise<Platform> => {
	mkdirSync(settings.TERCET_DATA_DIR, { recursive: true, mode: 0o700 })
	const digest = createDigest(settings)
	const db = connect(settings)
	try {
		await migrate(db)
	} catch (error) {
		await db.destroy()
		throw error
	}
	return { settings, db, now, log, digest }
}
