import { hash } from 'node:crypto'
import { sentencesOf } from '../../catalogue/import/clean/text.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { startsOf } from '../starts.ts'
import type { WorkIndex } from '../../recommend/workIndex.ts'

/** The keys of row `n`'s passages run from `starts[n]` to `starts[n + 1]`. */
export interface Passages {
	starts: Int32Array
	keys: Float64Array
}

/** A small model blurs a long text, so a plot is embedded in parts of about this many characters. */
const PASSAGE_LENGTH = 420
/** This many works of each medium are embedded in depth, and the rest by their opening alone. */
const WELL_KNOWN = 10_000
const BRIEF_OPENING = /^.{0,220}\S{0,20}/su
const MOST_PLOT_PASSAGES = 2
const KEYWORDS = { fewest: 5, most: 30 }
const LEAST_NEW_SHARE = 0.4
const MOST_NAME_SHARE = 0.4
const ROWS_PER_BATCH = 25

/** Sources often retell one another, or list who made the work in place of what happens in it. */
const plotSentences = ({ summary, otherSummaries }: CatalogueWork) => {
	const told = new Set(summary.match(/\p{L}{4,}/gu))
	const addsToPlot = (sentence: string) => {
		const words = sentence.match(/\p{L}{4,}/gu) ?? []
		const shareOf = (test: (word: string) => boolean) => words.filter(test).length / words.length
		const isNew = shareOf(word => !told.has(word)) >= LEAST_NEW_SHARE
		if (!isNew || shareOf(word => /^\p{Lu}/u.test(word)) > MOST_NAME_SHARE) return false
		for (const word of words) told.add(word)
		return true
	}
	return [...sentencesOf(summary), ...otherSummaries.flatMap(sentencesOf).filter(addsToPlot)]
}

const plotPassages = (work: CatalogueWork) => {
	const passages: string[] = []
	for (const sentence of plotSentences(work)) {
		const open = passages.at(-1)
		const fits = open && open.length + sentence.length / 2 < PASSAGE_LENGTH
		passages.push(fits ? `${passages.pop() ?? ''} ${sentence}` : sentence)
	}
	return passages.map(passage => passage.slice(0, 2 * PASSAGE_LENGTH))
}

/** The texts that stand for the meaning of the work in a row. */
export const passagesOf = (work: CatalogueWork, row: number, spans: WorkIndex['spans']) => {
	const { title, pitch, keywords, summary, medium } = work
	const [opening = '', ...later] = plotPassages(work)
	const passages = summary ? [`${title}. ${opening}`] : []
	if (row - spans[medium].start >= WELL_KNOWN) {
		return passages.flatMap(passage => BRIEF_OPENING.exec(passage) ?? [])
	}

	const subjects = keywords.length >= KEYWORDS.fewest && keywords.slice(0, KEYWORDS.most).join(', ')
	if (pitch ?? subjects) passages.push([title, pitch, subjects].filter(Boolean).join('. '))
	return [...passages, ...later.slice(0, MOST_PLOT_PASSAGES - 1)]
}

/** Embeddings are kept under this number, so a text is embedded once whichever work it belongs to. */
export const keyOf = (text: string) => Number.parseInt(hash('sha256', text).slice(0, 13), 16)

export const indexPassages = async (
	works: AsyncIterable<{ work: CatalogueWork; row: number }>,
	{ ids, spans }: Pick<WorkIndex, 'ids' | 'spans'>
): Promise<Passages> => {
	const keys = ids.map((): number[] => [])
	for await (const { work, row } of works) keys[row] = passagesOf(work, row, spans).map(keyOf)
	return { starts: startsOf(keys), keys: Float64Array.from(keys.flat()) }
}

/** The rows in batches, each medium's best known first, with the positions of their passages. */
export function* bestKnownFirst({ starts }: Passages, spans: WorkIndex['spans']) {
	const longest = Math.max(...Object.values(spans).map(({ start, end }) => end - start))
	for (let place = 0; place < longest; place += ROWS_PER_BATCH) {
		const batch: { row: number; position: number }[] = []
		for (const { start, end } of Object.values(spans)) {
			for (let row = start + place; row < Math.min(start + place + ROWS_PER_BATCH, end); row++) {
				const last = starts[row + 1] ?? 0
				for (let position = starts[row] ?? 0; position < last; position++) {
					batch.push({ row, position })
				}
			}
		}
		yield batch
	}
}
