import { existsSync } from 'node:fs'
import { chromium } from 'playwright-core'

const DEBIAN_CHROMIUM = '/usr/bin/chromium'

export const launchChromium = () => {
	const executablePath = process.env.TERCET_CHROMIUM ?? DEBIAN_CHROMIUM
	return chromium.launch(existsSync(executablePath) ? { executablePath } : { channel: 'chrome' })
}
