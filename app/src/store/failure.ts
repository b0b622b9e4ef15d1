import { Problem } from '@tercet/contract'
import type { z } from 'zod'

const Failure = Problem.pick({ status: true, code: true, detail: true, retryAfterSeconds: true })

/** Why a call failed. `status` is 0 when no reply came, and `detail` is fit to show. */
export type Failure = z.infer<typeof Failure>

export const TIMED_OUT: Failure = {
	status: 0,
	code: 'timed-out',
	detail: 'Tercet took too long to answer.'
}

export const UNREACHABLE: Failure = {
	status: 0,
	code: 'unreachable',
	detail: 'Tercet cannot be reached. Check your connection.'
}

const UNEXPECTED: Failure = {
	status: 500,
	code: 'unexpected',
	detail: 'Something went wrong on our side.'
}

export const failureOf = (error: unknown) => Failure.safeParse(error).data ?? UNEXPECTED

/** True if the server may have acted: no reply came, or a 5xx did, perhaps from a proxy. */
export const isOutcomeUnknown = (error: unknown) => {
	const { status } = failureOf(error)
	return status === 0 || status >= 500
}
