import { STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'
import { Problem } from '@tercet/contract'
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify'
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

const toProblem = ({ status, code, message, retryAfterSeconds }: Refusal): Problem => {
	const title = STATUS_CODES[status] ?? 'Error'
	return { type: 'about:blank', title, status, code, detail: message, retryAfterSeconds }
}

export const sendProblem = (
	error: FastifyError | Refusal,
	request: FastifyRequest,
	reply: FastifyReply
) => {
	const problem = toProblem(error instanceof Refusal ? error : explain(error, request))
	const { status, retryAfterSeconds } = problem
	if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
	if (status === 401) reply.header('www-authenticate', 'Bearer')
	reply.status(status).type(PROBLEM_TYPE).header('cache-control', 'no-store').send(problem)
}

/** Fastify's own answer does not say that it hangs up, so a proxy's next request would be lost. */
export const refuseUnreadableRequest = ({ code }: ConnectionError, socket: Socket) => {
	const problem = toProblem(
		code === 'HPE_HEADER_OVERFLOW'
			? new Refusal(431, 'too-large', 'The address or the headers are too long.')
			: new Refusal(400, 'invalid-request', 'The request did not arrive whole.')
	)
	const body = JSON.stringify(problem)
	const head = [
		`HTTP/1.1 ${problem.status} ${problem.title}`,
		'connection: close',
		`content-type: ${PROBLEM_TYPE}`,
		`content-length: ${Buffer.byteLength(body)}`
	]
	if (socket.writable) socket.write([...head, '', body].join('\r\n'))
	socket.destroy()
}
