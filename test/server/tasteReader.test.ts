import { randomUUID } from 'node:crypto'
import { readAccountByEmail } from '@tercet/server/accounts/users.ts'
import { toInstant } from '@tercet/server/platform/clock.ts'
import { createInteractions } from '@tercet/server/taste/interactions.ts'
import { createTasteReader } from '@tercet/server/taste/tasteReader.ts'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const essenceOf = ({ person, verdicts, histories }) => ({
	interactions: person.interactions.map(each => JSON.stringify(each)).sort(),
	verdicts: [...verdicts],
	histories
})

test('a remembered taste equals one read afresh, whichever server took the changes', async () => {
	const server = await startTestServer({ works: inventWorks(16) })
	onTestFinished(server.close)
	const { catalogue, interactions: here, recommender } = server.features
	const elsewhere = createInteractions(server, createTasteReader(server.db))
	const account = await readAccountByEmail(server.db, (await server.signIn()).email)

	const change = fc.record({
		workId: fc.constantFrom(...catalogue.snapshot().index.ids.slice(0, 16)),
		kind: fc.constantFrom('like', 'dislike', 'watched', 'watchlist'),
		on: fc.boolean()
	})
	const step = fc.record({
		changes: fc.array(change, { minLength: 1, maxLength: 8 }),
		taker: fc.constantFrom(here, here, here, elsewhere),
		thenRead: fc.boolean()
	})
	let time = server.now() - 1000
	for (const { changes, taker, thenRead } of fc.sample(step, { seed: 1, numRuns: 100 })) {
		const at = toInstant(time++)
		await taker.change(
			account.id,
			changes.map(each => ({ ...each, id: randomUUID(), at }))
		)
		if (!thenRead) continue
		const remembered = await recommender.tasteFor(account)
		const fresh = await createTasteReader(server.db).read(
			account.id,
			remembered.person,
			catalogue.snapshot()
		)
		expect(essenceOf(remembered)).toEqual(essenceOf(fresh))
	}
})
