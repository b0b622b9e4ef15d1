import { randomUUID } from 'node:crypto'
import { LIMITS, type InteractionKind, type Medium } from '@tercet/contract'
import { allWorks } from '@tercet/server/catalogue/works.ts'
import { batchesOf } from '@tercet/server/platform/lists.ts'
import type { TestServer } from './server.ts'

export const worksOf = async (server: TestServer, medium?: Medium) => {
	const works = []
	for await (const work of allWorks(server.db)) {
		if (work.medium === (medium ?? work.medium)) works.push(work)
	}
	return works
}

/** Marks the works an hour apart, the first of them most recently. */
export const markAll = async (
	server: TestServer,
	person: Awaited<ReturnType<TestServer['signIn']>>,
	works: { id: string }[],
	kind: InteractionKind,
	latest = server.now()
) => {
	const changes = works.map(({ id }, position) => {
		const at = new Date(latest - position * 3_600_000).toISOString()
		return { id: randomUUID(), workId: id, kind, on: true, at }
	})
	for (const batch of batchesOf(changes, LIMITS.changesPerBatch)) {
		await person.post('/v1/interactions', { changes: batch })
	}
}
