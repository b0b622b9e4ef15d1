import { WorkFacts, type Medium, type Work } from '@tercet/contract'
import { z } from 'zod'

const { shape } = WorkFacts

const Figure = z.string().transform(text => (text.trim() ? Number(text) : null))

const Names = z.string().transform(text => text.split(',').filter(name => name.trim()))

/** Facts as they are typed, checked by the contract's own rules. */
export const TypedFacts = WorkFacts.extend({
	year: Figure.pipe(shape.year),
	runtimeMin: Figure.pipe(shape.runtimeMin),
	seasons: Figure.pipe(shape.seasons),
	episodeMin: Figure.pipe(shape.episodeMin),
	pages: Figure.pipe(shape.pages),
	creators: Names.pipe(shape.creators)
})
export type TypedFacts = z.input<typeof TypedFacts>

export const typedFactsOf = (work: Partial<Work>): TypedFacts => ({
	title: work.title ?? '',
	year: String(work.year ?? ''),
	runtimeMin: String(work.runtimeMin ?? ''),
	seasons: String(work.seasons ?? ''),
	episodeMin: String(work.episodeMin ?? ''),
	pages: String(work.pages ?? ''),
	creators: work.creators?.join(', ') ?? '',
	genres: work.genres ?? [],
	summary: work.summary ?? ''
})

export const NO_LENGTHS = { runtimeMin: '', seasons: '', episodeMin: '', pages: '' }

export const LENGTH_FIELDS: Record<Medium, { name: keyof typeof NO_LENGTHS; label: string }[]> = {
	film: [{ name: 'runtimeMin', label: 'Minutes' }],
	series: [
		{ name: 'seasons', label: 'Seasons' },
		{ name: 'episodeMin', label: 'Episode min' }
	],
	book: [{ name: 'pages', label: 'Pages' }]
}
