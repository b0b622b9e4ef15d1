import type { PostgresPool } from 'kysely'
import pg from 'pg'
import { SECOND } from '../clock.ts'

// Times and counts are bigint, and all fit in a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

// Unheard, a dropped connection crashes the process. The query that needs it reports the failure.
const keepRunning = () => undefined

/** Gives the many ways of not reaching the server the one code that SQL has for it. */
const failToConnect = (error: NodeJS.ErrnoException) => {
	if (error instanceof pg.DatabaseError) throw error
	const reason = error.message || error.code
	throw Object.assign(new Error(`No connection to PostgreSQL: ${reason}`), { code: '08001' })
}

export const createPostgresPool = (connectionString: string): PostgresPool => {
	const pool = new pg.Pool({
		connectionString,
		connectionTimeoutMillis: 5 * SECOND,
		// A query would otherwise wait for ever on a machine that vanished.
		keepAlive: true,
		keepAliveInitialDelayMillis: 10 * SECOND
	})
	pool.on('error', keepRunning)
	pool.on('connect', client => client.on('error', keepRunning))
	return { connect: () => pool.connect().catch(failToConnect), end: () => pool.end() }
}
