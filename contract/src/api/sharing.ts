import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Cursor, Id, Instant, pageOf } from '../values.ts'
import { Work } from './works.ts'

export const DEAD_LINK = {
	title: 'This link is no longer valid',
	hint: 'Check that it was copied whole, or ask your friend to send it again.'
} as const

/** The same path follows the server's address and the app's own scheme. */
export const sharePath = <Token extends string>(token: Token) => `s/${token}` as const

export const APP_SCHEME = 'tercet://'

export const SharedWork = z.object({ work: Work, senderName: z.string() })
export type SharedWork = z.infer<typeof SharedWork>

export const ReceivedShare = SharedWork.extend({ shareId: z.string(), openedAt: Instant })
export type ReceivedShare = z.infer<typeof ReceivedShare>

// Any text is let in, so that a link cut short is "no longer valid" like any other.
const Link = z.object({ token: z.string() })

export const sharingEndpoints = {
	createShare: {
		method: 'POST',
		path: '/v1/shares',
		summary: 'Make a link to a work',
		access: 'user',
		body: z.object({ workId: Id }),
		reply: z.object({ token: z.string(), url: z.string() })
	},
	getShare: {
		method: 'GET',
		path: '/v1/shares/:token',
		summary: 'Preview a link',
		access: 'public',
		params: Link,
		reply: SharedWork
	},
	openShare: {
		method: 'POST',
		path: '/v1/shares/:token/open',
		summary: 'Open a link and keep it for the caller. Opening it again adds nothing',
		access: 'user',
		params: Link,
		reply: SharedWork
	},
	listReceivedShares: {
		method: 'GET',
		path: '/v1/me/received-shares',
		summary: 'The links that the caller has opened, newest first',
		access: 'user',
		query: z.object({ cursor: Cursor.optional() }),
		reply: pageOf(ReceivedShare)
	}
} as const satisfies Record<string, Endpoint>
