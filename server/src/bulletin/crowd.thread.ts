import { catalogueVersion } from '../catalogue/works.ts'
import { openFeatures } from '../features.ts'
import { openPlatform } from '../platform/platform.ts'
import type { Settings } from '../platform/settings.ts'
import { answerWith } from '../platform/threads.ts'
import { makeDueBulletins } from './due.ts'

await answerWith(async ({ settings, clockAhead }: { settings: Settings; clockAhead: number }) => {
	const platform = await openPlatform(settings, () => Date.now() + clockAhead)
	const { db } = platform
	try {
		const { bulletins, catalogue, close } = await openFeatures(platform)
		// After a change to the catalogue, the job's next run takes over with the new one.
		const isCurrent = async () => (await catalogueVersion(db)) === catalogue.snapshot().version
		return await makeDueBulletins(platform, bulletins, isCurrent).finally(close)
	} finally {
		await db.destroy()
	}
})
