import { join } from 'node:path'
import type { Page } from 'playwright-core'
import { expect } from 'vitest'
import { auditLayout, auditWithAxe, settle } from './screenAudit.ts'

const FOLDER = process.env.TERCET_SCREENSHOTS

const SMALL_PHONE = { width: 320, height: 640 }
const PHONE = { width: 390, height: 844 }
const TABLET = { width: 820, height: 1180 }
/** Tall enough to show what a person with large text would scroll through. */
const LARGE_TEXT = { width: 390, height: 1500 }
const ROOT_FONT_SIZE = 16

/** A reply can redraw the screen in the middle of an audit, so only a fault that stays is one. */
const expectNoFaults = async (page: Page, label: string, audits: (typeof auditLayout)[]) => {
	let faults = []
	let earlier
	do {
		earlier = faults.join()
		await settle(page)
		faults = (await Promise.all(audits.map(audit => audit(page)))).flat()
	} while (faults.length > 0 && faults.join() !== earlier)
	expect.soft(faults, label).toEqual([])
}

const capture = async (page: Page, name: string, folder: string) => {
	const save = (variant: string) => page.screenshot({ path: join(folder, variant, `${name}.png`) })
	for (const colorScheme of ['dark', 'light'] as const) {
		await page.emulateMedia({ colorScheme })
		for (const size of [PHONE, SMALL_PHONE, TABLET]) {
			const variant = `${size.width}-${colorScheme}`
			await page.setViewportSize(size)
			await expectNoFaults(page, `${variant}/${name}`, [
				variant === '390-dark' ? auditWithAxe : auditLayout
			])
			await save(variant)
		}
	}

	const devTools = await page.context().newCDPSession(page)
	const scaleText = (scale: number) =>
		devTools.send('Page.setFontSizes', { fontSizes: { standard: ROOT_FONT_SIZE * scale } })
	await scaleText(2)
	await page.setViewportSize(LARGE_TEXT)
	await expectNoFaults(page, `large-text/${name}`, [auditLayout])
	await save('large-text')
	await scaleText(1)
}

/** Audits the screen as it is and on a small phone. With TERCET_SCREENSHOTS, saves its pictures. */
export const reviewScreen = async (page: Page, name: string) => {
	const size = page.viewportSize()
	await expectNoFaults(page, name, [auditWithAxe, auditLayout])
	if (FOLDER) await capture(page, name, FOLDER)
	else {
		await page.setViewportSize(SMALL_PHONE)
		await expectNoFaults(page, `${name}, on a small phone`, [auditLayout])
	}
	await page.setViewportSize(size)
	await settle(page)
}
