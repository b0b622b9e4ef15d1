import type { DateOrder } from '@tercet/contract'
import { DateTime, Info } from 'luxon'
import { fold } from '../../catalogue/names.ts'
import { DAY, MINUTE, toDay } from '../../platform/clock.ts'
import { readSerialDate, SPREADSHEET_EPOCH } from '../../platform/files/serialDate.ts'

const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)(?:[-/.] ?(\d\d?)\.?)?)?$/
const THREE_NUMBERS = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d\d?|\d{4})\.?$/
const CJK_DATE = /^(\d{4})[年년] ?(\d\d?)[月월] ?(\d\d?)[日일]$/
const WEEKDAY_FIRST = /^\w{3} (\w{3}) +(\d\d?) [\d:]{8} (\d{4})$/
const TIME = /,?[ T](\d\d?):(\d\d)(:\d\d(?:\.\d+)?)? ?([AP]M)? ?(?:Z|UTC|([+-]\d\d:?\d\d))?$/i
const MIDNIGHT = /[ T](0?0:00(:00)?|12:00(:00)? ?AM)$/i
const LONGEST_DATE = 60

/** `year-first` is for two-digit years, as in the Korean "24. 12. 30.". It is never asked about. */
type FieldOrder = DateOrder | 'year-first'

const MONTH_LOCALES = [
	'en',
	'en-GB',
	'da',
	'de',
	'es',
	'fr',
	'it',
	'nb',
	'nl',
	'pl',
	'pt',
	'sv',
	'tr'
]
const MONTH_NUMBERS = new Map(
	MONTH_LOCALES.flatMap(locale =>
		(['long', 'short'] as const).flatMap(length =>
			Info.monthsFormat(length, { locale }).map(
				(name, index) => [fold(name).replace('.', ''), String(index + 1)] as const
			)
		)
	)
)

const realDay = (year: string, month = '1', day = '1') => {
	if (year.length !== 2 && year.length !== 4) return undefined
	const text = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
	const time = Date.parse(text)
	return time > SPREADSHEET_EPOCH && toDay(time) === text ? text : undefined
}

/** Reads a date that names its month: "31-janv.-25", "Friday, January 31, 2025". */
const readNamedMonthDay = (text: string) => {
	const words = fold(text).match(/\p{L}+/gu) ?? []
	// The last match, since a weekday such as the French "mar." can precede the month.
	const month = words.map(word => MONTH_NUMBERS.get(word)).findLast(Boolean)
	const [first, second, ...others] = text.match(/\d+/g) ?? []
	if (!month || !first || !second || others.length > 0) return undefined
	return first.length === 4 ? realDay(first, month, second) : realDay(second, month, first)
}

const readDay = (written: string, order: FieldOrder) => {
	if (!written || written.length > LONGEST_DATE) return undefined
	const text = written.replace(WEEKDAY_FIRST, '$2 $1 $3').replace(TIME, '')
	const [, year, month, day] = YEAR_FIRST.exec(text) ?? CJK_DATE.exec(text) ?? []
	if (year) return realDay(year, month, day)
	const [, first, second, last] = THREE_NUMBERS.exec(text) ?? []
	if (first && last) {
		if (order === 'year-first') return realDay(first, second, last)
		return order === 'day-first' ? realDay(last, second, first) : realDay(last, first, second)
	}
	const serial = readSerialDate(text)
	return serial ? toDay(serial) : readNamedMonthDay(text)
}

/**
 * The order of day and month that a file's dates allow, or nothing if either would do.
 * In a file that runs newest first, the wrong order is likely to break the run.
 */
export const settleOrder = (
	dates: string[],
	now: number,
	runsNewestFirst: boolean
): FieldOrder | undefined => {
	const tomorrow = toDay(now + DAY)
	const readAll = (order: FieldOrder) =>
		dates.flatMap(date => readDay(date, order) ?? []).filter(day => day <= tomorrow)
	const [byDay, byMonth] = [readAll('day-first'), readAll('month-first')]
	if (readAll('year-first').length > Math.max(byDay.length, byMonth.length)) return 'year-first'
	if (byDay.join() === byMonth.join()) return 'day-first'
	const keepsRun = (days: string[]) =>
		runsNewestFirst && days.every((day, at) => day >= (days[at + 1] ?? ''))
	const lead = byDay.length - byMonth.length || Number(keepsRun(byDay)) - Number(keepsRun(byMonth))
	if (lead === 0) return undefined
	return lead > 0 ? 'day-first' : 'month-first'
}

/** Nobody who writes dates with dots puts the month first. */
export const likeliestOrder = (dates: string[], country: string): DateOrder =>
	country === 'US' && dates.some(date => date.includes('/')) ? 'month-first' : 'day-first'

const readInstant = (day: string, [, hour, minute, second = '', half, offset = 'Z']: string[]) => {
	const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour)
	return Date.parse(`${day}T${String(hours).padStart(2, '0')}:${minute}${second}${offset}`)
}

/** A time is in UTC. A bare day is the person's noon, which is the same day nearly everywhere. */
export const createTimeReader = (order: FieldOrder, zone: string, now: number) => {
	// Looking up an offset is slow, and an hour either side of noon is the same day.
	const offsets = new Map<string, number>()
	const noonOf = (day: string) => {
		const month = day.slice(0, 'YYYY-MM'.length)
		const offset = offsets.get(month) ?? DateTime.fromISO(`${month}-15`, { zone }).offset
		offsets.set(month, offset)
		return Date.parse(`${day}T12:00Z`) - Math.round(offset * MINUTE)
	}

	const timeOn = (day: string, text: string) => {
		const serial = readSerialDate(text)
		if (serial && serial % DAY > 0) return serial
		// A spreadsheet writes a bare day as midnight.
		const clock = TIME.exec(text.replace(MIDNIGHT, ''))
		return clock ? readInstant(day, clock) : noonOf(day)
	}

	return (text: string) => {
		const day = readDay(text, order)
		if (!day) return null
		const time = timeOn(day, text)
		return time <= now + DAY ? time : null
	}
}
