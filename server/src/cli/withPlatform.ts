import { openPlatform, type Platform } from '../platform/platform.ts'
import { readSettings } from '../platform/settings.ts'

/** Opens the database for one command, and closes it however the command ends. */
export const withPlatform = async (command: (platform: Platform) => Promise<unknown>) => {
	const platform = await openPlatform(readSettings(process.env))
	await command(platform).finally(() => platform.db.destroy())
}
