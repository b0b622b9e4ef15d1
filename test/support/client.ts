import { randomUUID } from 'node:crypto'
import type { InteractionKind, ProfileChange, User } from '@tercet/contract'
import type { Inbox } from './inbox.ts'

export const createClient = (url: string, token?: string) => {
	const send = async (method: string, path: string, body?: unknown) => {
		const isForm = body instanceof FormData
		const response = await fetch(url + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(!isForm && { 'content-type': 'application/json' })
			},
			body: isForm ? body : JSON.stringify(body)
		})
		const { status, headers } = response
		const isJson = headers.get('content-type')?.includes('json')
		return { status, headers, body: await (isJson ? response.json() : response.text()) }
	}

	const succeeding = (method: string) => async (path: string, body?: unknown) => {
		const reply = await send(method, path, body)
		if (reply.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`)
		return reply.body
	}

	return {
		/** The status, headers and body, whatever they are. The others give the body or throw. */
		send,
		get: succeeding('GET'),
		post: succeeding('POST'),
		put: succeeding('PUT'),
		patch: succeeding('PATCH'),
		delete: succeeding('DELETE')
	}
}

export type Profile = ProfileChange & { email?: string; serviceIds?: string[] }

/** Signs in with a mailed code, as anyone does, and then sets the profile. */
export const signIn = async (
	{ url, inbox, now = Date.now }: { url: string; inbox: Inbox; now?: () => number },
	{ email = `${randomUUID()}@tercet.example`, serviceIds, ...profile }: Profile = {}
) => {
	const stranger = createClient(url)
	await stranger.post('/v1/sign-in/code', { email })
	const code = inbox.codeFor(email)
	const { token, user } = (await stranger.post('/v1/sign-in', { email, code })) as {
		token: string
		user: User
	}

	const client = createClient(url, token)
	await client.patch('/v1/me', { displayName: 'Test Viewer', onboardingDone: true, ...profile })
	if (serviceIds) await client.put('/v1/me/services', { serviceIds })

	const mark = (workId: string, kind: InteractionKind, on = true) =>
		client.post('/v1/interactions', {
			changes: [{ id: randomUUID(), workId, kind, on, at: new Date(now()).toISOString() }]
		})

	return { ...client, id: user.id, email, token, mark }
}
