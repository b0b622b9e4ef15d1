import { existsSync } from 'node:fs'
import { join } from 'node:path'
import axe from 'axe-core'
import { chromium, type Page } from 'playwright-core'
import { expect, onTestFinished } from 'vitest'
import type { TestServer } from './server.ts'

const DEBIAN_CHROMIUM = '/usr/bin/chromium'
const SETTLE_MS = 400

type Role = Parameters<Page['getByRole']>[0]

interface Visit {
	/** From `server.signIn()`. Without one, the app opens signed out. */
	person?: Awaited<ReturnType<TestServer['signIn']>>
	path?: string
	width?: number
	height?: number
	locale?: string
	/** Blocked unless allowed, because `page.route` cannot see what a service worker handles. */
	serviceWorkers?: 'allow' | 'block'
}

const launch = () => {
	const executablePath = process.env.TERCET_CHROMIUM ?? DEBIAN_CHROMIUM
	return chromium.launch(existsSync(executablePath) ? { executablePath } : { channel: 'chrome' })
}

const collectErrors = (page: Page) => {
	const errors: string[] = []
	page.on('pageerror', error => errors.push(error.stack ?? error.message))
	page.on('console', message => {
		// Chromium logs every refused or failed request, and tests cause those on purpose.
		const isRequest = message.text().startsWith('Failed to load resource')
		if (message.type() === 'error' && !isRequest) errors.push(message.text())
	})
	return errors
}

/**
 * Opens the built app at phone size, at the server's time and in the person's time zone. It closes
 * when the test ends, and fails the test if the page logged an error.
 */
export const openApp = async (
	server: TestServer,
	{
		person,
		path = '/',
		width = 390,
		height = 844,
		locale = 'en-US',
		serviceWorkers = 'block'
	}: Visit = {}
) => {
	const browser = await launch()
	onTestFinished(() => browser.close())
	const localStorage = person ? [{ name: 'tercet.token', value: person.token }] : []
	const page = await browser.newPage({
		baseURL: server.url,
		viewport: { width, height },
		locale,
		serviceWorkers,
		timezoneId: person ? (await person.get('/v1/me')).timeZone : 'UTC',
		storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] }
	})
	const errors = collectErrors(page)
	onTestFinished(() => expect(errors).toEqual([]))
	await page.clock.install({ time: server.now() })
	await page.goto(path)

	const find = (role: Role, name?: string | RegExp) => page.getByRole(role, { name, exact: true })

	return {
		page,
		find,
		tap: (name: string | RegExp, role: Role = 'button') => find(role, name).click(),

		/** Waits for text on the screen in front. Screens behind it stay in the page, hidden. */
		see: (text: string | RegExp) =>
			page.getByText(text).filter({ visible: true }).first().waitFor(),

		/** Saves NAME-light.png and NAME-dark.png when TERCET_SCREENSHOTS names a folder. */
		async screenshot(name: string) {
			const folder = process.env.TERCET_SCREENSHOTS
			if (!folder) return
			// Icons can miss a change of scheme that arrives in the middle of a render.
			await page.waitForTimeout(SETTLE_MS)
			for (const colorScheme of ['dark', 'light'] as const) {
				await page.emulateMedia({ colorScheme })
				await page.waitForTimeout(SETTLE_MS)
				await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) })
			}
		},

		/** What axe finds wrong with the screen. */
		async violations() {
			await page.waitForTimeout(SETTLE_MS)
			await page.evaluate(axe.source)
			const { violations } = await page.evaluate<axe.AxeResults>('axe.run()')
			return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
		}
	}
}
