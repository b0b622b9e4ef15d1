import { afterAll, beforeAll, expect, test } from 'vitest'
import { openRealCatalogue } from '../support/realCatalogue.ts'
import { checkStarterFacts, findBorrowedWording } from '../support/starterFacts.ts'
import explained from './starterDisagreements.json'

let real
beforeAll(async () => {
	real = await openRealCatalogue()
})
afterAll(() => real.close())

test('every disagreement between the starter catalogue and the public data is explained', async () => {
	const { checked, disagreements } = await checkStarterFacts(real.db)
	expect(checked).toBeGreaterThan(2000)
	expect(disagreements.filter(({ key }) => !explained[key])).toEqual([])
})

test('no starter summary shares a run of eight words with a source', async () => {
	expect(await findBorrowedWording(real.db)).toEqual([])
})
