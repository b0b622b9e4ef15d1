import type { Fortnight, ReportState } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { addDays } from '../platform/clock.ts'
import { unique } from '../platform/lists.ts'
import type { Platform } from '../platform/platform.ts'
import type { ListDesk } from './lists/listDesk.ts'
import { presentList } from './lists/listedWorks.ts'
import { readShippedList } from './lists/shippedLists.ts'
import type { NoteDesk } from './notes/noteDesk.ts'
import { localDayAt, mondayOf } from './weeks.ts'

const DAYS = 14

export const createFortnight =
	({ db, now }: Platform, catalogue: Catalogue, noteDesk: NoteDesk, listDesk: ListDesk) =>
	async (editor: Account): Promise<Fortnight> => {
		const today = localDayAt(now(), editor)
		const dates = Array.from({ length: DAYS }, (_, ahead) => addDays(today, ahead))
		const notes = await noteDesk.between(editor, today, addDays(today, DAYS - 1))
		const days = dates.map(date => ({
			date,
			notes: notes.filter(note => note.date <= date && date <= note.lastDate).length
		}))

		const mondays = unique(dates.map(mondayOf))
		const allLists = await listDesk.ofWeeks(editor, mondays)
		const weekOf = async (weekStart: string) => {
			const lists = allLists.filter(list => list.weekStart === weekStart)
			const isCovered = lists.some(({ state }) => state === 'published')
			const standIn = isCovered ? undefined : await readShippedList(db, weekStart)
			return {
				weekStart,
				lists,
				standIn: standIn ? await presentList(catalogue, standIn, editor) : null
			}
		}

		const inState = (state: ReportState) =>
			db.fn.countAll<number>().filterWhere('state', '=', state)
		const reports = await db
			.selectFrom('problemReports')
			.select([inState('new').as('new'), inState('in_progress').as('inProgress')])
			.executeTakeFirstOrThrow()

		return { days, notes, weeks: await Promise.all(mondays.map(weekOf)), reports }
	}
