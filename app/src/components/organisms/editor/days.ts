import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

const DAY_PATTERN = 'yyyy-MM-dd'

export const today = () => format(Date.now(), DAY_PATTERN)

export const daysAfter = (day: string, days: number) =>
	format(addDays(parseISO(day), days), DAY_PATTERN)

export const daysFrom = (from: string, to: string) =>
	differenceInCalendarDays(parseISO(to), parseISO(from))
