import { PostgresDialect } from 'kysely'
import pg from 'pg'

// Times and counts are bigint, and all fit in a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

// Unheard, a dropped connection crashes the process. The query that needs it reports the failure.
const keepRunning = () => undefined

export const postgresDialect = (connectionString: string) => {
	const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 })
	pool.on('error', keepRunning)
	pool.on('connect', client => client.on('error', keepRunning))
	return new PostgresDialect({ pool })
}
