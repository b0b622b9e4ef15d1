import { createLog } from '@tercet/server/platform/log.ts'
import { openPlatform } from '@tercet/server/platform/platform.ts'
import { readSettings } from '@tercet/server/platform/settings.ts'
import { createStorage } from './storage.ts'

const createClock = () => {
	let time = Date.parse('2027-01-07T12:00:00Z')
	return {
		now: () => time,
		set: (instant: string) => (time = Date.parse(instant)),
		advance: (milliseconds: number) => (time += milliseconds)
	}
}

/** A real, empty database with a clock that the test sets and a log that it can read. */
export const openTestPlatform = async (environment: Record<string, string> = {}) => {
	const storage = await createStorage()
	const clock = createClock()
	const logged: string[] = []
	const platform = await openPlatform(
		readSettings({ TERCET_MODEL: 'off', ...storage.environment, ...environment }),
		clock.now,
		createLog('debug', { write: line => logged.push(line) })
	)
	const close = async () => {
		await platform.db.destroy()
		await storage.remove()
	}
	return { ...platform, storage, clock, logged, close }
}
