import type { Account } from '../accounts/account.ts'
import { addDays } from '../platform/clock.ts'
import { localTime } from '../platform/localTime.ts'

export const mondayOf = (day: string) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7))

export const addWeeks = (day: string, weeks: number) => addDays(day, 7 * weeks)

export const localDayAt = (time: number, { timeZone }: Pick<Account, 'timeZone'>) =>
	localTime(time, timeZone).day
