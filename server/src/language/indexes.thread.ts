import { allWorks } from '../catalogue/works.ts'
import { connect, type Database } from '../platform/database/connect.ts'
import { answerWith, lowerThreadPriority } from '../platform/threads.ts'
import type { IndexRequest } from './indexes.ts'
import { buildSemanticIndex } from './semantic/buildSemanticIndex.ts'
import { getVectorFilePath } from './semantic/vectorFile.ts'
import { buildTextIndex } from './text/buildTextIndex.ts'

async function* searchableWorks(db: Database, ids: string[]) {
	const rowOf = new Map(ids.map((id, row) => [id, row]))
	for await (const work of allWorks(db)) {
		const row = rowOf.get(work.id)
		if (row !== undefined && work.title && !work.retired) yield { work, row }
	}
}

await answerWith(async ({ name, settings, ids, spans }: IndexRequest) => {
	const db = connect(settings)
	try {
		const works = searchableWorks(db, ids)
		if (name === 'text') return await buildTextIndex(works, ids.length)
		lowerThreadPriority()
		return await buildSemanticIndex(works, { ids, spans }, getVectorFilePath(settings.TERCET_MODEL))
	} finally {
		await db.destroy()
	}
})
