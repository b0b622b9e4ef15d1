import { setImmediate as letRequestsIn } from 'node:timers/promises'
import type { Database } from '../../platform/database/connect.ts'
import type { WorkIndex } from '../../recommend/workIndex.ts'
import { readEmbeddings } from './embeddingRows.ts'
import { bestKnownFirst, type Passages } from './passages.ts'
import { hasVector, setVector, type Vectors } from './vectors.ts'

/** A snapshot's passages, with as many of their vectors as have been computed. */
export interface Meanings {
	passages: Passages
	vectors: Vectors
	missing: number
}

/** How much a work's other passages count beside the one that is most alike. */
const OTHER_PASSAGES = 0.35
/** Makes up for that, or a work would lose by having more written about it. */
const EACH_FURTHER_PASSAGE = 0.025

/** How alike a work is to something, given that for each passage. Undefined until it is embedded. */
export const likenessOfRow = (
	{ passages: { starts }, vectors }: Meanings,
	row: number,
	ofPassage: (position: number) => number
) => {
	let best = -1
	let sum = 0
	let count = 0
	for (let position = starts[row] ?? 0; position < (starts[row + 1] ?? 0); position++) {
		if (!hasVector(vectors, position)) continue
		const value = ofPassage(position)
		best = Math.max(best, value)
		sum += value
		count++
	}
	if (count === 0) return undefined
	return best + OTHER_PASSAGES * (sum / count - best) + EACH_FURTHER_PASSAGE * (count - 1)
}

/**
 * Reads the missing vectors that the database now has. They are computed in this same order, so
 * once some are held, it stops at the first batch that brings nothing new.
 */
export const fillMeanings = async (
	db: Database,
	model: string,
	meanings: Meanings,
	{ spans }: WorkIndex
) => {
	const { passages, vectors } = meanings
	const isFirstReading = meanings.missing === passages.keys.length
	const keyAt = (position: number) => passages.keys[position] ?? 0
	for (const batch of bestKnownFirst(passages, spans)) {
		const missing = batch.map(each => each.position).filter(each => !hasVector(vectors, each))
		if (missing.length === 0) continue
		const found = await readEmbeddings(db, model, missing.map(keyAt))
		if (found.size === 0 && !isFirstReading) return
		for (const position of missing) {
			const bytes = found.get(keyAt(position))
			if (!bytes) continue
			setVector(vectors, position, bytes)
			meanings.missing--
		}
		await letRequestsIn()
	}
}
