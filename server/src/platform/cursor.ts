import type { z } from 'zod'
import { Refusal } from './refusal.ts'

export const readCursor = <Position>(cursor: string | undefined, shape: z.ZodType<Position>) => {
	if (!cursor) return undefined
	try {
		return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
	} catch {
		throw new Refusal(400, 'invalid-cursor', 'That page marker is not one we gave out.')
	}
}

/** Cuts rows read with `limit(size + 1)` into a page and the cursor of the next. */
export const cutPage = <Row>(rows: Row[], size: number, positionOf: (last: Row) => unknown) => {
	const page = rows.slice(0, size)
	const last = rows.length > size ? page.at(-1) : undefined
	const next = last && Buffer.from(JSON.stringify(positionOf(last))).toString('base64url')
	return { page, next: next ?? null }
}
