import { chmod, copyFile } from 'node:fs/promises'
import { sql } from 'kysely'
import type { Database } from '../platform/database/connect.ts'
import { migrate } from '../platform/database/migrate.ts'
import type { Platform } from '../platform/platform.ts'
import { countContents, isBackup, withDraft, withSqliteFile } from './backupFile.ts'
import { copyTables, listTables } from './copyTables.ts'

const checkIntegrity = async (sqlite: Database) => {
	const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(sqlite)
	if (rows[0]?.quick_check !== 'ok') throw new Error(rows[0]?.quick_check)
}

/** All or nothing. It works on a copy, so that upgrading an old backup leaves the file as it was. */
export const restore = async ({ db, settings }: Platform, file: string, { force = false } = {}) => {
	if (!(await isBackup(file))) throw new Error(`${file} was not made by \`tercet backup\`.`)
	const { people, works } = await countContents(db)
	if (people + works > 0 && !force) {
		throw new Error(
			`This database already holds data (people: ${people}, works: ${works}). Add --force to replace it.`
		)
	}

	return withDraft(settings.TERCET_DATA_DIR, async draft => {
		await copyFile(file, draft)
		await chmod(draft, 0o600)
		try {
			await withSqliteFile(draft, checkIntegrity)
		} catch (cause) {
			throw new Error(`${file} is damaged or cut short, so nothing was restored.`, { cause })
		}
		return withSqliteFile(draft, async copy => {
			await migrate(copy)
			await copyTables(await listTables(copy), copy, db)
			return countContents(copy)
		})
	})
}
