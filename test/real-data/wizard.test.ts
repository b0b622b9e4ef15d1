import { onTestFinished, test } from 'vitest'
import { copyRealCatalogue } from '../support/realCatalogue.ts'
import { startTestServer } from '../support/server.ts'
import { checkWizardByBruteForce } from '../support/wizardOracle.ts'

test('1,000 random wizard requests agree with a plain filter', { timeout: 600_000 }, async () => {
	const { environment, remove } = await copyRealCatalogue()
	const server = await startTestServer({ environment })
	onTestFinished(() => server.close().then(remove))
	await checkWizardByBruteForce(server, 1000)
})
