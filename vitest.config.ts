import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const SCREENSHOTS = { env: { TERCET_SCREENSHOTS: 'screenshots' }, testTimeout: 900_000 }

export default defineConfig(({ mode }) => ({
	resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
	test: {
		execArgv: ['--import', new URL('dev/typescript.js', import.meta.url).href],
		// Loading the server anew for each file would take as long as the tests do.
		isolate: false,
		maxWorkers: '100%',
		testTimeout: 120_000,
		hookTimeout: 180_000,
		projects: [
			{
				extends: true,
				test: { name: 'node', include: ['test/{contract,dev,server,unit}/**/*.test.ts'] }
			},
			// These mock the app's device modules.
			{
				extends: true,
				test: { name: 'store', include: ['test/store/**/*.test.ts'], isolate: true }
			},
			{
				extends: true,
				test: {
					name: 'postgres',
					include: ['test/server/**/*.test.ts'],
					env: { TERCET_TEST_ENGINE: 'postgres' }
				}
			},
			{
				extends: true,
				test: {
					name: 'browser',
					include: ['test/browser/**/*.test.ts'],
					globalSetup: 'test/support/buildApp.ts',
					expect: { poll: { timeout: 30_000 } },
					...(mode === 'screenshots' && SCREENSHOTS)
				}
			},
			// Projects start in name order, so this longest test file overlaps the later projects.
			{ extends: true, test: { name: 'bundles', include: ['test/bundles/**/*.test.ts'] } },
			{
				extends: true,
				test: {
					name: 'system',
					isolate: true,
					include: ['test/system/**/*.test.ts'],
					expect: { poll: { timeout: 90_000, interval: 200 } }
				}
			},
			{
				extends: true,
				test: {
					name: 'real-data',
					include: ['test/real-data/**/*.test.ts'],
					globalSetup: 'test/support/importRealCatalogue.ts'
				}
			}
		]
	}
}))
