import { unique, uniqueBy } from '../../platform/lists.ts'
import { describesWork, isCurated, type Facts, type Statement } from './record.ts'

export const isStated = (value: unknown) =>
	Array.isArray(value) ? value.length > 0 : Boolean(value)

const toLowerCase = (text: string) => text.toLowerCase()

/** Takes the statements with the most trusted first. */
export const mergeFacts = (statements: Statement[]): Facts => {
	const first = <Field extends keyof Facts>(field: Field) =>
		statements.find(statement => isStated(statement[field]))?.[field]

	const title = statements.find(describesWork)?.title ?? ''
	const summary = first('summary') ?? ''
	const titles = statements.flatMap(each => [
		each.title ?? title,
		...(each.alternativeTitles ?? [])
	])
	const summaries = statements.flatMap(each => [each.summary ?? '', ...(each.otherSummaries ?? [])])
	return {
		title,
		alternativeTitles: uniqueBy([title, ...titles], toLowerCase).slice(1),
		year: first('year') ?? null,
		runtimeMin: first('runtimeMin') ?? null,
		seasons: first('seasons') ?? null,
		episodeMin: first('episodeMin') ?? null,
		pages: first('pages') ?? null,
		genres: first('genres') ?? [],
		subcategories: first('subcategories') ?? [],
		tones: first('tones') ?? [],
		keywords: uniqueBy(
			statements.flatMap(each => each.keywords ?? []),
			toLowerCase
		),
		creators: first('creators') ?? [],
		cast: first('cast') ?? [],
		countries: first('countries') ?? [],
		franchise: first('franchise') ?? null,
		adapts: first('adapts') ?? null,
		pitch: first('pitch') ?? null,
		summary,
		otherSummaries: unique(summaries).filter(other => other && other !== summary),
		posterUrl: first('posterUrl') ?? null,
		rating: first('rating') ?? null,
		ratingCount: first('ratingCount') ?? null,
		recommendable: statements.find(isCurated)?.recommendable !== false,
		retired: first('retired') ?? false
	}
}
