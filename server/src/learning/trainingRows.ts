import { randomUUID } from 'node:crypto'
import { deserialize, serialize } from 'node:v8'
import type { Database } from '../platform/database/connect.ts'
import { groupBy } from '../platform/lists.ts'
import type { Learned } from '../recommend/affinities.ts'

const PEOPLE_PER_PAGE = 100

/** Each person's interactions. Ids are random, so a reader that stops early has a fair sample. */
export async function* allHistories(db: Database) {
	let after = ''
	for (;;) {
		const people = await db
			.selectFrom('users')
			.select('id')
			.where('id', '>', after)
			.orderBy('id')
			.limit(PEOPLE_PER_PAGE)
			.execute()
		const last = people.at(-1)
		if (!last) return
		const rows = await db
			.selectFrom('interactions')
			.select(['userId', 'workId', 'kind', 'createdAt as at'])
			.where('userId', '>', after)
			.where('userId', '<=', last.id)
			.where('isOn', '=', 1)
			.execute()
		yield* groupBy(rows, row => row.userId).values()
		after = last.id
	}
}

/** Replaces the stored training, with nothing if nothing was learned. */
export const storeTraining = (db: Database, learned: Learned | null, trainedAt: number) =>
	db.transaction().execute(async transaction => {
		await transaction.deleteFrom('trainings').execute()
		if (!learned) return
		await transaction
			.insertInto('trainings')
			.values({ id: randomUUID(), trainedAt, learned: serialize(learned).toString('base64') })
			.execute()
	})

export const latestTrainingId = async (db: Database) =>
	(await db.selectFrom('trainings').select('id').executeTakeFirst())?.id

export const readTraining = async (db: Database) => {
	const row = await db.selectFrom('trainings').select(['id', 'learned']).executeTakeFirst()
	return row && { id: row.id, learned: deserialize(Buffer.from(row.learned, 'base64')) as Learned }
}
