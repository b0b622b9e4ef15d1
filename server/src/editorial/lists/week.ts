import type { Database } from '../../platform/database/connect.ts'
import { creditedLists, toOutline, type ListOutline } from './listRows.ts'
import { readShippedList } from './shippedLists.ts'

/** What editors published for a week or, failing that, one of Tercet's own lists. */
export const readWeek = async (db: Database, weekStart: string): Promise<ListOutline[]> => {
	const published = await creditedLists(db)
		.where(list => list.and({ weekStart, state: 'published' }))
		.orderBy('createdAt')
		.orderBy('id')
		.execute()
	if (published.length > 0) return published.map(toOutline)
	const shipped = await readShippedList(db, weekStart)
	return shipped ? [shipped] : []
}
