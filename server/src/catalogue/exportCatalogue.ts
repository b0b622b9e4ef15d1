import { createReadStream, createWriteStream } from 'node:fs'
import { rename } from 'node:fs/promises'
import { dirname } from 'node:path'
import { PassThrough } from 'node:stream'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import type { Database } from '../platform/database/connect.ts'
import { withDraft } from '../platform/drafts.ts'
import { groupBy } from '../platform/lists.ts'
import { checkOutputPath } from '../platform/outputPath.ts'
import { Refusal } from '../platform/refusal.ts'
import type { WorkLine } from './import/layouts/tercet.ts'
import type { CatalogueWork } from './work.ts'
import { allWorks, hasWorks, readAliases } from './works.ts'

const toLine = (
	{ offers, recommendable, ...work }: CatalogueWork,
	formerIds?: string[]
): WorkLine => ({
	...work,
	formerIds,
	// Left unsaid where it follows from a gap, which a later import may fill.
	recommendable: work.summary && work.genres.length > 0 ? recommendable : undefined,
	availability: offers
})

/** The start of the live SQLite database, and of a backup from either engine. */
const SQLITE_HEADER = 'SQLite format 3'

const assertReplaceable = async (db: Database, path: string) => {
	const existingSize = await checkOutputPath(path)
	if (existingSize === 0) return
	if ((await text(createReadStream(path, { end: SQLITE_HEADER.length - 1 }))) === SQLITE_HEADER) {
		throw new Refusal(
			400,
			'database_file',
			`${path} is a database or a backup, so it is left alone.`
		)
	}
	if (!(await hasWorks(db))) {
		const detail = `The catalogue is empty, so ${path} is left alone. Check TERCET_DATA_DIR and DATABASE_URL.`
		throw new Refusal(400, 'empty_catalogue', detail)
	}
}

/** Writes every work in our own format, and gives their number. A failure leaves the old file. */
export const exportCatalogue = async (db: Database, path: string) => {
	await assertReplaceable(db, path)
	const aliases = groupBy(await readAliases(db), ([, workId]) => workId)
	let count = 0
	async function* lines() {
		for await (const work of allWorks(db)) {
			const formerIds = aliases
				.get(work.id)
				?.map(([id]) => id)
				.sort()
			count += 1
			yield `${JSON.stringify(toLine(work, formerIds))}\n`
		}
	}

	await withDraft(dirname(path), async draft => {
		const pack = /\.gz$/i.test(path) ? createGzip() : new PassThrough()
		await pipeline(lines, pack, createWriteStream(draft))
		await rename(draft, path)
	})
	return count
}
