import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createLog } from '@tercet/server/platform/log.ts'
import { openPlatform } from '@tercet/server/platform/platform.ts'
import { readSettings } from '@tercet/server/platform/settings.ts'
import { createStorage } from './storage.ts'

/** File contents by name. */
export type DataFiles = Record<string, Buffer>

const createClock = () => {
	let time = Date.parse('2027-01-07T12:00:00Z')
	return {
		now: () => time,
		set: (instant: string) => (time = Date.parse(instant)),
		advance: (milliseconds: number) => (time += milliseconds)
	}
}

/** Opens a real database, a settable clock and a readable log. `dataFiles` seed the data directory. */
export const openTestPlatform = async (
	environment: Record<string, string> = {},
	dataFiles: DataFiles = {}
) => {
	const storage = await createStorage()
	for (const [fileName, content] of Object.entries(dataFiles)) {
		await writeFile(join(storage.folder, fileName), content)
	}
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
