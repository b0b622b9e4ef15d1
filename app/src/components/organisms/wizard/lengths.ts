import { LENGTH_RANGES, type LengthLimits, type Medium } from '@tercet/contract'

export type Limit = keyof LengthLimits

interface Dial {
	label: string
	unit: string
	stops: number[]
	/** The stop that stands for no limit. */
	open: number
}

const every = (step: number, from: number, to: number) =>
	Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step)

const ceiling = (label: string, unit: string, ...stops: number[][]): Dial => ({
	label,
	unit,
	stops: [...stops.flat(), Infinity],
	open: Infinity
})

const RUNTIMES = LENGTH_RANGES.maxRuntimeMin
const PAGES = [...every(25, 50, 500), ...every(100, 600, 1000)]

export const DIALS: Record<Limit, Dial> = {
	maxRuntimeMin: ceiling(
		'At most',
		'minute',
		every(5, RUNTIMES.min, 150),
		every(15, 165, RUNTIMES.max)
	),
	maxSeasons: ceiling('At most', 'season', every(1, 1, 10)),
	maxEpisodeMin: ceiling('Episodes of at most', 'minute', every(5, 10, 90)),
	minPages: { label: 'At least', unit: 'page', stops: [0, ...PAGES], open: 0 },
	maxPages: ceiling('At most', 'page', PAGES)
}

export const SERIES_MEASURES = [
	{ value: 'maxSeasons', label: 'Seasons' },
	{ value: 'maxEpisodeMin', label: 'Episode length' }
] as const

export const limitsFor = (medium: Medium, seriesMeasure: Limit): Limit[] =>
	({
		film: ['maxRuntimeMin' as const],
		series: [seriesMeasure],
		book: ['minPages' as const, 'maxPages' as const]
	})[medium]

export const limitsInWords = (limits: LengthLimits) => {
	const { maxRuntimeMin, maxSeasons, maxEpisodeMin, minPages, maxPages } = limits
	if (maxRuntimeMin) return `Up to ${maxRuntimeMin} min`
	if (maxSeasons) return maxSeasons === 1 ? 'One season' : `Up to ${maxSeasons} seasons`
	if (maxEpisodeMin) return `Episodes up to ${maxEpisodeMin} min`
	if (maxPages) return minPages ? `${minPages} to ${maxPages} pages` : `Up to ${maxPages} pages`
	return minPages ? `${minPages} pages or more` : 'Any length'
}
