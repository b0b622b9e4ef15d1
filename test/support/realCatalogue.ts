import { cp } from 'node:fs/promises'
import { inject } from 'vitest'
import { openTestPlatform } from './platform.ts'
import { createStorage } from './storage.ts'

/** A private copy of the imported real catalogue. Its `environment` leads a server to it. */
export const copyRealCatalogue = async () => {
	const storage = await createStorage('sqlite')
	await cp(inject('realCatalogue'), storage.folder, { recursive: true })
	return storage
}

export const openRealCatalogue = async () => {
	const copy = await copyRealCatalogue()
	const platform = await openTestPlatform(copy.environment)
	return { ...platform, close: () => platform.close().then(copy.remove) }
}
