import type { FastifyBaseLogger } from 'fastify'
import { pino, type DestinationStream } from 'pino'
import type { Settings } from './settings.ts'

export type Log = FastifyBaseLogger

// Drivers hang row values and recipients on their errors, so only these fields are kept.
const describeError = ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack })

// Unheard, a full disk or a closed pipe behind the log would crash the process.
process.stderr.on('error', () => undefined)

export const createLog = (level: Settings['LOG_LEVEL'], destination?: DestinationStream): Log =>
	pino(
		{ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
		destination ?? process.stderr
	)
