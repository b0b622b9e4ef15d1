import { readAccountByEmail } from '@tercet/server/accounts/users.ts'
import { createSchedule } from '@tercet/server/editorial/schedule.ts'
import { addDays, DAY, MINUTE, toDay } from '@tercet/server/platform/clock.ts'
import { afterAll, beforeEach, expect, test } from 'vitest'
import type { Profile } from '../support/client.ts'
import { signInEditor } from '../support/editors.ts'
import { startTestServer } from '../support/server.ts'
import { rowsHolding } from '../support/tour.ts'
import { inventWork, inventWorks } from '../support/works.ts'

const server = await startTestServer({
	works: [
		...inventWorks(20, () => ({ genres: ['drama'] })),
		inventWork('film', 'Sleeper', { rating: 5, ratingCount: 10 }),
		inventWork('film', 'Dusty Trail', { genres: ['western'] }),
		inventWork('film', 'Withdrawn Print', { retired: true })
	]
})
afterAll(server.close)

const editor = await signInEditor(server)
const workId = (await server.findWork('Sleeper')).id
const day = (ahead = 0) => addDays(toDay(server.now()), ahead)

// Each test has days of its own, so earlier notes have ended.
beforeEach(() => void server.clock.advance(20 * DAY))

const write = (note = {}, author = editor) =>
	author.post('/v1/editor/notes', { date: day(), workId, text: 'For everyone.', ...note })

const dramaFan = (profile?: Profile) =>
	server.signIn({ favouriteGenres: { film: ['drama'] }, ...profile })

const filmOf = async (person: typeof editor) => (await person.get('/v1/bulletin')).entries[0]

const noteFor = async (profile?: Profile) => (await filmOf(await dramaFan(profile))).note

test('a note lifts its work for its segment alone, and shows with the editor’s name', async () => {
	await write({ segment: { country: 'nz' }, text: 'Kia ora.' })
	expect(await filmOf(await dramaFan({ country: 'NZ' }))).toMatchObject({
		work: { id: workId },
		note: { text: 'Kia ora.', generated: false, editorName: 'Test Editor' },
		score: { editor: { value: 1 } }
	})
	const outside = await filmOf(await dramaFan({ country: 'US' }))
	expect(outside.work.id).not.toBe(workId)
	expect(outside.note).toMatchObject({ generated: true, editorName: null })
})

test('a note runs from its first day to its last', async () => {
	await write({ date: day(1), lastDate: day(2) })
	const generated = []
	for (let days = 0; days < 4; days++) {
		generated.push((await noteFor()).generated)
		server.clock.advance(DAY)
	}
	expect(generated).toEqual([true, false, false, true])
})

test('the most specific note wins', async () => {
	await write({ segment: { genre: 'poetry' }, text: 'For poets.' })
	await write({ segment: { country: 'FR' }, text: 'For France, today.' })
	await write({ segment: { country: 'FR' }, lastDate: day(5), text: 'For France, all week.' })
	await write()
	const favouriteGenres = { film: ['drama'], book: ['poetry'] }
	expect((await noteFor({ country: 'FR', favouriteGenres })).text).toBe('For poets.')
	expect((await noteFor({ country: 'FR' })).text).toBe('For France, today.')
	expect((await noteFor()).text).toBe('For everyone.')
})

test('a note never brings back a work that someone disliked', async () => {
	const person = await dramaFan()
	await person.mark(workId, 'dislike')
	await write()
	expect((await filmOf(person)).work.id).not.toBe(workId)
})

test('editing or withdrawing a note changes the next bulletin, and none already made', async () => {
	const { id, version } = await write()
	const path = `/v1/editor/notes/${id}`
	const early = await dramaFan()
	const made = await filmOf(early)

	const edit = { date: day(), workId, text: 'Second thoughts.', version }
	await editor.put(path, edit)
	expect((await editor.send('PUT', path, { ...edit, text: 'Too late.' })).status).toBe(409)
	expect((await noteFor()).text).toBe('Second thoughts.')

	await editor.delete(path)
	expect((await noteFor()).generated).toBe(true)
	expect((await editor.send('GET', path)).status).toBe(404)
	expect(await filmOf(early)).toEqual(made)
})

