import { readServiceDirectory } from '../availability/directory.ts'
import { connect } from '../platform/database/connect.ts'
import type { Settings } from '../platform/settings.ts'
import { answerWith } from '../platform/threads.ts'
import { buildWorkIndex } from '../recommend/workIndex.ts'
import { createAlphabet } from './alphabet.ts'
import type { Snapshot } from './snapshot.ts'
import { allWorks, readAliases } from './works.ts'

await answerWith(async ({ settings, version }: { settings: Settings; version: string }) => {
	const db = connect(settings)
	try {
		const alphabet = createAlphabet()
		const index = await buildWorkIndex(alphabet.noting(allWorks(db)), await readAliases(db))
		const alphabetical = alphabet.placesByRow(index.rowOf)
		return {
			version,
			index,
			alphabetical,
			directory: await readServiceDirectory(db)
		} satisfies Snapshot
	} finally {
		await db.destroy()
	}
})
