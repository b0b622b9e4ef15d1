import { MEDIA } from '@tercet/contract'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const SUBJECTS = ['heist', 'courtroom', 'gangster']

let server
beforeAll(async () => {
	const works = inventWorks(21, position => ({
		genres: ['crime'],
		subcategories: [SUBJECTS[position % SUBJECTS.length]]
	}))
	server = await startTestServer({ works })
})
afterAll(() => server.close())

test('a like, a dislike and an undo each shape the very next ranking', async () => {
	const person = await server.signIn()
	const heist = await server.findWork('Invented film no0')
	const subjects = async () => {
		const { results } = await person.post('/v1/wizard', { medium: 'film', genres: ['crime'] })
		return results.flatMap(({ work }) => work.subcategories)
	}
	const before = await subjects()

	await person.mark(heist.id, 'like')
	expect(await subjects()).toEqual(Array(5).fill('heist'))
	await person.mark(heist.id, 'dislike')
	expect(await subjects()).not.toContain('heist')
	await person.mark(heist.id, 'dislike', false)
	expect(await subjects()).toEqual(before)
})

test('works like one span the media, and leave out what the person disliked', async () => {
	const person = await server.signIn()
	const heist = await server.findWork('Invented film no0')
	const similar = async () => (await person.get(`/v1/works/${heist.id}/similar`)).works

	const works = await similar()
	expect(new Set(works.map(work => work.medium))).toEqual(new Set(MEDIA))
	expect(works.flatMap(work => work.subcategories)).toEqual(Array(12).fill('heist'))

	await person.mark(works[0].id, 'dislike')
	expect(await similar()).not.toContainEqual(works[0])
})
