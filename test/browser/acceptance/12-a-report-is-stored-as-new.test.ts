import { listReports } from '@tercet/server/reports/triage.ts'
import { afterAll, expect, test } from 'vitest'
import { version } from '../../../app/package.json'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'
import { inventWorks } from '../../support/works.ts'

const server = await startTestServer({ works: inventWorks(2) })
afterAll(() => server.close())

test('acceptance check 12: a 20-character report is confirmed and stored as new', async () => {
	const text = 'The poster is blank.'
	const app = await openApp(server, { person: await server.signIn(), path: '/profile' })
	await app.tap('Report a Problem')
	await app.tap('Send report')
	await app.see('Write at least 10 characters.')

	await app.find('textbox', 'Description').fill(text)
	await app.screenshot('report')
	await app.tap('Back')
	await app.tap('Keep writing')
	await app.page.route('**/v1/reports', route => route.abort(), { times: 1 })
	await app.tap('Send report')
	await app.see('Tercet cannot be reached')
	await app.screenshot('report-failed')

	await app.tap('Send report')
	await app.see('Report sent')
	await app.screenshot('report-sent')
	expect((await listReports(server.db, {})).items).toMatchObject([
		{ text, state: 'new', category: 'bug', screen: 'Profile', appVersion: version }
	])
	await app.tap('Done')
	await app.see('Favourite Genres')
})
