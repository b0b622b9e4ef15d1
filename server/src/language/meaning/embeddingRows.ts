import { queryInBatches } from '../../platform/database/batches.ts'
import type { Database } from '../../platform/database/connect.ts'

const toBytes = (vector: Float32Array) => {
	const scale = 127 / Math.max(...vector.map(Math.abs))
	return Int8Array.from(vector, value => Math.round(value * scale))
}

export const storeEmbeddings = (
	db: Database,
	model: string,
	embedded: { textKey: number; vector: Float32Array }[]
) =>
	queryInBatches(embedded, batch =>
		db
			.insertInto('embeddings')
			.values(
				batch.map(({ textKey, vector }) => ({
					model,
					textKey,
					vector: Buffer.from(toBytes(vector).buffer).toString('base64')
				}))
			)
			.onConflict(conflict => conflict.doNothing())
	)

const withKeys = (db: Database, model: string, keys: number[]) =>
	db.selectFrom('embeddings').where('model', '=', model).where('textKey', 'in', keys)

export const readEmbeddings = async (db: Database, model: string, keys: number[]) => {
	const rows = await queryInBatches(keys, batch =>
		withKeys(db, model, batch).select(['textKey', 'vector'])
	)
	return new Map(rows.map(({ textKey, vector }) => [textKey, Buffer.from(vector, 'base64')]))
}

export const keysEmbedded = async (db: Database, model: string, keys: number[]) => {
	const rows = await queryInBatches(keys, batch => withKeys(db, model, batch).select('textKey'))
	return new Set(rows.map(({ textKey }) => textKey))
}
