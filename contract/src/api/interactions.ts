import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { LIMITS } from '../limits.ts'
import type { Medium } from '../taxonomy/index.ts'
import { Cursor, Id, Instant, pageOf } from '../values.ts'

export const InteractionKind = z.enum(['like', 'dislike', 'watched', 'read', 'watchlist'])
export type InteractionKind = z.infer<typeof InteractionKind>

export const finishedKind = (medium: Medium) => (medium === 'book' ? 'read' : 'watched')

/** Turning a kind on turns this other one off. */
export const DISPLACED_KIND: Partial<Record<InteractionKind, InteractionKind>> = {
	like: 'dislike',
	dislike: 'like',
	watched: 'watchlist',
	read: 'watchlist'
}

export const Interaction = z.object({
	workId: z.string(),
	kind: InteractionKind,
	createdAt: Instant
})
export type Interaction = z.infer<typeof Interaction>

export const InteractionChange = z.object({
	id: z.guid(),
	workId: Id,
	kind: InteractionKind,
	on: z.boolean(),
	at: Instant,
	undo: z.boolean().optional().describe('What it turns back on keeps the date that it had')
})
export type InteractionChange = z.infer<typeof InteractionChange>

export const RefusedChange = z.object({
	id: z.string(),
	code: z.enum(['unknown-work', 'wrong-medium'])
})
export type RefusedChange = z.infer<typeof RefusedChange>

export const interactionEndpoints = {
	changeInteractions: {
		method: 'POST',
		path: '/v1/interactions',
		summary: 'Turn interactions on or off. Replay is harmless and the later change wins',
		access: 'user',
		body: z.object({
			changes: z
				.array(InteractionChange)
				.max(LIMITS.changesPerBatch, `Send at most ${LIMITS.changesPerBatch} changes at a time.`)
		}),
		reply: z.object({ refused: z.array(RefusedChange) })
	},
	listInteractions: {
		method: 'GET',
		path: '/v1/interactions',
		summary: 'The interactions that are now on, newest first',
		access: 'user',
		query: z.object({ cursor: Cursor.optional() }),
		reply: pageOf(Interaction)
	}
} as const satisfies Record<string, Endpoint>
