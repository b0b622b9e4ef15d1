/** Epoch milliseconds, which is also how the database stores every time. */
export type Clock = () => number

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const toInstant = (time: number) => new Date(time).toISOString()

const MIN_TIME = Date.parse('0000-01-01T00:00:00.000Z')
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z')

/** Clamps to four-digit years. An offset can exceed them, and no reply could then hold the time. */
export const parseInstant = (instant: string) =>
	Math.min(Math.max(Date.parse(instant), MIN_TIME), MAX_TIME)

export const toDay = (time: number) => toInstant(time).slice(0, 10)

export const addDays = (day: string, days: number) => toDay(Date.parse(day) + days * DAY)

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY
