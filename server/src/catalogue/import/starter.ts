import { createHash } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { SHIPPED_DATA_DIR } from '../../installation.ts'
import type { Database } from '../../platform/database/connect.ts'
import type { Platform } from '../../platform/platform.ts'
import { withCatalogueLock } from '../changes.ts'
import { hasWorks } from '../works.ts'
import { importCatalogue } from './importCatalogue.ts'

const fingerprintOf = async (paths: string[]) => {
	const digest = createHash('sha256')
	for (const path of paths) digest.update(await readFile(path))
	return digest.digest('hex')
}

const loadedStarter = async (db: Database) =>
	(await db.selectFrom('catalogueState').select('starter').executeTakeFirstOrThrow()).starter

const setLoadedStarter = (db: Database, starter: string) =>
	db.updateTable('catalogueState').set({ starter }).execute()

/** Settled before the first work is stored, so that a load that is cut short is taken up again. */
const takesStarter = (db: Database) =>
	withCatalogueLock(db, async transaction => {
		if (await loadedStarter(transaction)) return true
		if (await hasWorks(transaction)) return false
		await setLoadedStarter(transaction, 'loading')
		return true
	})

/** Loads the starter catalogue into a database with no works, and keeps it up to date there. */
export const ensureStarterCatalogue = async (
	platform: Pick<Platform, 'db' | 'now' | 'log'>,
	folder = join(SHIPPED_DATA_DIR, 'starter')
) => {
	const { db, log } = platform
	const names = (await readdir(folder)).filter(name => name.endsWith('.jsonl')).sort()
	const paths = names.map(name => join(folder, name))
	const fingerprint = await fingerprintOf(paths)
	if ((await loadedStarter(db)) === fingerprint || !(await takesStarter(db))) return

	const { files, works } = await importCatalogue(platform, paths, { asStarter: true })
	for (const { file, error } of files) {
		if (error) throw new Error(`The starter catalogue could not be read from ${file}. ${error}`)
	}
	await setLoadedStarter(db, fingerprint)
	log.info(works, 'starter catalogue loaded')
}
