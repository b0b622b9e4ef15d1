import { chmod, copyFile, stat } from 'node:fs/promises'
import { migrate } from '../platform/database/migrate.ts'
import { withDraft } from '../platform/drafts.ts'
import type { Platform } from '../platform/platform.ts'
import { countContents, isBackup, unseal, withSqliteFile } from './backupFile.ts'
import { copyTables, listTables } from './copyTables.ts'

/** All or nothing. It works on a copy, so that upgrading an old backup leaves the file as it was. */
export const restore = async ({ db, settings }: Platform, file: string, { force = false } = {}) => {
	if (!(await stat(file)).isFile()) throw new Error(`${file} is not a regular file.`)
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
		if (!(await unseal(draft))) {
			throw new Error(`${file} is damaged or cut short, so nothing was restored.`)
		}
		return withSqliteFile(draft, async copy => {
			await migrate(copy)
			await copyTables(await listTables(copy), copy, db)
			return countContents(copy)
		})
	})
}
