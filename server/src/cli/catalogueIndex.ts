import type { Command } from 'commander'
import { ensureStarterCatalogue } from '../catalogue/import/starter.ts'
import { loadSnapshot } from '../catalogue/snapshot.ts'
import { catalogueVersion } from '../catalogue/works.ts'
import { loadIndex } from '../language/indexes.ts'
import type { Platform } from '../platform/platform.ts'
import { print } from './print.ts'
import { withProgressBar } from './progressBar.ts'
import { withPlatform } from './withPlatform.ts'

const buildIndexes = async (platform: Platform) => {
	const { db, settings } = platform
	const { signal } = new AbortController()
	await ensureStarterCatalogue(platform)
	const snapshot = await loadSnapshot(platform, await catalogueVersion(db), signal)
	const { workCount } = await loadIndex(platform, 'text', snapshot, signal)
	print(`Works in the text index: ${workCount}.`)
	if (settings.TERCET_MODEL === 'off') {
		print('TERCET_MODEL is off, so nothing was embedded.')
		return
	}

	const { model, changedTextCount } = await withProgressBar(updateBar =>
		loadIndex(platform, 'semantic', snapshot, signal, updateBar)
	)
	print(`Terms in the model: ${model.termIndexByTerm.size}.`)
	print(`Works embedded since it was trained: ${changedTextCount}.`)
}

export const addIndexCommand = (catalogue: Command) => {
	catalogue
		.command('index')
		.description('build the text index, the search model and the embeddings now')
		.action(() => withPlatform(buildIndexes))
}
