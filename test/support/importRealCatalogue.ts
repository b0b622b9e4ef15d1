import { resolve } from 'node:path'
import type { TestProject } from 'vitest/node'
import { createStorage } from './storage.ts'
import { runTercet } from './tercet.ts'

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
	const storage = await createStorage('sqlite')
	const manifestPath = resolve(realData, 'catalogue/manifest.json')
	await runTercet(storage.environment, 'catalogue', 'import', manifestPath)
	project.provide('realData', realData)
	project.provide('realCatalogue', storage.folder)
	return storage.remove
}
