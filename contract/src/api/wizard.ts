import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Genre, Medium, Subcategory } from '../taxonomy/index.ts'
import { Id } from '../values.ts'
import { ServiceFilterState } from './accounts.ts'
import { Recommendation } from './works.ts'

export const WIZARD_RESULTS = 5

/** The most results that a request can name as already shown. */
export const WIZARD_MOST_SHOWN = 500

/** The values that each length limit may take. All limits are inclusive. */
export const LENGTH_RANGES = {
	maxRuntimeMin: { min: 60, max: 240 },
	maxSeasons: { min: 1, max: 100 },
	maxEpisodeMin: { min: 1, max: 240 },
	minPages: { min: 0, max: 10_000 },
	maxPages: { min: 1, max: 10_000 }
} as const

const within = ({ min, max }: { min: number; max: number }) => {
	const error = `Choose a whole number from ${min} to ${max}.`
	return z.int(error).min(min, error).max(max, error).optional()
}

/** A limit meant for another medium has no effect. */
export const LengthLimits = z.object({
	maxRuntimeMin: within(LENGTH_RANGES.maxRuntimeMin),
	maxSeasons: within(LENGTH_RANGES.maxSeasons),
	maxEpisodeMin: within(LENGTH_RANGES.maxEpisodeMin),
	minPages: within(LENGTH_RANGES.minPages),
	maxPages: within(LENGTH_RANGES.maxPages)
})
export type LengthLimits = z.infer<typeof LengthLimits>

const ANY_LENGTH: LengthLimits = {}

export const LENGTH_PRESETS: Record<Medium, LengthLimits[]> = {
	film: [...[90, 100, 120, 150].map(maxRuntimeMin => ({ maxRuntimeMin })), ANY_LENGTH],
	series: [
		...[1, 2, 3, 5].map(maxSeasons => ({ maxSeasons })),
		...[25, 30, 45, 60].map(maxEpisodeMin => ({ maxEpisodeMin })),
		ANY_LENGTH
	],
	book: [
		{ maxPages: 200 },
		{ minPages: 200, maxPages: 350 },
		{ minPages: 350, maxPages: 500 },
		{ minPages: 500 },
		ANY_LENGTH
	]
}

/** The answers so far. With no genre yet, every genre counts. */
export const WizardAnswers = z
	.object({
		medium: Medium,
		genres: z.array(Genre).max(100),
		subcategories: z.array(Subcategory).max(200).optional(),
		...LengthLimits.shape,
		onlyMyServices: z.boolean().optional().describe('Overrides the saved choice for this run'),
		exceptWorkIds: z
			.array(Id)
			.max(WIZARD_MOST_SHOWN)
			.optional()
			.describe('Results that were already shown')
	})
	.refine(({ minPages = 0, maxPages = Infinity }) => minPages <= maxPages, {
		path: ['minPages'],
		error: 'The fewest pages cannot be more than the most.'
	})
export type WizardAnswers = z.infer<typeof WizardAnswers>

export const WizardRequest = WizardAnswers.safeExtend({
	genres: WizardAnswers.shape.genres.min(1, 'Choose at least one genre.')
})

export const Relaxation = z.object({
	kind: z.enum(['length', 'subcategories', 'services', 'genres', 'everything']),
	request: WizardRequest.describe('Send it as it is to apply the relaxation'),
	adds: z.int()
})
export type Relaxation = z.infer<typeof Relaxation>

/** Each choice is counted alone, with the answers to the other steps in force. */
export const WizardCounts = z.object({
	total: z.int(),
	genres: z.array(z.object({ id: Genre, count: z.int() })),
	subcategories: z.array(z.object({ id: Subcategory, count: z.int() })),
	lengths: z.array(z.object({ limits: LengthLimits, count: z.int() }))
})
export type WizardCounts = z.infer<typeof WizardCounts>

export const wizardEndpoints = {
	runWizard: {
		method: 'POST',
		path: '/v1/wizard',
		summary: 'The five best matches or, with fewer, the relaxations that would add more',
		access: 'user',
		body: WizardRequest,
		reply: z.object({
			results: z.array(Recommendation),
			total: z.int(),
			relaxations: z.array(Relaxation),
			serviceFilter: ServiceFilterState
		})
	},
	countWizardMatches: {
		method: 'POST',
		path: '/v1/wizard/count',
		summary: 'How many works match so far, and how many each choice leads to',
		access: 'user',
		body: WizardAnswers,
		reply: WizardCounts
	}
} as const satisfies Record<string, Endpoint>
