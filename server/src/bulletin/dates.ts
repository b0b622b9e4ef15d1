import { LRUCache } from 'lru-cache'
import { DateTime } from 'luxon'
import type { Account } from '../accounts/account.ts'
import { addDays } from '../platform/clock.ts'
import { localTime } from '../platform/localTime.ts'

const BULLETIN_HOUR = 4

/** The local date, less a day before 04:00. It waits, and never goes back, for someone who flew west. */
export const bulletinDateAt = (
	time: number,
	account: Pick<Account, 'timeZone' | 'bulletinDate'>
) => {
	const { day, hour } = localTime(time, account.timeZone)
	const date = hour < BULLETIN_HOUR ? addDays(day, -1) : day
	return account.bulletinDate && account.bulletinDate > date ? account.bulletinDate : date
}

const dueTimes = new LRUCache<string, number, { date: string; zone: string }>({
	max: 1000,
	memoMethod: (_key, _stale, { context: { date, zone } }) =>
		DateTime.fromISO(addDays(date, 1), { zone }).set({ hour: BULLETIN_HOUR }).toMillis()
})

/** When the bulletin after that of `date` is due. */
export const nextBulletinAt = (date: string, zone: string) =>
	dueTimes.memo(`${zone} ${date}`, { context: { date, zone } })
