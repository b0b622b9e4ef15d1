import type { Platform } from '../../platform/platform.ts'
import type { Model } from '../model/keeper.ts'
import { embedMissing } from './embedCatalogue.ts'
import { readEmbeddings } from './embeddingRows.ts'
import { keyOf } from './passages.ts'
import { emptyVectors, setVector } from './vectors.ts'

/** Vectors for fixed texts. They are stored like a work's, so only the first start computes them. */
export const embedPhrases = async (
	platform: Platform,
	model: Model,
	phrases: string[],
	signal: AbortSignal
) => {
	await embedMissing(platform, [model], phrases, signal)
	const keys = phrases.map(keyOf)
	const stored = await readEmbeddings(platform.db, platform.settings.TERCET_MODEL, keys)
	const vectors = emptyVectors(phrases.length, model.dimensions)
	for (const [position, key] of keys.entries()) {
		const bytes = stored.get(key)
		if (bytes) setVector(vectors, position, bytes)
	}
	return vectors
}
