import { availableParallelism } from 'node:os'
import { Presets, SingleBar } from 'cli-progress'
import type { Command } from 'commander'
import { z } from 'zod'
import { ensureStarterCatalogue } from '../catalogue/import/starter.ts'
import { loadSnapshot } from '../catalogue/snapshot.ts'
import { catalogueVersion } from '../catalogue/works.ts'
import { loadIndex } from '../language/indexes.ts'
import { embedCatalogue } from '../language/meaning/embedCatalogue.ts'
import { ensureModel } from '../language/model/download.ts'
import { isModelOff } from '../language/model/folder.ts'
import { SECOND } from '../platform/clock.ts'
import type { Platform } from '../platform/platform.ts'
import { parsedBy } from './arguments.ts'
import { print } from './print.ts'
import { withPlatform } from './withPlatform.ts'

const Processes = z.coerce.number().int().min(1).max(64)
const USUAL_PROCESSES = Math.min(availableParallelism(), 4)

const index = async (platform: Platform, processes: number) => {
	const { db, settings } = platform
	const { signal } = new AbortController()
	await ensureStarterCatalogue(platform)
	const snapshot = await loadSnapshot(platform, await catalogueVersion(db), signal)
	const { workCount } = await loadIndex(platform, 'text', snapshot, signal)
	print(`Works in the text index: ${workCount}.`)
	if (isModelOff(settings)) {
		print('TERCET_MODEL is off, so nothing was embedded.')
		return
	}

	await ensureModel(settings, () => print(`Downloading ${settings.TERCET_MODEL}…`))
	const bar = new SingleBar(
		{
			format: '{bar} {value} of {total} works',
			noTTYOutput: true,
			notTTYSchedule: 30 * SECOND,
			clearOnComplete: true
		},
		Presets.shades_classic
	)
	const embedded = await embedCatalogue(platform, snapshot, {
		processes,
		inBackground: false,
		signal,
		onProgress: (done, total) => (done === 0 ? bar.start(total, 0) : bar.update(done))
	}).finally(() => bar.stop())
	print(`Works newly embedded: ${embedded}.`)
}

export const addIndexCommand = (catalogue: Command) => {
	catalogue
		.command('index')
		.description('download the model if it is missing, and compute missing embeddings now')
		.option('--processes <count>', 'how many cores to use', parsedBy(Processes), USUAL_PROCESSES)
		.action(({ processes }: { processes: number }) =>
			withPlatform(platform => index(platform, processes))
		)
}
