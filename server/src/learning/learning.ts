import { HOUR, SECOND } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { runInThread, threadFile } from '../platform/threads.ts'
import { type Affinities, affinitiesIn, type Learned } from '../recommend/affinities.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import { latestTrainingId, readTraining, storeTraining } from './trainingRows.ts'

export type Learning = Awaited<ReturnType<typeof openLearning>>

/** What this server's people like together. One process trains, and every process follows. */
export const openLearning = async ({ db, now, log, settings }: Platform) => {
	const load = async () => ({
		training: await readTraining(db),
		byIndex: new WeakMap<WorkIndex, Affinities>()
	})
	let current = await load()

	const follow = async () => {
		if ((await latestTrainingId(db)) !== current.training?.id) current = await load()
	}

	const trainAfresh = async (signal: AbortSignal) => {
		const anyInteraction = await db
			.selectFrom('interactions')
			.select('id')
			.limit(1)
			.executeTakeFirst()
		const learned = anyInteraction
			? await runInThread<Learned>(threadFile('training', import.meta.url), settings, signal)
			: null
		await storeTraining(db, learned, now())
		log.debug({ works: learned?.workIds.length ?? 0 }, 'trained')
		await follow()
	}

	const jobs: Job[] = [
		{ name: 'train', every: HOUR, run: trainAfresh },
		{ name: 'follow-training', every: 30 * SECOND, everywhere: true, run: follow }
	]

	return {
		jobs,

		affinitiesFor(index: WorkIndex) {
			const { training, byIndex } = current
			if (training && !byIndex.has(index)) byIndex.set(index, affinitiesIn(index, training.learned))
			return byIndex.get(index)
		}
	}
}
