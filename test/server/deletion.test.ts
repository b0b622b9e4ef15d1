import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { isPostgres } from '@tercet/server/platform/database/connect.ts'
import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'
import { rowsHolding, startTourServer, tour } from '../support/tour.ts'

const NAMES_A_PERSON = /(user|sender|editor|author|owner|reporter|recipient|account)Id$/i

const { server, editor, list } = await startTourServer()
afterAll(() => server.close())

const { db } = server

const referencesToUsers = isPostgres(db)
	? sql`select relname || '.' || attname as "column",
			case confdeltype when 'c' then 'CASCADE' when 'n' then 'SET NULL' end as "onDelete"
		from pg_constraint
		join pg_class on pg_class.oid = conrelid
		join pg_attribute on attrelid = conrelid and attnum = conkey[1]
		where confrelid = 'users'::regclass`
	: sql`select name || '.' || "from" as "column", on_delete as "onDelete"
		from sqlite_schema, pragma_foreign_key_list(name)
		where "table" = 'users'`

test('every column that names a person goes with them, or forgets an editor', async () => {
	const { rows } = await referencesToUsers.execute(db)
	const named = (await db.introspection.getTables())
		.flatMap(table => table.columns.map(({ name }) => `${table.name}.${name}`))
		.filter(column => NAMES_A_PERSON.test(column))
	expect(named).toContain('shares.senderId')
	expect(rows.map(({ column }) => column)).toEqual(expect.arrayContaining(named))
	for (const { column, onDelete } of rows) {
		expect(column.endsWith('.editorId') ? ['CASCADE', 'SET NULL'] : ['CASCADE'], column).toContain(
			onDelete
		)
	}
})

test('after deletion no table names the person, and their tokens and links are dead', async () => {
	const displayName = 'Wilhelmina Leaving'
	const [leaver, friend] = [await server.signIn({ displayName }), await server.signIn()]
	server.clock.advance(60_000)
	const secondPhone = await server.signIn({ email: leaver.email, displayName })
	const sent = (await tour(server, leaver)).openShare.params.token
	const got = (await tour(server, friend)).openShare.params.token
	const friendsRows = await rowsHolding(server, `"userId":"${friend.id}"`)
	await friend.post(`/v1/shares/${sent}/open`)
	await leaver.post(`/v1/shares/${got}/open`)
	server.clock.advance(60_000)
	await server.stranger.post('/v1/sign-in/code', { email: leaver.email })

	const traces = [leaver.id, leaver.email, displayName, sent]
	const tables = new Set((await rowsHolding(server, ...traces)).map(row => row.split(' ')[0]))
	expect(tables.size).toBeGreaterThanOrEqual(9)

	await leaver.delete('/v1/me')
	expect(await rowsHolding(server, ...traces)).toEqual([])
	for (const trace of traces) expect(server.logged.join()).not.toContain(trace)
	for (const phone of [leaver, secondPhone])
		expect((await phone.send('GET', '/v1/me')).status).toBe(401)
	for (const path of [`/v1/shares/${sent}`, `/s/${sent}`]) {
		expect((await friend.send('GET', path)).status).toBe(404)
	}
	expect(await rowsHolding(server, `"userId":"${friend.id}"`)).toEqual(friendsRows)
})

test.runIf(!isPostgres(db))('a deleted person’s name is not left in the SQLite file', async () => {
	const displayName = 'Octavia Overwritten'
	const person = await server.signIn({ displayName })
	await person.delete('/v1/me')
	await sql`pragma wal_checkpoint(truncate)`.execute(db)
	const bytes = await readFile(join(server.storage.folder, 'tercet.sqlite'))
	expect(bytes.includes(displayName)).toBe(false)
})

test('people who opened each other’s links can delete their accounts concurrently', async () => {
	const [workId] = list.workIds
	const people = await Promise.all(Array.from({ length: 8 }, () => server.signIn()))
	for (const sender of people) {
		const { token } = await sender.post('/v1/shares', { workId })
		await Promise.all(people.map(recipient => recipient.post(`/v1/shares/${token}/open`)))
	}
	const replies = await Promise.all(people.map(person => person.send('DELETE', '/v1/me')))
	expect(replies.map(({ status }) => status)).toEqual(people.map(() => 204))
})

test('an editor who leaves is named nowhere, though their published list stays', async () => {
	const { displayName } = await editor.get('/v1/me')
	const [workId] = list.workIds
	await editor.post('/v1/editor/lists', { ...list, title: 'Never finished' })
	await editor.patch(`/v1/editor/works/${workId}`, { facts: { year: 2011 } })
	await editor.post('/v1/editor/notes', {
		date: '2027-01-07',
		workId,
		text: 'Stay for the last scene.'
	})
	const viewer = await server.signIn()
	expect(JSON.stringify(await viewer.get('/v1/bulletin'))).toContain(displayName)

	await editor.delete('/v1/me')
	expect(await rowsHolding(server, editor.id, editor.email, displayName, 'Never finished')).toEqual(
		[]
	)
	const shown = [await viewer.get('/v1/lists'), await viewer.get('/v1/bulletin')]
	expect(shown[0].lists).toMatchObject([{ title: list.title }])
	expect(JSON.stringify(shown)).not.toContain(displayName)
})
