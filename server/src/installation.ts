import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

// This file is one folder below `server/` both as source and once built.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url))

export const SHIPPED_DATA_DIR = fromRoot('server/data')

export const BROWSER_APP_DIR = fromRoot('app/dist')

export const { version: VERSION } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8')) as {
	version: string
}
