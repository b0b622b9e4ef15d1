import { createWriteStream } from 'node:fs'
import { lstat, rename } from 'node:fs/promises'
import { dirname } from 'node:path'
import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import type { Database } from '../platform/database/connect.ts'
import { withDraft } from '../platform/drafts.ts'
import { groupBy } from '../platform/lists.ts'
import { Refusal } from '../platform/refusal.ts'
import type { WorkLine } from './import/layouts/tercet.ts'
import type { CatalogueWork } from './work.ts'
import { allWorks, readAliases } from './works.ts'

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

/** Writes every work in our own format, and gives their number. A failure leaves the old file. */
export const exportCatalogue = async (db: Database, path: string) => {
	const existing = await lstat(path).catch(() => undefined)
	if (existing && !existing.isFile()) {
		throw new Refusal(400, 'not_a_file', `${path} is not an ordinary file, so it is left alone.`)
	}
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
