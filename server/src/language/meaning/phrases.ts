import { setImmediate as letRequestsIn } from 'node:timers/promises'
import { batchesOf } from '../../platform/lists.ts'
import type { Platform } from '../../platform/platform.ts'
import type { Model } from '../model/keeper.ts'
import { embedMissing, TEXTS_PER_TURN } from './embedCatalogue.ts'
import { readEmbeddings } from './embeddingRows.ts'
import { keyOf } from './passages.ts'
import { emptyVectors, setVector } from './vectors.ts'

/** The stored vectors of some texts, in their order. */
export const readVectors = async ({ db, settings }: Platform, model: Model, texts: string[]) => {
	const vectors = emptyVectors(texts.length, model.dimensions)
	let position = 0
	for (const batch of batchesOf(texts, TEXTS_PER_TURN)) {
		const keys = batch.map(keyOf)
		const stored = await readEmbeddings(db, settings.TERCET_MODEL, keys)
		for (const bytes of keys.map(key => stored.get(key))) {
			if (bytes) setVector(vectors, position, bytes)
			position++
		}
		await letRequestsIn()
	}
	return vectors
}

/** Vectors for fixed texts. They are stored like a work's, so only the first start computes them. */
export const embedPhrases = async (
	platform: Platform,
	model: Model,
	phrases: string[],
	signal: AbortSignal
) => {
	await embedMissing(platform, [model], phrases, signal)
	return readVectors(platform, model, phrases)
}
