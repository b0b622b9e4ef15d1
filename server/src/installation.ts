import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

// This file is one folder below `server/` both as source and once built.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url))

export const SHIPPED_DATA_DIR = fromRoot('server/data')

export const BROWSER_APP_DIR = fromRoot('app/dist')

export const { version: VERSION } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8')) as {
	version: string
}

/** Changes with the installed code, so that no release reads what another one cached. */
export const codeStamp = () => {
	const files = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' })
	const changed = files.map(file => statSync(join(import.meta.dirname, file)).mtimeMs)
	return `${VERSION} ${Math.max(...changed)}`
}
