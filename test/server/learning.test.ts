import { openLearning } from '@tercet/server/learning/learning.ts'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

let server
beforeAll(async () => {
	server = await startTestServer({ works: inventWorks(30, () => ({ genres: ['drama'] })) })
})
afterAll(() => server.close())

test('picks learn from other people, in every process, and forget a deleted account', async () => {
	const { index } = server.features.catalogue.snapshot()
	const otherProcess = await openLearning(server)
	const linksElsewhere = async () => {
		await otherProcess.jobs.find(job => job.everywhere).run(new AbortController().signal)
		return otherProcess.affinitiesFor(index)?.links.values.length ?? 0
	}
	await server.runJob('train')
	expect(await linksElsewhere()).toBe(0)

	const first = await server.findWork('Invented film no3')
	const second = await server.findWork('Invented film no17')
	const fans = [await server.signIn(), await server.signIn()]
	for (const fan of fans) {
		await fan.mark(first.id, 'like')
		await fan.mark(second.id, 'like')
	}
	await server.runJob('train')
	expect(await linksElsewhere()).toBe(2)

	const newcomer = await server.signIn()
	await newcomer.mark(first.id, 'like')
	const [film] = (await newcomer.get('/v1/bulletin')).entries
	expect(film.work.id).toBe(second.id)

	await fans[0].delete('/v1/me')
	await server.runJob('train')
	expect(await linksElsewhere()).toBe(0)
})
