import { randomUUID } from 'node:crypto'
import { expect, vi } from 'vitest'

const WORKS_PER_STEP = 3
const FIRST_STEP_AT = Date.parse('2026-01-01')

/**
 * A person whose every step, one request, likes some works and takes back the step before. What a
 * server holds then shows which step came last, and whether any was lost or stored in part.
 */
const createWriter = (person, workIds: string[]) => {
	const worksOf = (step: number) =>
		Array.from(
			{ length: step > 0 ? WORKS_PER_STEP : 0 },
			(_, place) => workIds[(step * WORKS_PER_STEP + place) % workIds.length]
		)

	const writer = {
		person,
		acknowledged: 0,
		changesUpTo: (step: number) => Math.max(2 * step - 1, 0) * WORKS_PER_STEP,

		async write(server) {
			const step = writer.acknowledged + 1
			const at = new Date(FIRST_STEP_AT + step).toISOString()
			const turn = on => workId => ({ id: randomUUID(), workId, kind: 'like', on, at })
			const changes = [...worksOf(step - 1).map(turn(false)), ...worksOf(step).map(turn(true))]
			const reply = await server.as(person).send('POST', '/v1/interactions', { changes })
			if (reply.status === 200) writer.acknowledged = step
			return reply
		},

		/** The last step that the server holds. It fails unless that step stands whole and alone. */
		async stepHeldBy(server) {
			const { items } = await server.as(person).get('/v1/interactions')
			const step = items.length > 0 ? Date.parse(items[0].createdAt) - FIRST_STEP_AT : 0
			expect(items.map(({ workId }) => workId).sort()).toEqual(worksOf(step).sort())
			return step
		}
	}
	return writer
}

export const signInWriters = async (site, server, count = 4) => {
	const workIds = (await site.rows('works')).map(({ id }) => id)
	const people = await Promise.all(Array.from({ length: count }, () => server.signIn()))
	return people.map(person => createWriter(person, workIds))
}

/** Has them all write without a pause, until stopped or until the server is gone. */
export const keepWriting = (writers, server) => {
	const replies = []
	let isWanted = true
	const loops = Promise.allSettled(
		writers.map(async writer => {
			while (isWanted) replies.push(await writer.write(server))
		})
	)
	return {
		/** Waits for `count` more replies with this status. */
		async untilAnswered(status: number, count: number) {
			const { length } = replies
			const isEnough = () =>
				replies.slice(length).filter(reply => reply.status === status).length >= count
			await vi.waitUntil(isEnough, { timeout: 60_000, interval: 2 })
		},

		async stop() {
			isWanted = false
			await loops
			return replies
		}
	}
}

export const expectNothingLost = async (writers, server) => {
	for (const writer of writers) {
		expect(await writer.stepHeldBy(server)).toBeGreaterThanOrEqual(writer.acknowledged)
	}
}
