/** Epoch milliseconds, which is also how the database stores every time. */
export type Clock = () => number

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const toInstant = (time: number) => new Date(time).toISOString()

export const toDay = (time: number) => toInstant(time).slice(0, 10)

export const addDays = (day: string, days: number) => toDay(Date.parse(day) + days * DAY)

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY
