import { existsSync } from 'node:fs'
import { chromium } from 'playwright-core'

/** In order of preference. The headless shell builds no browser window, so a page opens faster. */
const DEBIAN_EXECUTABLES = ['/usr/bin/chromium-headless-shell', '/usr/bin/chromium']

/** Phones do not hint fonts, and hinting changes the width of text. */
const args = ['--font-render-hinting=none']

export const launchChromium = () => {
	const executablePath = process.env.TERCET_CHROMIUM ?? DEBIAN_EXECUTABLES.find(existsSync)
	return chromium.launch(executablePath ? { executablePath, args } : { channel: 'chrome', args })
}
