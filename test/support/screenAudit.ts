import axe from 'axe-core'
import type { Page } from 'playwright-core'

/** Runs in the page. Resolves once nothing has moved or faded for a few frames. */
const stillness = async () => {
	const STILL_FRAMES = 4
	const appearance = () =>
		[...document.querySelectorAll('body *:not([aria-hidden="true"] *, [role=progressbar] *)')]
			.map(element => {
				const { x, y, width, height } = element.getBoundingClientRect()
				return [x, y, width, height, element.style.opacity].join()
			})
			.join()
	const isFading = () =>
		document
			.getAnimations()
			.some(({ playState, effect }) => playState === 'running' && effect.getTiming().iterations < 2)

	await document.fonts.ready
	for (let still = 0, last = ''; still < STILL_FRAMES;) {
		await new Promise(requestAnimationFrame)
		const now = appearance()
		still = now === last && !isFading() ? still + 1 : 0
		last = now
	}
}

/** Runs in the page. Finds controls too small for a thumb, and whatever runs off the side. */
const layoutFaults = () => {
	const TARGET = 44
	const CONTROLS = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab']
		.map(role => `[role=${role}]`)
		.concat('button', 'a[href]', 'input', 'textarea')
		.join()
	const scrollsSideways = element =>
		element &&
		(/auto|scroll/.test(getComputedStyle(element).overflowX) ||
			scrollsSideways(element.parentElement))
	const hasWords = element => [...element.childNodes].some(node => node.nodeValue?.trim())

	return [...document.querySelectorAll('body *')].flatMap(element => {
		const isControl = element.matches(CONTROLS)
		if (!isControl && !hasWords(element)) return []
		if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) return []

		const { left, right } = element.getBoundingClientRect()
		const { offsetWidth, offsetHeight } = element
		const name = (element.ariaLabel ?? element.textContent).slice(0, 60)
		if (isControl && Math.min(offsetWidth, offsetHeight) < TARGET) {
			return `${offsetWidth}×${offsetHeight} is too small to tap: ${name}`
		}
		if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement)) {
			return `runs off the side: ${name}`
		}
		return []
	})
}

export const settle = (page: Page) => page.evaluate(stillness)

export const auditLayout = (page: Page) => page.evaluate(layoutFaults)

export const auditWithAxe = async (page: Page) => {
	if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source)
	return page.evaluate(async () => {
		const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] })
		return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
	})
}
