import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { freePort } from '@tercet/dev/ports.ts'
import { importCatalogue } from '@tercet/server/catalogue/import/importCatalogue.ts'
import { connect } from '@tercet/server/platform/database/connect.ts'
import { migrate } from '@tercet/server/platform/database/migrate.ts'
import { readSettings } from '@tercet/server/platform/settings.ts'
import { createClient, signIn } from './client.ts'
import { startInbox } from './inbox.ts'
import { createStorage } from './storage.ts'
import { killEveryTercet, runTercet, spawnTercet, startServer } from './tercet.ts'

export const ENGINES = ['sqlite', 'postgres']

/** `npm run soak` repeats kills and generated input ten times as often. */
export const EFFORT = Number(process.env.TERCET_TEST_EFFORT ?? 1)

// Real processes read the real clock, so their people live where no day is about to turn.
const hoursBehind = new Date().getUTCHours() - 12
export const NOON_ZONE = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`

/** A port below those that the system hands out, so that nothing takes it while it is unused. */
export const steadyPort = () => freePort(20_000 + (process.pid % 10_000))

const closers = []

/** Kills every process and removes every site that this test file made. */
export const closeSites = async () => {
	await killEveryTercet()
	for (const close of closers.splice(0)) await close()
}

/**
 * What real `tercet` processes share: a data folder, a database and a mail server. The database
 * holds `works`, or else does not exist yet.
 */
export const openSite = async ({ engine = 'sqlite', works, environment } = {}) => {
	const [inbox, storage] = await Promise.all([startInbox(), createStorage(engine)])
	closers.push(inbox.close, storage.remove)
	const settings = { ...inbox.environment, ...storage.environment, ...environment }

	// Not kept open, since SQLite would then never have to recover from a kill.
	const withDb = async use => {
		const db = connect(readSettings(settings))
		return Promise.resolve(use(db)).finally(() => db.destroy())
	}

	const write = async (name, content) => {
		await writeFile(join(storage.folder, name), content)
		return join(storage.folder, name)
	}

	if (works) {
		const file = await write('works.json', JSON.stringify(works))
		await withDb(migrate)
		await withDb(db => importCatalogue({ db, now: Date.now }, [file]))
	}

	return {
		folder: storage.folder,
		inbox,
		settings,
		withDb,
		write,
		rows: table => withDb(db => db.selectFrom(table).selectAll().execute()),
		run: (...words) => runTercet(settings, ...words),
		/** A command's exit code and output, whatever they are. */
		attempt: (...words) => spawnTercet(settings, words).ended,

		async serve(more = {}, launcher?: string[]) {
			const server = await startServer({ ...settings, ...more }, launcher)
			return {
				...server,
				stranger: createClient(server.url),
				as: ({ token }) => createClient(server.url, token),
				signIn: profile => signIn({ url: server.url, inbox }, { timeZone: NOON_ZONE, ...profile })
			}
		}
	}
}

/** Adds people whose bulletin is due, as copies of one who signed in. Gives their ids. */
export const addCrowd = (site, { id }, size: number) =>
	site.withDb(async db => {
		const model = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst()
		const ids = Array.from({ length: size }, () => randomUUID())
		const copy = id => ({ ...model, id, authSubject: id, bulletinDueAt: 0, bulletinDate: null })
		await db.insertInto('users').values(ids.map(copy)).execute()
		return ids
	})

/** The media of each person's current picks, such as "book film series". */
export const storedBulletins = async site => {
	const media = new Map()
	for (const { userId, medium, replaced } of await site.rows('bulletinEntries')) {
		if (!replaced) media.set(userId, [...(media.get(userId) ?? []), medium])
	}
	return [...media.values()].map(list => list.sort().join(' '))
}

/** What a process logged as an error, or outside its log's format. */
export const complaintsOf = ({ output }) =>
	output.stderr.split('\n').filter(line => line && !/^\{"level":[234]0,/.test(line))
