import { allWorks } from '@tercet/server/catalogue/works.ts'
import { beforeAll } from 'vitest'
import { testMonthOfPicks } from '../support/monthOfPicks.ts'
import { openLibrary } from '../support/picks.ts'
import { openRealCatalogue } from '../support/realCatalogue.ts'

let library
beforeAll(async () => {
	const { db, close } = await openRealCatalogue()
	library = await openLibrary(allWorks(db)).finally(close)
})

testMonthOfPicks(() => library)
