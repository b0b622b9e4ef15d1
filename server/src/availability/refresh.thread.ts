import { openPlatform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import type { Settings } from '../platform/settings.ts'
import { answerWith } from '../platform/threads.ts'
import { refreshAvailability } from './refresh.ts'

export interface RefreshSummary {
	changed: number
	errors: string[]
}

await answerWith(async (input: { settings: Settings; time: number }): Promise<RefreshSummary> => {
	const platform = await openPlatform(input.settings, () => input.time)
	try {
		const { files, works } = await refreshAvailability(platform, { onlyStale: true })
		const errors = files.flatMap(({ file, error }) => (error ? `${file}: ${error}` : []))
		return { changed: works.added + works.changed, errors }
	} catch (error) {
		if (error instanceof Refusal) return { changed: 0, errors: [error.message] }
		throw error
	} finally {
		await platform.db.destroy()
	}
})
