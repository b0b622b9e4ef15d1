import { allWorks } from '../catalogue/works.ts'
import { connect, type Database } from '../platform/database/connect.ts'
import { answerWith } from '../platform/threads.ts'
import type { IndexOrder } from './indexes.ts'
import { indexPassages } from './meaning/passages.ts'
import { buildTextIndex } from './text/buildTextIndex.ts'

async function* searchableWorks(db: Database, ids: string[]) {
	const rowOf = new Map(ids.map((id, row) => [id, row]))
	for await (const work of allWorks(db)) {
		const row = rowOf.get(work.id)
		if (row !== undefined && work.title && !work.retired) yield { work, row }
	}
}

await answerWith(async ({ name, settings, ids, spans }: IndexOrder) => {
	const db = connect(settings)
	try {
		const works = searchableWorks(db, ids)
		return await (name === 'text'
			? buildTextIndex(works, ids.length)
			: indexPassages(works, { ids, spans }))
	} finally {
		await db.destroy()
	}
})
