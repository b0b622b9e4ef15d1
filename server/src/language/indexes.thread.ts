import { allWorks } from '../catalogue/works.ts'
import { connect, type Database } from '../platform/database/connect.ts'
import { readDiskCache } from '../platform/diskCache.ts'
import type { ProgressListener } from '../platform/progress.ts'
import { answerWith, lowerThreadPriority } from '../platform/threads.ts'
import type { Indexes, IndexRequest } from './indexes.ts'
import { buildSemanticIndex } from './semantic/buildSemanticIndex.ts'
import { getVectorFilePath, readVectorFile } from './semantic/vectorFile.ts'
import { buildTextIndex } from './text/buildTextIndex.ts'

async function* searchableWorks(db: Database, ids: string[]) {
	const rowOf = new Map(ids.map((id, row) => [id, row]))
	for await (const work of allWorks(db)) {
		const row = rowOf.get(work.id)
		if (row !== undefined && work.title && !work.retired) yield { work, row }
	}
}

const updateSemanticIndex = async (
	db: Database,
	{ settings, modelVersion, ids, spans }: IndexRequest,
	onProgress: ProgressListener
): Promise<Indexes['semantic']> => {
	lowerThreadPriority()
	// Read before the catalogue, so that an invalid file fails fast on each retry.
	const vectorFilePath = getVectorFilePath(settings.TERCET_MODEL)
	const vectorFile = vectorFilePath ? await readVectorFile(vectorFilePath) : undefined

	const cachedBuild = await readDiskCache<Indexes['semantic']>(settings, 'semantic')
	const previousBuild = cachedBuild?.modelVersion === modelVersion ? cachedBuild : undefined
	const options = { ids, spans, previousBuild, vectorFile, onProgress }
	return { ...(await buildSemanticIndex(searchableWorks(db, ids), options)), modelVersion }
}

await answerWith(async (request: IndexRequest, onProgress) => {
	const { name, settings, ids } = request
	const db = connect(settings)
	try {
		if (name === 'text') return await buildTextIndex(searchableWorks(db, ids), ids.length)
		return await updateSemanticIndex(db, request, onProgress)
	} finally {
		await db.destroy()
	}
})
