import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWork, offer } from '../support/works.ts'

const film = (title: string, ...availability) => inventWork('film', title, { availability })

const WORKS = [
	film('Here', offer('netflix')),
	film('Elsewhere', offer('prime-video')),
	film('Coming'),
	film('For Rent'),
	inventWork('book', 'Paper')
]
const server = await startTestServer({ works: WORKS })
afterAll(() => server.close())

const saveAll = async (serviceIds: string[]) => {
	const person = await server.signIn({ country: 'US', serviceIds, onlyMyServices: false })
	for (const { title } of WORKS) await person.mark((await server.findWork(title)).id, 'watchlist')
	return person
}

const arrivalsOf = async person =>
	(await person.get('/v1/me/arrivals')).works.map(({ title }) => title).sort()

test('a new subscription brings its saved titles, until they are seen or unsaved', async () => {
	const person = await saveAll([])
	await person.put('/v1/me/services', { serviceIds: ['netflix', 'prime-video'] })
	expect(await arrivalsOf(person)).toEqual(['Elsewhere', 'Here'])
	await person.post('/v1/me/arrivals/seen', { workIds: [(await server.findWork('Here')).id] })
	expect(await arrivalsOf(person)).toEqual(['Elsewhere'])
	await person.mark((await server.findWork('Elsewhere')).id, 'watched')
	expect(await arrivalsOf(person)).toEqual([])
})

test('a refresh brings only what a subscription in their country newly covers', async () => {
	const person = await saveAll(['netflix'])
	await server.importWorks([
		film('Coming', offer('netflix')),
		film('For Rent', offer('netflix', { type: 'rent' }), offer('netflix', { country: 'GB' }))
	])
	expect(await arrivalsOf(person)).toEqual(['Coming'])
})
