import { DateTime } from 'luxon'
import type { Account } from '../accounts/account.ts'
import { addDays } from '../platform/clock.ts'

export const mondayOf = (day: string) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7))

export const addWeeks = (day: string, weeks: number) => addDays(day, 7 * weeks)

export const localDayAt = (time: number, { timeZone }: Pick<Account, 'timeZone'>) =>
	DateTime.fromMillis(time, { zone: timeZone }).toFormat('yyyy-MM-dd')
