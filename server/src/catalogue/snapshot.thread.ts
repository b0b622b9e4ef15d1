import { readServiceDirectory } from '../availability/directory.ts'
import { connect } from '../platform/database/connect.ts'
import type { Settings } from '../platform/settings.ts'
import { answerWith } from '../platform/threads.ts'
import { buildWorkIndex } from '../recommend/workIndex.ts'
import type { Snapshot } from './snapshot.ts'
import { allWorks, readAliases } from './works.ts'

await answerWith(async ({ settings, version }: { settings: Settings; version: string }) => {
	const db = connect(settings)
	try {
		const index = await buildWorkIndex(allWorks(db), await readAliases(db))
		return { version, index, directory: await readServiceDirectory(db) } satisfies Snapshot
	} finally {
		await db.destroy()
	}
})
