import { createHmac, randomBytes } from 'node:crypto'
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Settings } from './settings.ts'

/** A keyed hash: what the database holds in place of a code or an address. */
export type Digest = (...parts: string[]) => string

const keptSecret = (folder: string) => {
	const file = join(folder, 'secret')
	if (!existsSync(file)) {
		const draft = `${file}.${process.pid}`
		writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true })
		renameSync(draft, file)
	}
	return readFileSync(file, 'utf8')
}

export const createDigest = ({ TERCET_SECRET, TERCET_DATA_DIR }: Settings): Digest => {
	const secret = TERCET_SECRET ?? keptSecret(TERCET_DATA_DIR)
	return (...parts) => createHmac('sha256', secret).update(parts.join('\0')).digest('base64url')
}
