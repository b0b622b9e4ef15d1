import { endpoints } from '@tercet/contract'
import { replies } from '@tercet/dev/stand-in/replies/index.ts'
import { createStandIn } from '@tercet/dev/stand-in/standIn.ts'
import { readSettings } from '@tercet/server/platform/settings.ts'
import { expect, onTestFinished, test } from 'vitest'
import { createClient } from '../support/client.ts'

const viewersEndpoints = Object.entries(endpoints).filter(([, { access }]) => access !== 'editor')

test.each(viewersEndpoints)('%s has a canned reply that fits the contract', (name, { reply }) => {
	expect(replies).toHaveProperty(name)
	expect(reply?.parse(replies[name])).toEqual(replies[name])
})

test('the stand-in signs someone in and serves a bulletin whose works open', async () => {
	const standIn = await createStandIn(readSettings({ LOG_LEVEL: 'silent' }))
	onTestFinished(() => standIn.close())
	const url = await standIn.listen({ host: '127.0.0.1', port: 0 })
	expect((await createClient(url).send('GET', '/v1/bulletin')).status).toBe(401)

	const { token } = await createClient(url).post('/v1/sign-in', {
		email: 'a@tercet.example',
		code: '12345678'
	})
	const person = createClient(url, token)
	const { entries } = await person.get('/v1/bulletin')
	expect(entries).toHaveLength(3)
	for (const { work } of entries) expect(await person.get(`/v1/works/${work.id}`)).toEqual(work)
})
