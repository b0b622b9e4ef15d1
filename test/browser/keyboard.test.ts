import type { Locator, Page } from 'playwright-core'
import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { settle } from '../support/screenAudit.ts'
import { startTestServer } from '../support/server.ts'
import { resultTitles } from '../support/wizardSteps.ts'
import { inventWorks, offer } from '../support/works.ts'

const MAX_TAB_PRESSES = 40

const server = await startTestServer({
	works: inventWorks(12, (_, medium) => ({
		genres: ['crime'],
		availability: medium === 'book' ? [] : [offer('netflix')]
	}))
})
afterAll(() => server.close())

const openScreen = async (path: string) =>
	openApp(server, { person: await server.signIn({ serviceIds: ['netflix'] }), path })

const isFocused = (control: Locator) => control.evaluate(element => element.matches(':focus'))

const getFocusedName = (page: Page) =>
	page.locator(':focus').evaluate(element => element.ariaLabel ?? element.textContent)

const tabTo = async (control: Locator) => {
	await control.and(control.page().locator('[tabindex="0"]')).waitFor()
	for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
		if (await isFocused(control)) return
		await control.page().keyboard.press('Tab')
	}
	throw new Error(`${control} did not receive focus within ${MAX_TAB_PRESSES} Tab presses.`)
}

const pressWithKeyboard = async (control: Locator, key = 'Enter') => {
	await tabTo(control)
	await control.page().keyboard.press(key)
}

const collectTabOrder = async (page: Page, stopCount: number) => {
	const names: string[] = []
	while (names.length < stopCount) {
		await page.keyboard.press('Tab')
		names.push(await getFocusedName(page))
	}
	return names
}

const openWhyThisSheet = async () => {
	const app = await openScreen('/')
	const opener = app.find('button', 'Why this?').first()
	await pressWithKeyboard(opener)
	await app.find('dialog').locator(':focus').waitFor({ state: 'attached' })
	return { app, opener }
}

test('Tab visits Home’s controls in reading order', async () => {
	const app = await openScreen('/')
	await app.see('Thursday’s three')
	const expected = 'Film,Series,Book,Why this?,See details,Like,Dislike,Seen it,Save'.split(',')
	expect(await collectTabOrder(app.page, expected.length)).toEqual(expected)
})

test('the focus ring is drawn over the art that fills a control', async () => {
	const app = await openScreen('/wizard')
	const card = app.find('button', /^Film/)
	await card.waitFor()
	await settle(app.page)
	const { x, y, width } = await card.boundingBox()
	const captureTopEdge = () =>
		app.page.screenshot({ clip: { x: x + width - 40, y, width: 10, height: 4 } })

	const unfocusedEdge = await captureTopEdge()
	await tabTo(card)
	expect(await captureTopEdge()).not.toEqual(unfocusedEdge)
})

test('the wizard can be completed with Tab, Enter and Space', async () => {
	const app = await openScreen('/wizard')
	await pressWithKeyboard(app.find('button', /^Film/))
	await pressWithKeyboard(app.find('checkbox', /^Crime/), 'Space')
	await pressWithKeyboard(app.find('button', 'Next: length'), 'Space')
	await pressWithKeyboard(app.find('radio', /^Any length/), 'Space')
	await pressWithKeyboard(app.find('button', 'Next: subcategories'))
	await pressWithKeyboard(app.find('button', 'Show my matches'))
	await expect.poll(() => resultTitles(app)).toHaveLength(5)
})

test('Tab cycles through the controls of an open sheet', async () => {
	const { app } = await openWhyThisSheet()
	expect(await getFocusedName(app.page)).toBe('Close')
	expect(await collectTabOrder(app.page, 2)).toEqual(['Change favourite genres', 'Close'])
})

test('Escape closes a sheet and returns focus to the control that opened it', async () => {
	const { app, opener } = await openWhyThisSheet()
	await app.page.keyboard.press('Escape')
	await app.find('dialog').waitFor({ state: 'hidden' })
	await expect.poll(() => isFocused(opener)).toBe(true)
})

test('going back returns focus to the control that opened the screen', async () => {
	const app = await openScreen('/')
	const opener = app.find('button', 'See details').first()
	await pressWithKeyboard(opener)
	await pressWithKeyboard(app.find('button', 'Back'))
	await expect.poll(() => isFocused(opener)).toBe(true)
})
