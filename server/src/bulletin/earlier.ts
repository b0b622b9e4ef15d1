import { Day, LIMITS } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { readNoteAuthors } from '../editorial/notes/noteRows.ts'
import { addDays } from '../platform/clock.ts'
import { cutPage, readCursor } from '../platform/cursor.ts'
import { unique } from '../platform/lists.ts'
import type { Platform } from '../platform/platform.ts'
import { bulletinDateAt } from './dates.ts'
import { readCurrentEntries } from './entryRows.ts'
import { byMedium, presentNote } from './presentBulletin.ts'

const DAYS_A_PAGE = 15

export const createEarlierBulletins = ({ db, now }: Platform, catalogue: Catalogue) => ({
	async list(account: Account, cursor?: string) {
		const today = bulletinDateAt(now(), account)
		const from = addDays(today, -LIMITS.daysWithoutRepeats)
		const rows = await readCurrentEntries(db, account.id, from, readCursor(cursor, Day) ?? today)
		const dates = unique(rows.map(({ date }) => date))
		const { page, next } = cutPage(dates, DAYS_A_PAGE, date => date)
		const shown = await catalogue.attachWorks(
			rows.filter(({ date }) => page.includes(date)),
			account
		)
		const authorOf = await readNoteAuthors(db, shown)
		const items = page.map(date => ({
			date,
			entries: shown
				.filter(row => row.date === date)
				.map(row => ({ medium: row.medium, work: row.work, note: presentNote(row, authorOf(row)) }))
				.sort(byMedium)
		}))
		return { items, next }
	}
})
