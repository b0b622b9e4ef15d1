import { existsSync } from 'node:fs'
import { rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { MINUTE } from '@tercet/server/platform/clock.ts'
import { readSettings } from '@tercet/server/platform/settings.ts'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { signIn } from '../support/client.ts'
import { expectMementoWithBadge } from '../support/halfRememberedFilm.ts'
import { startInbox } from '../support/inbox.ts'
import { starterLines } from '../support/starter.ts'
import { createStorage } from '../support/storage.ts'
import { killEveryTercet, runTercet, startServer } from '../support/tercet.ts'
import { inventWork } from '../support/works.ts'

const { folder, environment, remove } = await createStorage('sqlite')
const inbox = await startInbox()
afterAll(() => killEveryTercet().then(inbox.close).then(remove))

const settings = {
	...environment,
	...inbox.environment,
	TERCET_MODEL: readSettings({}).TERCET_MODEL,
	TERCET_CACHE_DIR: join(folder, 'models'),
	TERCET_SEARCHES_PER_MINUTE: '10000'
}
const server = await startServer(settings)
const person = await signIn({ ...server, inbox }, { country: 'US' })

const mode = async () => (await person.get('/health')).search
const mood = (text: string) => person.post('/v1/mood', { text, medium: 'film' })
const firstFive = async (text: string) =>
	(await person.post('/v1/search', { text })).results.slice(0, 5).map(({ work }) => work.title)

/** None shares a telling word with the catalogue's text about its answer. */
const PARAPHRASES = [
	['rodent with culinary ambitions', 'Ratatouille'],
	['prehistoric reptiles escape their enclosures', 'Jurassic Park']
]

describe('until the model is on disk', () => {
	test('the server says so, answers by words and downloads nothing', async () => {
		await server.logged(/the model is not on disk/)
		expect(await mode()).toBe('lexical')
		await expectMementoWithBadge(person)
		expect(existsSync(settings.TERCET_CACHE_DIR)).toBe(false)
	})

	test.each(PARAPHRASES)('“%s” does not find %s', async (text, title) => {
		expect(await firstFive(text)).not.toContain(title)
	})
})

describe('with the real model on the starter catalogue', { timeout: 6 * MINUTE }, () => {
	beforeAll(async () => {
		// Out of the server's sight, or both would embed the same works at once.
		const downloads = join(folder, 'downloads')
		const index = ['catalogue', 'index', '--processes', '2']
		const printed = await runTercet({ ...settings, TERCET_CACHE_DIR: downloads }, ...index)
		expect(printed).toContain('Downloading')
		expect(printed).toContain(`Works newly embedded: ${starterLines.length}.`)
		await rename(downloads, settings.TERCET_CACHE_DIR)
		await server.logged(/"search":"hybrid"/)
	}, 15 * MINUTE)

	test('acceptance check 8 passes, with no restart', async () => {
		expect(await person.get('/health')).toMatchObject({ search: 'hybrid', embedded: 1 })
		await expectMementoWithBadge(person)
	})

	test.each(PARAPHRASES)('“%s” finds %s', async (text, title) => {
		expect(await firstFive(text)).toContain(title)
	})

	test('a word of the same meaning is highlighted', async () => {
		const { results } = await person.post('/v1/search', { text: 'a physician in wartime' })
		const marked = results.flatMap(({ snippet, highlights }) =>
			highlights.map(({ start, end }) => snippet.slice(start, end))
		)
		expect(marked).toContain('doctor')
	})

	test.each([
		'xqzvw plorgh zzkt',
		'lorem ipsum dolor sit amet',
		'quarterly VAT return spreadsheet'
	])('“%s” finds nothing', async text => expect(await firstFive(text)).toEqual([]))

	test.each([
		['my dog died this morning', 'warm', 'sad'],
		['I’m sad today', 'warm', 'sad'],
		['I want to end up blubbering and tearful', 'sad', 'funny'],
		['a derelict asylum after midnight', 'eerie', 'warm']
	])('“%s” is read as a call for %s, and not for %s', async (text, wanted, unwanted) => {
		const { understood, results } = await mood(text)
		expect(understood.tones).toContain(wanted)
		expect(understood.tones).not.toContain(unwanted)
		expect(results).toHaveLength(10)
	})

	test('nonsense is no mood, and nothing typed is logged', async () => {
		expect((await mood('xqzvw plorgh zzkt')).results).toEqual([])
		expect(server.output.stderr).not.toMatch(/plorgh|tattoos|blubbering/)
	})

	test('the server embeds a new work by itself, and no other again', async () => {
		const file = join(folder, 'new.jsonl')
		const summary = 'A beekeeper nurses her hives through a hard winter and sells the honey.'
		await writeFile(
			file,
			JSON.stringify(inventWork('film', 'Smoke and Wax', { summary, ratingCount: 1_000_000 }))
		)
		await runTercet(settings, 'catalogue', 'import', file)
		await server.logged(/"works":1,"msg":"works embedded"/)
		await expect.poll(mode, { timeout: MINUTE }).toBe('hybrid')
		expect(await firstFive('tending bee colonies')).toContain('Smoke and Wax')
	})
})
