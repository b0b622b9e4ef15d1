import type { Locator } from 'playwright-core'
import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const FRAME_COUNT = 20
const FRAME_MS = 16
/** Longer than the test timeout, because the page's clock can only pause at a future time. */
const PAUSE_OFFSET_MS = 3_600_000

const server = await startTestServer({ works: inventWorks(12) })
afterAll(() => server.close())

const openHome = async (reducedMotion: 'reduce' | 'no-preference') => {
	const app = await openApp(server, { person: await server.signIn(), reducedMotion })
	await app.see('Thursday’s three')
	await app.page.evaluate('document.fonts.ready')
	await app.page.clock.pauseAt(server.now() + PAUSE_OFFSET_MS)
	return app
}

/** Advances the paused clock frame by frame. The first and last positions are not counted. */
const countIntermediatePositions = async (element: Locator) => {
	const positions = new Set<number>()
	for (let frame = 0; frame < FRAME_COUNT; frame++) {
		positions.add((await element.boundingBox()).y)
		await element.page().clock.runFor(FRAME_MS)
	}
	return [...positions].slice(1, -1).length
}

test('a sheet slides in by default', async () => {
	const app = await openHome('no-preference')
	await app.find('button', 'Why this?').first().click()
	expect(await countIntermediatePositions(app.find('button', 'Close'))).toBeGreaterThan(0)
})

test('with reduced motion, a sheet appears without sliding', async () => {
	const app = await openHome('reduce')
	await app.find('button', 'Why this?').first().click()
	expect(await countIntermediatePositions(app.find('button', 'Close'))).toBe(0)
})

test('with reduced motion, Home’s carousel changes page without scrolling', async () => {
	const app = await openHome('reduce')
	const bookPage = await app.find('group', 'Today’s book').elementHandle()
	const offsetAfterClick = await app.find('tab', 'Book').evaluate((tab, page) => {
		tab.click()
		return page.getBoundingClientRect().left
	}, bookPage)
	expect(offsetAfterClick).toBe(0)
})
