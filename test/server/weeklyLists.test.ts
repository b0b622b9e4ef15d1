import { endpoints } from '@tercet/contract'
import { setRole } from '@tercet/server/editorial/roles.ts'
import { addDays } from '@tercet/server/platform/clock.ts'
import { afterAll, beforeEach, expect, test } from 'vitest'
import shipped from '../../server/data/lists.json' with { type: 'json' }
import { signInEditor } from '../support/editors.ts'
import { startTestServer } from '../support/server.ts'
import { starterLines } from '../support/starter.ts'
import { callEndpoint, rowsHolding } from '../support/tour.ts'

const THIS_WEEK = '2027-01-04'
const NEXT_WEEK = '2027-01-11'

const listed = starterLines.filter(line => shipped.some(({ works }) => line.externalId in works))
const server = await startTestServer({ works: listed })
afterAll(server.close)

const [editor, viewer] = [await signInEditor(server), await server.signIn()]
const workIds = server.features.catalogue.snapshot().index.ids.slice(0, 6)
const CONTENT = { title: 'Six of the best', theme: 'All famous.', weekStart: THIS_WEEK, workIds }

beforeEach(async () => {
	server.clock.set('2027-01-07T12:00:00Z')
	await server.db.deleteFrom('curatedLists').execute()
})

const draft = (content = {}, author = editor) =>
	author.post('/v1/editor/lists', { ...CONTENT, ...content })

const publish = async (content = {}, author = editor) => {
	const { id, version } = await draft(content, author)
	return author.post(`/v1/editor/lists/${id}/publish`, { version })
}

const titlesFor = async (person = viewer) =>
	(await person.get('/v1/lists')).lists.map(({ title }) => title)

const readAll = async (person: typeof viewer, path: string, cursor = '') => {
	const { items, next } = await person.get(`${path}?cursor=${cursor}`)
	return next ? [...items, ...(await readAll(person, path, next))] : items
}

test('with no editor, 26 lists of 8 to 12 starter works in all three media take turns', async () => {
	const reader = await server.signIn()
	expect(new Set(shipped.map(({ title }) => title)).size).toBe(26)
	for (const [week, { title, works }] of [...shipped, shipped[0]].entries()) {
		const weekStart = addDays(THIS_WEEK, 7 * week)
		server.clock.set(`${weekStart}T00:00:00Z`)
		const { lists } = await reader.get('/v1/lists')
		expect(lists).toMatchObject([{ title, weekStart, credit: 'Tercet' }])
		expect(lists[0].works.map(work => work.title)).toEqual(Object.values(works))
		expect(lists[0].works.length).toBeOneOf([8, 9, 10, 11, 12])
		expect(new Set(lists[0].works.map(work => work.medium)).size).toBe(3)
	}
})

test('a published list takes the place of Tercet’s, until it is unpublished or deleted', async () => {
	const [standIn] = (await viewer.get('/v1/lists')).lists
	expect(await viewer.get(`/v1/lists/${standIn.id}`)).toEqual(standIn)

	const { id, version } = await publish()
	const { lists } = await viewer.get('/v1/lists')
	expect(lists).toMatchObject([{ id, credit: 'Test Editor', works: workIds.map(id => ({ id })) }])
	expect(JSON.stringify(lists)).not.toContain(editor.id)

	await editor.post(`/v1/editor/lists/${id}/unpublish`, { version })
	expect(await titlesFor()).toEqual([standIn.title])

	const second = await publish()
	await editor.delete(`/v1/editor/lists/${second.id}?version=${second.version}`)
	expect(await titlesFor()).toEqual([standIn.title])
})

test.each([
	['Pacific/Auckland', '+13:00'],
	['America/Los_Angeles', '-08:00']
])('in %s a list appears on Monday 00:00 and not before', async (timeZone, offset) => {
	const local = await server.signIn({ timeZone })
	const { id } = await publish({ weekStart: NEXT_WEEK })
	server.clock.set(`${NEXT_WEEK}T00:00:00${offset}`)
	expect(await titlesFor(local)).toEqual([CONTENT.title])
	expect((await local.send('GET', `/v1/lists/${id}`)).status).toBe(200)
	server.clock.advance(-1)
	expect(await titlesFor(local)).not.toContain(CONTENT.title)
	expect((await local.send('GET', `/v1/lists/${id}`)).status).toBe(404)
})

test('drafts and future lists cannot be reached by id or by a made-up page marker', async () => {
	const hidden = [
		await draft(),
		await draft({ weekStart: '2026-12-28' }),
		await publish({ weekStart: NEXT_WEEK })
	]
	for (const { id } of [...hidden, { id: `tercet-${NEXT_WEEK}` }]) {
		expect((await viewer.send('GET', `/v1/lists/${id}`)).status).toBe(404)
	}
	const cursor = Buffer.from('"2027-03-01"').toString('base64url')
	expect(JSON.stringify(await readAll(viewer, '/v1/lists/past', cursor))).not.toContain(
		CONTENT.title
	)
})

test('past weeks page back, with Tercet’s lists filling only the last eight', async () => {
	await publish({ weekStart: '2026-12-21' })
	await publish({ weekStart: '2025-06-02' })
	const past = await readAll(viewer, '/v1/lists/past')
	const eightWeeks = Array.from({ length: 8 }, (_, ago) => addDays(THIS_WEEK, -7 * (ago + 1)))
	expect(past.map(list => list.weekStart)).toEqual([...eightWeeks, '2025-06-02'])
	expect(past.filter(list => list.credit === 'Tercet')).toHaveLength(7)
})

