import type { Database } from '../platform/database/connect.ts'
import { saveInteractions } from './interactionRows.ts'

/** When two works prove to be one, what people said of the lost id passes to the kept one. */
export const moveInteractions = async (transaction: Database, lostId: string, keptId: string) => {
	const lost = await transaction
		.deleteFrom('interactions')
		.where('workId', '=', lostId)
		.returningAll()
		.execute()
	for (const row of lost) await saveInteractions(transaction, [{ ...row, workId: keptId }])
}
