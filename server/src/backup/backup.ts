import { chmod, rename } from 'node:fs/promises'
import { dirname } from 'node:path'
import { sql } from 'kysely'
import { isPostgres } from '../platform/database/connect.ts'
import { migrate } from '../platform/database/migrate.ts'
import { withDraft } from '../platform/drafts.ts'
import { checkOutputPath } from '../platform/outputPath.ts'
import type { Platform } from '../platform/platform.ts'
import { countContents, isBackup, seal, withSqliteFile } from './backupFile.ts'
import { copyTables, listTables } from './copyTables.ts'

/** Safe while serving. An earlier backup at `file` is replaced only by a complete one. */
export const backUp = async ({ db }: Platform, file: string) => {
	const existingSize = await checkOutputPath(file)
	if (existingSize > 0 && !(await isBackup(file))) {
		throw new Error(`${file} exists and is not a Tercet backup, so it was left alone.`)
	}
	const { people, works } = await countContents(db)
	if (people + works === 0) {
		throw new Error('This database is empty. Check TERCET_DATA_DIR and DATABASE_URL.')
	}

	return withDraft(dirname(file), async draft => {
		if (!isPostgres(db)) await sql`vacuum into ${draft}`.execute(db)
		const contents = await withSqliteFile(draft, async copy => {
			if (isPostgres(db)) {
				await migrate(copy)
				await copyTables(await listTables(copy), db, copy)
			}
			return countContents(copy)
		})
		await seal(draft)
		await chmod(draft, 0o600)
		await rename(draft, file)
		return contents
	})
}