test('editors page through every list once', async () => {
	const ids = []
	for (let count = 0; count < 12; count++) ids.push((await draft()).id)
	expect((await readAll(editor, '/v1/editor/lists')).map(({ id }) => id).sort()).toEqual(ids.sort())
})

test.each([
	[{ title: ' ' }, 'a title'],
	[{ theme: '', workIds: workIds.slice(2) }, 'a theme and 1 more work'],
	[{ workIds: workIds.map(() => workIds[0]) }, '4 more works'],
	[{ title: '', theme: '', workIds: [] }, 'a title, a theme and 5 works']
])(
	'a list that lacks something is neither published nor edited into that (%#)',
	async (gap, needs) => {
		const problem = {
			status: 400,
			code: 'list-incomplete',
			detail: `To be published, it needs ${needs}.`
		}
		const { id, version } = await draft(gap)
		expect(
			(await editor.send('POST', `/v1/editor/lists/${id}/publish`, { version })).body
		).toMatchObject(problem)

		const live = await publish()
		const edit = { ...CONTENT, ...gap, version: live.version }
		expect((await editor.send('PUT', `/v1/editor/lists/${live.id}`, edit)).body).toMatchObject(
			problem
		)
		expect(await editor.get(`/v1/editor/lists/${live.id}`)).toEqual(live)
	}
)

test.each([
	[{ weekStart: '2027-01-05' }, 400],
	[{ weekStart: 'soon' }, 400],
	[{ title: 'x'.repeat(81) }, 400],
	[{ workIds: ['nothing'] }, 404]
])('refuses a draft with %j', async (content, status) => {
	const reply = await editor.send('POST', '/v1/editor/lists', { ...CONTENT, ...content })
	expect(reply.status).toBe(status)
})

test('of two editors who save the same version, one is refused, while a retry is harmless', async () => {
	const { id, version } = await draft()
	const path = `/v1/editor/lists/${id}`
	const replies = await Promise.all(
		[editor, await signInEditor(server)].map(each =>
			each.send('PUT', path, { ...CONTENT, title: each.id, version })
		)
	)
	expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
	const won = replies.find(({ status }) => status === 200)?.body
	expect(await editor.put(path, { ...CONTENT, title: won.title, version })).toEqual(won)
	expect((await editor.send('POST', `${path}/publish`, { version })).status).toBe(409)
	expect((await editor.send('DELETE', `${path}?version=${version}`)).status).toBe(409)
	expect(await editor.get(path)).toEqual(won)
})

test('a work in a current list gets an editor boost, and one in a future list does not', async () => {
	const filmOfANewcomer = async () => (await (await server.signIn()).get('/v1/bulletin')).entries[0]
	const books = server.features.catalogue.snapshot().index.ids.slice(-5)
	await publish({ workIds: books })
	const plain = await filmOfANewcomer()

	await publish({ workIds: [plain.work.id, ...books], weekStart: NEXT_WEEK })
	expect((await filmOfANewcomer()).score.editor).toEqual(plain.score.editor)

	await publish({ workIds: [plain.work.id, ...books] })
	const boosted = await filmOfANewcomer()
	expect(boosted).toMatchObject({ work: { id: plain.work.id }, note: { generated: true } })
	expect(boosted.score.editor.value).toBeGreaterThan(plain.score.editor.value)
})

test('the fortnight shows which weeks have lists, and which of Tercet’s stand in', async () => {
	await draft()
	await publish({ weekStart: NEXT_WEEK })
	expect((await editor.get('/v1/editor/fortnight')).weeks).toMatchObject([
		{ weekStart: THIS_WEEK, lists: [{ state: 'draft' }], standIn: { title: shipped[0].title } },
		{ weekStart: NEXT_WEEK, lists: [{ state: 'published' }], standIn: null },
		{ weekStart: '2027-01-18', lists: [], standIn: { title: shipped[2].title } }
	])
})

test('a deleted editor’s published list stays without their name, and their draft goes', async () => {
	const leaver = await signInEditor(server, { displayName: 'Departing Editor' })
	const { id } = await publish({}, leaver)
	await draft({ title: 'Half a thought' }, leaver)
	await leaver.delete('/v1/me')
	expect((await viewer.get('/v1/lists')).lists).toMatchObject([{ id, credit: null }])
	expect(await rowsHolding(server, leaver.id, 'Departing Editor', 'Half a thought')).toEqual([])
})

test('an unpublished list survives the deletion of an editor who is not its author', async () => {
	const { id, version } = await publish()
	const otherEditor = await signInEditor(server)
	await otherEditor.post(`/v1/editor/lists/${id}/unpublish`, { version })
	await otherEditor.delete('/v1/me')
	expect(await editor.get(`/v1/editor/lists/${id}`)).toMatchObject({ state: 'draft' })
})

test('every editor route gives a viewer 403, and an editor too once the role is revoked', async () => {
	const former = await signInEditor(server)
	await former.get('/v1/editor/fortnight')
	await setRole(server.db, former.email, 'user')
	const routes = Object.entries(endpoints).filter(([, { path }]) => path.startsWith('/v1/editor/'))
	expect(routes.length).toBeGreaterThan(20)
	for (const [name] of routes) {
		for (const person of [former, viewer])
			expect((await callEndpoint(person, name)).status, name).toBe(403)
	}
})
