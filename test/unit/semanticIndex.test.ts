import { buildSemanticIndex } from '@tercet/server/language/semantic/buildSemanticIndex.ts'
import { embedText } from '@tercet/server/language/semantic/model.ts'
import { computeSimilarity } from '@tercet/server/language/semantic/vectorTable.ts'
import { expect, test, vi } from 'vitest'

// Tokenizing WordNet takes seconds. test/system/model.test.ts covers training with it.
vi.mock('@tercet/server/language/semantic/wordnet.ts', () => ({ readWordNetTexts: () => [] }))

const TOPICS = ['violin', 'desert', 'teapot']
const WORK_COUNT = 20
const vectorFile = {
	dimensionCount: TOPICS.length,
	vectorByTerm: new Map(
		TOPICS.map(topic => [topic, Float32Array.from(TOPICS, other => Number(other === topic))])
	)
}

const createWork = (id, topic) => ({
	id,
	medium: 'film',
	title: id,
	summary: topic,
	...Object.fromEntries(
		'alternativeTitles cast countries creators genres keywords otherSummaries subcategories tones'
			.split(' ')
			.map(field => [field, []])
	)
})

const buildIndex = (works, previousBuild) =>
	buildSemanticIndex(
		works.map((work, row) => ({ work, row })),
		{
			ids: works.map(({ id }) => id),
			spans: { film: { start: 0 } },
			previousBuild,
			vectorFile,
			onProgress: vi.fn()
		}
	)

const getSimilarity = ({ model, workVectors }, row, text) =>
	computeSimilarity(workVectors, row, embedText(model, text))

const works = Array.from({ length: WORK_COUNT }, (_, index) =>
	createWork(`work${index}`, TOPICS[index % TOPICS.length])
)
const firstBuild = await buildIndex(works)

test('a small change reuses the model', async () => {
	const build = await buildIndex([createWork('new', 'desert'), ...works], firstBuild)
	expect(build.model).toBe(firstBuild.model)
})

test('each work keeps its vector when the rows move', async () => {
	const movedWorks = works.toReversed()
	const build = await buildIndex(movedWorks, firstBuild)
	expect(build.changedTextCount).toBe(0)
	for (const [row, { summary }] of movedWorks.entries()) {
		expect(getSimilarity(build, row, summary)).toBeCloseTo(1)
	}
})

test('a work whose summary changed gets a new vector', async () => {
	const build = await buildIndex(works.with(0, createWork('work0', 'teapot')), firstBuild)
	expect(getSimilarity(build, 0, 'teapot')).toBeCloseTo(1)
})

test('the model is retrained once changes add up to more than a tenth of the works', async () => {
	const twoMore = [...works, createWork('a', 'desert'), createWork('b', 'violin')]
	const secondBuild = await buildIndex(twoMore, firstBuild)
	const thirdBuild = await buildIndex([...twoMore, createWork('c', 'teapot')], secondBuild)
	expect(secondBuild.model).toBe(firstBuild.model)
	expect(thirdBuild.model).not.toBe(firstBuild.model)
})
