import { SECOND } from './clock.ts'
import { Refusal } from './refusal.ts'

const databaseUnavailable = () =>
	new Refusal(503, 'database-unavailable', 'The database cannot be reached. Try again shortly.')

const diskFull = () =>
	new Refusal(503, 'disk-full', 'The server cannot write to its disk, which may be full.')

// The five-character codes are PostgreSQL's: https://www.postgresql.org/docs/current/errcodes-appendix.html
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR|53100)/
const NO_DATABASE = /^(ECONNRESET|EPIPE|ETIMEDOUT|SQLITE_BUSY|0800.|53300|57P0.)/

// The driver gives these no code.
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error)/

/** What to tell a caller about a fault that passes once its cause does, if `error` is one. */
export const asOutage = (error: unknown): Refusal | undefined => {
	if (!(error instanceof Object)) return undefined
	const { code = '', message = '', cause } = error as Partial<NodeJS.ErrnoException>
	if (NO_ROOM.test(code)) return diskFull()
	if (NO_DATABASE.test(code) || CONNECTION_LOST.test(message)) return databaseUnavailable()
	return asOutage(cause)
}

/** How long to wait after this many failures in a row, so that an outage cannot flood the log. */
export const pauseAfter = (failures: number) => Math.min(failures, 30) * SECOND
