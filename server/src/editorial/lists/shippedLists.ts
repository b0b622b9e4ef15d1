import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { LIST_WORKS, WeekStart } from '@tercet/contract'
import { findByExternalIds } from '../../catalogue/lookup.ts'
import { SHIPPED_DATA_DIR } from '../../installation.ts'
import { daysBetween } from '../../platform/clock.ts'
import type { Database } from '../../platform/database/connect.ts'
import type { ListOutline } from './listRows.ts'

interface ShippedList {
	title: string
	theme: string
	/** In order, by outside id. The titles are there for whoever edits the file. */
	works: Record<string, string>
}

const SHIPPED = JSON.parse(
	readFileSync(join(SHIPPED_DATA_DIR, 'lists.json'), 'utf8')
) as ShippedList[]

const ROTATION_START = '2027-01-04'
const ID_PREFIX = 'tercet-'

/** The shipped list whose turn it is, unless the catalogue holds too few of its works. */
export const readShippedList = async (
	db: Database,
	weekStart: string
): Promise<ListOutline | undefined> => {
	const list = SHIPPED.at((daysBetween(ROTATION_START, weekStart) / 7) % SHIPPED.length)
	if (!list) return undefined
	const { works, ...words } = list
	const found = await findByExternalIds(db, Object.keys(works))
	const workIds = [...found.values()].flatMap(ids => ids.slice(0, 1))
	if (workIds.length < LIST_WORKS.min) return undefined
	return { ...words, id: ID_PREFIX + weekStart, weekStart, credit: 'Tercet', workIds }
}

export const weekOfShippedList = (id: string) =>
	id.startsWith(ID_PREFIX) ? WeekStart.safeParse(id.slice(ID_PREFIX.length)).data : undefined
