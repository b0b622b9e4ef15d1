import { STATUS_CODES } from 'node:http'
import { Problem } from '@tercet/contract'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { asOutage } from '../outages.ts'
import { Refusal } from '../refusal.ts'

const PROBLEM_TYPE = 'application/problem+json'

export const PROBLEM_RESPONSE = {
	description: 'What went wrong',
	content: { [PROBLEM_TYPE]: { schema: Problem } }
}

const explain = (error: FastifyError, request: FastifyRequest) => {
	const [fault] = error.validation ?? []
	if (fault) {
		const field = fault.instancePath.slice(1).replaceAll('/', '.')
		return new Refusal(400, 'invalid-input', [field, fault.message].filter(Boolean).join(': '))
	}
	if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
		const limit = request.routeOptions.bodyLimit / 1024
		return new Refusal(413, 'too-large', `A request can hold at most ${limit} kB.`)
	}
	if (error.statusCode && error.statusCode < 500) {
		return new Refusal(error.statusCode, 'invalid-request', error.message)
	}
	const outage = asOutage(error)
	const cause = outage ? { outage: outage.code, cause: error.code } : { err: error }
	request.log.error({ route: request.routeOptions.url, ...cause }, 'request failed')
	return (
		outage ??
		new Refusal(500, 'server-error', 'Something went wrong on our side. Try again shortly.')
	)
}

export const sendProblem = (
	error: FastifyError | Refusal,
	request: FastifyRequest,
	reply: FastifyReply
) => {
	const { status, code, message, retryAfterSeconds } =
		error instanceof Refusal ? error : explain(error, request)
	if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
	if (status === 401) reply.header('www-authenticate', 'Bearer')
	const title = STATUS_CODES[status] ?? 'Error'
	const problem = { type: 'about:blank', title, status, code, detail: message, retryAfterSeconds }
	reply
		.status(status)
		.type(PROBLEM_TYPE)
		.header('cache-control', 'no-store')
		.send(problem satisfies Problem)
}
