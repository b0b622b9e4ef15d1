import { randomUUID } from 'node:crypto'
import { endpoints } from '@tercet/contract'
import { uploadOf } from './histories.ts'
import { startTestServer, type TestServer } from './server.ts'
import { inventWorks } from './works.ts'

const todaysFilm = ({ getBulletin }) => getBulletin.entries[0].work.id
const aWork = replies => ({ params: { id: todaysFilm(replies) } })
const aLink = ({ createShare }) => ({ params: { token: createShare.token } })
const wizardAnswers = () => ({ body: { medium: 'film', genres: ['drama'] } })

/**
 * A sound request for each of the viewer's endpoints that takes one, built from the replies before
 * it. Those that take none are added by `tour`.
 */
const REQUESTS = {
	updateMe: () => ({ body: { favouriteGenres: { film: ['drama'] }, onlyMyServices: false } }),
	setMyServices: () => ({ body: { serviceIds: ['netflix'] } }),
	getBulletin: () => ({}),
	markBulletinSeen: ({ getBulletin }) => ({ body: { date: getBulletin.date } }),
	changeInteractions: (replies, at) => ({
		body: {
			changes: replies.getBulletin.entries.flatMap(({ work }) =>
				['like', 'watchlist'].map(kind => ({
					id: randomUUID(),
					workId: work.id,
					kind,
					on: true,
					at
				}))
			)
		}
	}),
	pickAnother: replies => ({ body: { workId: todaysFilm(replies) } }),
	pickFromOtherServices: () => ({ body: { medium: 'series' } }),
	getWork: aWork,
	listSimilarWorks: aWork,
	runWizard: wizardAnswers,
	countWizardMatches: wizardAnswers,
	getWeeklyLists: () => ({}),
	getList: ({ getWeeklyLists }) => ({ params: { id: getWeeklyLists.lists[0].id } }),
	matchMood: () => ({ body: { text: 'Something gentle for a wet evening', medium: 'film' } }),
	search: () => ({ body: { text: 'a stranger in a harbour town' } }),
	startGame: () => ({ body: { medium: 'book' } }),
	pickInGame: ({ startGame: { id, pair } }) => ({
		params: { id },
		body: { round: 1, workId: pair[0].id }
	}),
	abandonGame: ({ startGame }) => ({ params: { id: startGame.id } }),
	createShare: replies => ({ body: { workId: todaysFilm(replies) } }),
	openShare: aLink,
	previewImport: () => ({ body: uploadOf({ 'history.csv': 'Title,Date\nNowhere Known,1/31/25' }) }),
	applyImport: ({ previewImport }) => ({ params: { id: previewImport.id } }),
	markArrivalsSeen: replies => ({ body: { workIds: [todaysFilm(replies)] } }),
	reportProblem: () => ({
		body: { category: 'bug', text: 'The hero is upside down.', appVersion: '1' }
	})
}

const LEAVING = ['signOut', 'deleteMe', 'undoImport']

/** A server with something behind every endpoint, and the editor who published its list. */
export const startTourServer = async () => {
	const server = await startTestServer({ works: inventWorks(16) })
	const editor = await server.signIn({ displayName: 'Edith Editor' })
	await server.db.updateTable('users').set({ role: 'editor' }).execute()
	const workIds = server.features.catalogue.snapshot().index.ids.slice(0, 5)
	const list = {
		title: 'Harbours',
		theme: 'Strangers come to town.',
		weekStart: '2027-01-04',
		workIds
	}
	const { id, version } = await editor.post('/v1/editor/lists', list)
	await editor.post(`/v1/editor/lists/${id}/publish`, { version })
	return { server, editor, list }
}

export const callEndpoint = (client, name: string, { params = {}, body } = {}) => {
	const { method, path } = endpoints[name]
	return client.send(
		method,
		path.replace(/:(\w+)/g, (_, key) => params[key] ?? 'anything'),
		body
	)
}

/** Has a person use every endpoint that a viewer can, short of leaving. Returns their requests. */
export const tour = async (server: TestServer, person) => {
	const names = new Set([...Object.keys(REQUESTS), ...Object.keys(endpoints)])
	const [requests, replies] = [{}, {}]
	for (const name of names) {
		if (endpoints[name]?.access !== 'user' || LEAVING.includes(name)) continue
		requests[name] = REQUESTS[name]?.(replies, new Date(server.now()).toISOString()) ?? {}
		const { status, body } = await callEndpoint(person, name, requests[name])
		if (status >= 300 && status !== 409) {
			throw new Error(`${name} needs a sound request in ${import.meta.filename}: ${body.detail}`)
		}
		replies[name] = body
	}
	return requests
}

/** Every row of every table that holds one of the traces, as "table {…}". */
export const rowsHolding = async ({ db }: TestServer, ...traces: string[]) => {
	const found: string[] = []
	for (const { name } of await db.introspection.getTables()) {
		const rows = await db.selectFrom(name).selectAll().execute()
		found.push(...rows.map(row => `${name} ${JSON.stringify(row)}`))
	}
	return found.filter(row => traces.some(trace => row.includes(trace))).sort()
}
