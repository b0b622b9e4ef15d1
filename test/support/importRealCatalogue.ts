import { join } from 'node:path'
import { importCatalogue } from '@tercet/server/catalogue/import/importCatalogue.ts'
import type { TestProject } from 'vitest/node'
import { openTestPlatform } from './platform.ts'

declare module 'vitest' {
	interface ProvidedContext {
		realData: string
		realCatalogue: string
	}
}

/** Imports the real catalogue once for the whole run. Tests open copies with `openRealCatalogue`. */
export default async function importRealCatalogue(project: TestProject) {
	const realData = process.env.TERCET_REAL_DATA
	if (!realData) throw new Error('Set TERCET_REAL_DATA to the folder that holds the real data.')
	const platform = await openTestPlatform()
	const { files } = await importCatalogue(platform, [join(realData, 'catalogue/manifest.json')])
	await platform.db.destroy()
	const failed = files.find(({ error }) => error)
	if (failed) throw new Error(`${failed.file}: ${failed.error}`)
	project.provide('realData', realData)
	project.provide('realCatalogue', platform.storage.folder)
	return platform.storage.remove
}
