import { successStatus, type Endpoint, type InputOf, type ReplyOf } from '@tercet/contract'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { Account } from '../../accounts/account.ts'
import { Refusal } from '../refusal.ts'
import { Encoded } from './encoded.ts'
import { PROBLEM_RESPONSE } from './problems.ts'
import { createUploadReader } from './uploads.ts'

export type Call<E extends Endpoint> = InputOf<E> & {
	user: E['access'] extends 'public' ? undefined : Account
	request: FastifyRequest
	reply: FastifyReply
}

type Answer<E extends Endpoint> = E extends { reply: z.ZodType } ? ReplyOf<E> | Encoded : unknown

export type Route = <E extends Endpoint>(
	endpoint: E,
	answer: (call: Call<E>) => Answer<E> | Promise<Answer<E>>
) => void

export type Authenticate = (token: string) => Promise<Account | undefined>

export const bearerToken = ({ headers }: FastifyRequest) =>
	/^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? ''

const sendEncoded = (reply: FastifyReply, { bytes, type, fileName }: Encoded) => {
	if (fileName) reply.header('content-disposition', `attachment; filename="${fileName}"`)
	return reply.type(`${type}; charset=utf-8`).send(bytes)
}

/** Serves the contract's endpoints: access first, then the shapes, then the answer. */
export const createRoute = (http: FastifyInstance, authenticate: Authenticate): Route => {
	http.decorateRequest('user')
	const readUpload = createUploadReader()

	const admit = (access: Endpoint['access']) => async (request: FastifyRequest) => {
		const user = await authenticate(bearerToken(request))
		if (!user) throw new Refusal(401, 'signed-out', 'Sign in to continue.')
		if (access === 'editor' && user.role !== 'editor') {
			throw new Refusal(403, 'editors-only', 'Only editors can do that.')
		}
		request.setDecorator('user', user)
	}

	return (endpoint, answer) => {
		const { method, path, summary, access, params, query, body, upload, reply: shape } = endpoint
		const status = successStatus(endpoint)
		http.route({
			method,
			url: path,
			schema: {
				summary,
				security: access === 'public' ? [] : [{ bearer: [] }],
				...(params && { params }),
				...(query && { querystring: query }),
				...(body && { body }),
				...(upload && { consumes: ['multipart/form-data'] }),
				response: { [status]: shape ?? z.undefined(), default: PROBLEM_RESPONSE }
			},
			onRequest: access === 'public' ? [] : [admit(access)],
			preValidation: upload
				? (request, reply) => readUpload(reply, upload, request.getDecorator<Account>('user').id)
				: [],
			handler: async (request, reply) => {
				const { params, query, body } = request
				const call = { params, query, body, user: request.getDecorator('user'), request, reply }
				reply.header('cache-control', 'no-store')
				const result = await answer(call as Call<typeof endpoint>)
				if (result instanceof Encoded) return sendEncoded(reply.status(status), result)
				return reply.status(status).send(shape ? result : undefined)
			}
		})
	}
}
