import { DateTime } from 'luxon'
import type { Account } from '../accounts/account.ts'
import { addDays } from '../platform/clock.ts'

const BULLETIN_HOUR = 4

/** The local date, less a day before 04:00. It waits, and never goes back, for someone who flew west. */
export const bulletinDateAt = (
	time: number,
	account: Pick<Account, 'timeZone' | 'bulletinDate'>
) => {
	const local = DateTime.fromMillis(time, { zone: account.timeZone })
	const date = addDays(local.toFormat('yyyy-MM-dd'), local.hour < BULLETIN_HOUR ? -1 : 0)
	return account.bulletinDate && account.bulletinDate > date ? account.bulletinDate : date
}

/** When the bulletin after that of `date` is due. */
export const nextBulletinAt = (date: string, timeZone: string) =>
	DateTime.fromISO(addDays(date, 1), { zone: timeZone }).set({ hour: BULLETIN_HOUR }).toMillis()
