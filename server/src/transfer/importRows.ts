import type { AppliedImport } from '@tercet/contract'
import { DAY, toInstant } from '../platform/clock.ts'
import { fromJson } from '../platform/database/columns.ts'
import type { Database } from '../platform/database/connect.ts'
import { Refusal } from '../platform/refusal.ts'
import type { TransferTables } from './tables.ts'

export const PREVIEW_LIFETIME = DAY

export const SUMMARY = ['id', 'sources', 'appliedAt', 'added', 'waiting'] as const

export const importsOf = (db: Database, userId: string) =>
	db.selectFrom('imports').where('userId', '=', userId).orderBy('appliedAt', 'desc').orderBy('id')

export const presentImport = (
	row: Pick<TransferTables['imports'], (typeof SUMMARY)[number]>
): AppliedImport => ({
	...row,
	sources: fromJson(row.sources),
	appliedAt: toInstant(row.appliedAt)
})

/** Those that did anything: the same file brought again leaves nothing to undo. */
export const listImports = async (db: Database, userId: string) => {
	const rows = await importsOf(db, userId)
		.select(SUMMARY)
		.where(row =>
			row.or([row('added', '>', 0), row('waiting', '>', 0), row('restoration', 'is not', null)])
		)
		.execute()
	return rows.map(presentImport)
}

export const unknownImport = () =>
	new Refusal(
		404,
		'unknown-import',
		'That import has expired or was undone. Choose the file again.'
	)

/** The imports whose waiting rows have not been tried against this version of the catalogue. */
export const importsBehind = (db: Database, version: string) =>
	db
		.selectFrom('imports')
		.select('id')
		.where('waiting', '>', 0)
		.where('catalogueVersion', '!=', version)