test('a retried edit of a note is not a conflict', async () => {
	const { id, version } = await write()
	const edit = { date: day(), workId, text: 'Second thoughts.', version }
	const firstReply = await editor.put(`/v1/editor/notes/${id}`, edit)
	expect(await editor.put(`/v1/editor/notes/${id}`, edit)).toEqual(firstReply)
})

test('a note stays withdrawn after the editor who withdrew it is deleted', async () => {
	const { id } = await write()
	expect((await noteFor()).generated).toBe(false)
	server.clock.advance(MINUTE)
	const otherEditor = await signInEditor(server)
	await otherEditor.delete(`/v1/editor/notes/${id}`)
	await otherEditor.delete('/v1/me')
	expect((await noteFor()).generated).toBe(true)
})

test('the console counts who got a note and who saw it', async () => {
	await write({ lastDate: day(1) })
	const [reader, absentee] = [await dramaFan(), await dramaFan()]
	await Promise.all([filmOf(reader), filmOf(absentee)])
	await reader.post('/v1/bulletin/seen', { date: day() })

	const { days, notes } = await editor.get('/v1/editor/fortnight')
	expect(days.map(each => each.notes).join('')).toBe('11000000000000')
	expect(notes).toMatchObject([{ deliveredTo: 2, seenBy: 1 }])
	expect((await editor.get('/v1/editor/notes')).items[0]).toEqual(notes[0])
})

test('another process sees a new note at once, and loses it with its editor', async () => {
	const leaver = await signInEditor(server, { displayName: 'Departing Editor' })
	const person = await dramaFan()
	const account = await readAccountByEmail(server.db, person.email)
	const elsewhere = createSchedule(server, server.features.catalogue)
	const notesElsewhere = async () => (await elsewhere.featuredFor(account)).notes.size

	expect(await notesElsewhere()).toBe(0)
	await write({}, leaver)
	expect(await notesElsewhere()).toBe(1)
	await filmOf(person)

	await leaver.delete('/v1/me')
	expect(await notesElsewhere()).toBe(0)
	expect((await filmOf(person)).note).toEqual({
		text: 'For everyone.',
		generated: false,
		editorName: null
	})
	expect(await rowsHolding(server, leaver.id, 'Departing Editor')).toEqual([])
})

test('an estimate counts only those in the segment whom the note could still reach', async () => {
	const country = 'IS'
	const [, hasSeenIt, hasBulletin] = await Promise.all([1, 2, 3].map(() => dramaFan({ country })))
	await hasSeenIt.mark(workId, 'watched')
	await filmOf(hasBulletin)
	const estimate = (more = {}) =>
		editor.post('/v1/editor/notes/estimate', { date: day(), segment: { country }, workId, ...more })

	expect(await estimate()).toEqual({ audience: 3, reach: 1 })
	expect(await estimate({ date: day(1) })).toEqual({ audience: 3, reach: 2 })
	expect((await estimate({ workId: (await server.findWork('Dusty Trail')).id })).reach).toBe(0)
	expect(await estimate({ segment: { genre: 'war' } })).toEqual({ audience: 0, reach: 0 })
})

test('a note that is malformed, or could reach nobody, is refused', async () => {
	for (const fault of [
		{ lastDate: day(-1) },
		{ segment: { country: 'US', genre: 'drama' } },
		{ segment: { city: 'Paris' } },
		{ text: '  ' },
		{ workId: (await server.findWork('Withdrawn Print')).id }
	]) {
		await expect(write(fault), JSON.stringify(fault)).rejects.toThrow('"status":400')
	}
})
