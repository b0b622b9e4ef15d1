import type { ExportFormat } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { Database } from '../platform/database/connect.ts'
import type { Refusal } from '../platform/refusal.ts'
import { applyImport } from './apply/applyImport.ts'
import { settleWaiting } from './apply/settleWaiting.ts'
import { undoImport } from './apply/undoImport.ts'
import { exportAccount } from './export/exportAccount.ts'
import { writeSpreadsheet } from './export/spreadsheet.ts'
import { previewImport } from './preview.ts'

const encode = (text: string) => new TextEncoder().encode(text)

/** What grows with the length of a history, and so runs in a thread. Long replies leave as bytes. */
export const TASKS = {
	preview: async (...given: Parameters<typeof previewImport>) =>
		encode(JSON.stringify(await previewImport(...given))),
	apply: applyImport,
	undo: undoImport,
	settle: settleWaiting,
	export: async (db: Database, now: number, input: { account: Account; format: ExportFormat }) => {
		const file = await exportAccount(db, now, input.account)
		return encode(input.format === 'csv' ? writeSpreadsheet(file) : JSON.stringify(file))
	}
}

export type Tasks = typeof TASKS

/** A thrown `Refusal` would lose its class on the way out of the thread. */
export type Outcome<Result> =
	{ result: Result } | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> }
