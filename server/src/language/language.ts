import type { SearchMode } from '@tercet/contract'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { SECOND } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { loadIndex } from './indexes.ts'
import { fillMeanings, type Meanings } from './meaning/meanings.ts'
import { embedPhrases, readVectors } from './meaning/phrases.ts'
import { emptyVectors, type Vectors } from './meaning/vectors.ts'
import { vocabularyOf, type Vocabulary } from './meaning/vocabulary.ts'
import { isModelOff } from './model/folder.ts'
import { createModelKeeper } from './model/keeper.ts'
import type { TextIndex } from './text/textIndex.ts'

/** A snapshot of the catalogue, with its words and, if there is a model, their meanings. */
export interface Library extends Snapshot {
	text: TextIndex
	meanings?: Meanings
	vocabulary?: Vocabulary
}

export type Language = ReturnType<typeof createLanguage>

/** Up to this many works, a search waits for a changed catalogue to be indexed again. */
const QUICK_TO_INDEX = 5000

/** What search and mood read with. It loads nothing until it is used or `watch` runs. */
export const createLanguage = (platform: Platform, catalogue: Catalogue, phrases: string[]) => {
	const { db, settings, log } = platform
	const closing = new AbortController()
	const keeper = createModelKeeper(platform)
	let held: Library | undefined
	let phraseVectors: Vectors | undefined
	let isWanted = !isModelOff(settings)
	let versionOnDisk = ''

	const loadMeanings = async (snapshot: Snapshot, dimensions: number) => {
		const passages = await loadIndex(platform, 'passages', snapshot, closing.signal)
		const missing = passages.keys.length
		const meanings = { passages, missing, vectors: emptyVectors(missing, dimensions) }
		await fillMeanings(db, settings.TERCET_MODEL, meanings, snapshot.index)
		return meanings
	}

	const load = async () => {
		const snapshot = catalogue.snapshot()
		if (held?.version === snapshot.version) return held
		const text = await loadIndex(platform, 'text', snapshot, closing.signal)
		const meanings =
			held?.meanings && (await loadMeanings(snapshot, held.meanings.vectors.dimensions))
		return (held = { ...snapshot, text, meanings })
	}

	let lastLoad: Promise<unknown> = Promise.resolve()
	const catchUp = () => (lastLoad = lastLoad.then(load, load))

	const embeddedShare = () => {
		if (!held?.meanings) return 0
		return 1 - held.meanings.missing / (held.meanings.passages.keys.length || 1)
	}

	const isEmbedded = () =>
		held?.version === catalogue.snapshot().version && Boolean(held.vocabulary)

	const mode = (): SearchMode => {
		if (keeper.isUnavailable()) return 'lexical'
		return keeper.current() && isEmbedded() ? 'hybrid' : 'indexing'
	}

	/** Leaves the text index ready on disk, and takes no memory for it until somebody searches. */
	const prepare = async () => {
		if (versionOnDisk === catalogue.snapshot().version) return
		versionOnDisk = (await catchUp()).version
		if (isWanted) return
		held = undefined
		// The promise would hold the library too.
		lastLoad = Promise.resolve()
	}

	const follow = async (signal: AbortSignal) => {
		const before = mode()
		const [library, model] = await Promise.all([catchUp(), keeper.ensure()])
		if (model && !isEmbedded()) {
			phraseVectors ??= await embedPhrases(platform, model, phrases, signal)
			library.meanings ??= await loadMeanings(library, model.dimensions)
			await fillMeanings(db, settings.TERCET_MODEL, library.meanings, library.index)
			if (library.meanings.missing === 0) {
				const { usualWords } = library.text
				library.vocabulary = vocabularyOf(
					usualWords,
					await readVectors(platform, model, usualWords)
				)
			}
		}
		if (mode() !== before) log.info({ search: mode() }, 'search mode changed')
	}

	const watch = async (signal: AbortSignal) => {
		const stop = () => closing.abort()
		signal.addEventListener('abort', stop)
		await (isWanted ? follow(signal) : prepare()).finally(() =>
			signal.removeEventListener('abort', stop)
		)
	}

	return {
		mode,
		embeddedShare,

		async library() {
			isWanted = true
			return held && held.index.ids.length > QUICK_TO_INDEX ? held : catchUp()
		},

		/** Undefined without a working model. A failure is not logged, since it could quote the text. */
		meaningOf: async (text: string) =>
			keeper
				.current()
				?.embed(text)
				.catch(() => undefined),

		/** The vectors of `phrases`, in their order, once the model has read them. */
		phraseVectors: () => phraseVectors,

		/** For processes that answer requests: follows the catalogue, the model and new embeddings. */
		watch: { name: 'watch-language', every: SECOND, everywhere: true, run: watch } satisfies Job,

		async close() {
			closing.abort()
			await Promise.allSettled([lastLoad])
			keeper.stop()
		}
	}
}
