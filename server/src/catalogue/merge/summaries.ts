import { unique } from '../../platform/lists.ts'
import { sentencesOf } from '../import/clean/text.ts'
import { isCurated, type Facts, type Statement } from './record.ts'

const SHORTEST_PLOT = 40
const SHORTEST_FULL_PLOT = 90
const LONGEST_SHOWN = 650

const ENGLISH = /\b(?:the|and|of|to|with|his|her|their|is|for|from)\b/i
const DAMAGED = /\uFFFD|Ã[\u0080-\u00bf]|â€|…$/

const tellsPlot = (text: string) => text.length >= SHORTEST_PLOT && ENGLISH.test(text)

const readsWell = (text: string) => text.length >= SHORTEST_FULL_PLOT && !DAMAGED.test(text)

/** Whole sentences up to what a screen shows, and the rest. */
const splitLong = (text: string) => {
	if (text.length <= LONGEST_SHOWN) return [text]
	const [first = '', ...later] = sentencesOf(text)
	let shown = first
	for (const sentence of later) {
		if (shown.length > LONGEST_SHOWN / 3 && shown.length + sentence.length > LONGEST_SHOWN) break
		shown += ` ${sentence}`
	}
	return [shown, text.slice(shown.length + 1)]
}

/** Whether the first of the other summaries may be the rest of the shown one, and so tell the end. */
export const mayContinue = ({ summary, otherSummaries: [next = ''] }: Facts) =>
	summary.length > LONGEST_SHOWN / 3 &&
	summary.length + (sentencesOf(next)[0] ?? '').length > LONGEST_SHOWN

/** Shows the most trusted summary that reads well, and keeps every other for search. */
export const chooseSummary = (statements: Statement[]) => {
	const summaries = statements.flatMap(({ summary }) => summary ?? [])
	const others = statements.flatMap(({ otherSummaries }) => otherSummaries ?? [])
	const all = unique([...summaries, ...others]).filter(Boolean)

	const written = statements.find(statement => isCurated(statement) && statement.summary)?.summary
	const plots = summaries.filter(tellsPlot)
	const plot = written ?? plots.find(readsWell) ?? plots[0]
	const best = plot ?? all[0] ?? ''
	const [summary = '', ...rest] = written ? [written] : splitLong(best)
	return {
		summary,
		otherSummaries: unique([...rest, ...all]).filter(
			text => text && ![best, summary].includes(text)
		),
		hasPlot: Boolean(plot)
	}
}
