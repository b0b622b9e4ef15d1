import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { SHIPPED_DATA_DIR } from '@tercet/server/installation.ts'

const FOLDER = join(SHIPPED_DATA_DIR, 'starter')

/** The starter catalogue's lines as they are written, before any merging. */
export const starterLines = readdirSync(FOLDER)
	.filter(name => name.endsWith('.jsonl'))
	.flatMap(name => readFileSync(join(FOLDER, name), 'utf8').trim().split('\n'))
	.map(line => JSON.parse(line))
