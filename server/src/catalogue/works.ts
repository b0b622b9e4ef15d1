import { queryInBatches } from '../platform/database/batches.ts'
import { fromJson, type Json } from '../platform/database/columns.ts'
import type { Database } from '../platform/database/connect.ts'
import { unique } from '../platform/lists.ts'
import { ungroupOffers, type CatalogueWork, type StoredWork } from './work.ts'

const WORKS_PER_PAGE = 500

const toWork = (json: Json<StoredWork>): CatalogueWork => {
	const work = fromJson(json)
	return { ...work, offers: ungroupOffers(work.offers) }
}

/** The works under the ids asked for. An id lost in a merge gives the work it became. */
export const readWorks = async (db: Database, ids: Iterable<string>) => {
	const wanted = unique(ids)
	const current = await queryInBatches(wanted, batch =>
		db.selectFrom('works').select(['id', 'work']).where('id', 'in', batch)
	)
	const found = new Set(current.map(({ id }) => id))
	const merged = await queryInBatches(
		wanted.filter(id => !found.has(id)),
		batch =>
			db
				.selectFrom('workAliases')
				.innerJoin('works', 'works.id', 'workAliases.workId')
				.select(['workAliases.id', 'work'])
				.where('workAliases.id', 'in', batch)
	)
	return new Map([...current, ...merged].map(({ id, work }) => [id, toWork(work)]))
}

export async function* allWorks(db: Database): AsyncIterable<CatalogueWork> {
	let after: string | undefined = ''
	while (after !== undefined) {
		const page: { id: string; work: Json<StoredWork> }[] = await db
			.selectFrom('works')
			.select(['id', 'work'])
			.where('id', '>', after)
			.orderBy('id')
			.limit(WORKS_PER_PAGE)
			.execute()
		for (const { work } of page) yield toWork(work)
		after = page.at(-1)?.id
	}
}

export const hasWorks = async (db: Database) =>
	(await db.selectFrom('works').select('id').limit(1).executeTakeFirst()) !== undefined

/** From each id lost in a merge to the id of the work it became. */
export const readAliases = async (db: Database) => {
	const rows = await db.selectFrom('workAliases').selectAll().execute()
	return new Map(rows.map(({ id, workId }) => [id, workId]))
}

/** A token that changes whenever works, offers or services do, and only then. */
export const catalogueVersion = async (db: Database) =>
	(await db.selectFrom('catalogueState').select('version').executeTakeFirstOrThrow()).version
