import { setImmediate as letRequestsIn } from 'node:timers/promises'
import type { Snapshot } from '../../catalogue/snapshot.ts'
import { readWorks } from '../../catalogue/works.ts'
import { batchesOf, unique } from '../../platform/lists.ts'
import type { Platform } from '../../platform/platform.ts'
import { loadIndex } from '../indexes.ts'
import { modelFolder } from '../model/folder.ts'
import { startModelProcess, type ModelProcess } from '../model/modelProcess.ts'
import { keysEmbedded, storeEmbeddings } from './embeddingRows.ts'
import { bestKnownFirst, keyOf, passagesOf } from './passages.ts'

interface Embedding {
	processes: number
	inBackground: boolean
	signal: AbortSignal
	onProgress: (worksDone: number, worksToDo: number) => void
}

/** So many stored texts are looked up before requests get a turn. */
export const TEXTS_PER_TURN = 200

const notEmbedded = async ({ db, settings }: Platform, texts: string[]) => {
	const stored = await keysEmbedded(db, settings.TERCET_MODEL, texts.map(keyOf))
	return unique(texts).filter(text => !stored.has(keyOf(text)))
}

/** Embeds and stores those of the texts that no process has embedded yet. */
export const embedMissing = async (
	platform: Platform,
	models: ModelProcess[],
	texts: string[],
	signal: AbortSignal
) => {
	const queue = await notEmbedded(platform, texts)
	const embedded: { textKey: number; vector: Float32Array }[] = []
	const drain = async (model: ModelProcess) => {
		for (let text = queue.shift(); text && !signal.aborted; text = queue.shift()) {
			embedded.push({ textKey: keyOf(text), vector: await model.embed(text) })
		}
	}
	await Promise.all(models.map(drain))
	await storeEmbeddings(platform.db, platform.settings.TERCET_MODEL, embedded)
}

const rowsToEmbed = async (platform: Platform, snapshot: Snapshot, signal: AbortSignal) => {
	const passages = await loadIndex(platform, 'passages', snapshot, signal)
	const keyAt = ({ position }: { position: number }) => passages.keys[position] ?? 0
	const batches: number[][] = []
	for (const batch of bestKnownFirst(passages, snapshot.index.spans)) {
		const stored = await keysEmbedded(platform.db, platform.settings.TERCET_MODEL, batch.map(keyAt))
		const rows = batch.filter(passage => !stored.has(keyAt(passage))).map(({ row }) => row)
		if (rows.length > 0) batches.push(unique(rows))
		await letRequestsIn()
	}
	return batches
}

const wordsToEmbed = async (platform: Platform, snapshot: Snapshot, signal: AbortSignal) => {
	const { usualWords } = await loadIndex(platform, 'text', snapshot, signal)
	const words: string[] = []
	for (const batch of batchesOf(usualWords, TEXTS_PER_TURN)) {
		words.push(...(await notEmbedded(platform, batch)))
		await letRequestsIn()
	}
	return words
}

/** Embeds the works that are new or changed, best known first, and says how many there were. */
export const embedCatalogue = async (
	platform: Platform,
	snapshot: Snapshot,
	{ processes, inBackground, signal, onProgress }: Embedding
) => {
	const { ids, spans } = snapshot.index
	const batches = await rowsToEmbed(platform, snapshot, signal)
	const total = batches.flat().length
	// The words go along with the works, so a server that has every work has them too.
	const words = await wordsToEmbed(platform, snapshot, signal)
	if (words.length > 0 && total === 0) batches.push([])
	const wordsPerBatch = Math.ceil(words.length / batches.length)
	const models = Array.from({ length: Math.min(processes, total + words.length) }, () =>
		startModelProcess(modelFolder(platform.settings), { inBackground })
	)
	let done = 0
	try {
		for (const rows of batches) {
			if (signal.aborted) break
			if (total > 0) onProgress(done, total)
			const works = await readWorks(
				platform.db,
				rows.map(row => ids[row] ?? '')
			)
			const texts = rows.flatMap(row => {
				const work = works.get(ids[row] ?? '')
				return work ? passagesOf(work, row, spans) : []
			})
			await embedMissing(platform, models, [...words.splice(0, wordsPerBatch), ...texts], signal)
			done += rows.length
		}
		return done
	} finally {
		for (const model of models) model.stop()
	}
}
