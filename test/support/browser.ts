import type { Browser, Page } from 'playwright-core'
import { expect, onTestFinished } from 'vitest'
import { launchChromium } from './chromium.ts'
import { reviewScreen } from './screenshots.ts'
import type { TestServer } from './server.ts'

type Role = Parameters<Page['getByRole']>[0]

interface Visit {
	/** From `server.signIn()`. Without one, the app opens signed out. */
	person?: Awaited<ReturnType<TestServer['signIn']>>
	path?: string
	width?: number
	height?: number
	locale?: string
	reducedMotion?: 'reduce' | 'no-preference'
	/** Blocked unless allowed, because `page.route` cannot see what a service worker handles. */
	serviceWorkers?: 'allow' | 'block'
}

// One for all the files that a worker runs. It ends with the worker.
let browser: Promise<Browser> | undefined

const collectErrors = (page: Page, server: TestServer) => {
	const errors: string[] = []
	page.on('pageerror', error => errors.push(error.stack ?? error.message))
	page.on('console', message => {
		// Chromium logs every refused or failed request, and tests cause those on purpose.
		const isRequest = message.text().startsWith('Failed to load resource')
		if (message.type() === 'error' && !isRequest) errors.push(message.text())
	})
	page.context().on('request', request => {
		const { protocol, origin } = new URL(request.url())
		if (protocol !== 'data:' && origin !== server.url) errors.push(`Asked ${request.url()}`)
	})
	page.on('websocket', socket => errors.push(`Asked ${socket.url()}`))
	return errors
}

/** Runs in the page. Returns AsyncStorage's IndexedDB entries, one `key value` pair per line. */
const readStorageEntries = async () => {
	const getResult = request =>
		new Promise((resolve, reject) => {
			request.onsuccess = () => resolve(request.result)
			request.onerror = () => reject(request.error)
		})
	const database = await getResult(globalThis.indexedDB.open('tercet'))
	const store = database.transaction('entries').objectStore('entries')
	const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult))
	database.close()
	return keys.map((key, index) => `${key} ${values[index]}`).join('\n')
}

/**
 * Opens the built app at phone size, at the server's time and in the person's time zone. It closes
 * when the test ends, and fails the test if the page logged an error or asked another host.
 */
export const openApp = async (
	server: TestServer,
	{
		person,
		path = '/',
		width = 390,
		height = 844,
		locale = 'en-US',
		reducedMotion = 'no-preference',
		serviceWorkers = 'block'
	}: Visit = {}
) => {
	browser ??= launchChromium()
	const localStorage = person ? [{ name: 'tercet.token', value: person.token }] : []
	const page = await (
		await browser
	).newPage({
		baseURL: server.url,
		viewport: { width, height },
		locale,
		reducedMotion,
		serviceWorkers,
		timezoneId: person ? (await person.get('/v1/me')).timeZone : 'UTC',
		storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] }
	})
	onTestFinished(() => page.context().close())
	const errors = collectErrors(page, server)
	onTestFinished(() => expect(errors).toEqual([]))
	await page.clock.install({ time: server.now() })
	await page.goto(path)

	const find = (role: Role, name?: string | RegExp) => page.getByRole(role, { name, exact: true })
	const readStorage = () => page.evaluate(readStorageEntries)

	return {
		page,
		find,
		tap: (name: string | RegExp, role: Role = 'button') => find(role, name).click(),

		/** Waits for text on the screen in front. Screens behind it stay in the page, hidden. */
		see: (text: string | RegExp) =>
			page.getByText(text).and(page.locator(':visible:not(#announcements *)')).first().waitFor(),

		/** The app renders before it writes to storage, so call this before a reload that needs a write. */
		async waitForStorage(...patterns: (string | RegExp)[]) {
			for (const pattern of patterns) await expect.poll(readStorage).toMatch(pattern)
		},

		/** Fails the test on what axe finds, a small target or overflow, and saves the pictures. */
		screenshot: (name: string) => reviewScreen(page, name)
	}
}
