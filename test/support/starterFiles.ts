import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { ensureStarterCatalogue } from '@tercet/server/catalogue/import/starter.ts'
import { loadSnapshot } from '@tercet/server/catalogue/snapshot.ts'
import { catalogueVersion } from '@tercet/server/catalogue/works.ts'
import { openTestPlatform, type DataFiles } from './platform.ts'

const buildStarterFiles = async (): Promise<DataFiles> => {
	const platform = await openTestPlatform()
	await ensureStarterCatalogue(platform)
	await loadSnapshot(platform, await catalogueVersion(platform.db))
	await platform.db.destroy()

	const files: DataFiles = {}
	for (const fileName of ['tercet.sqlite', 'snapshot.cache']) {
		files[fileName] = await readFile(join(platform.storage.folder, fileName))
	}
	await platform.storage.remove()
	return files
}

let cachedFiles: Promise<DataFiles> | undefined

/** Returns a SQLite data directory's files. Each test worker imports the starter catalogue once. */
export const getStarterFiles = () => (cachedFiles ??= buildStarterFiles())
