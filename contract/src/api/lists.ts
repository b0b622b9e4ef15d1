import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Cursor, Day, Id, pageOf } from '../values.ts'
import { Work } from './works.ts'

/** How many works a published list holds. */
export const LIST_WORKS = { min: 5, max: 30 } as const

export const WeekStart = Day.refine(
	day => new Date(day).getUTCDay() === 1,
	'A week starts on a Monday.'
)

export const CuratedList = z
	.object({
		id: z.string(),
		title: z.string(),
		theme: z.string(),
		weekStart: Day,
		credit: z
			.string()
			.nullable()
			.describe('“Tercet”, an editor’s name, or null once they have left'),
		works: z.array(Work)
	})
	.meta({ id: 'CuratedList' })
export type CuratedList = z.infer<typeof CuratedList>

export const listEndpoints = {
	getWeeklyLists: {
		method: 'GET',
		path: '/v1/lists',
		summary: 'This week’s lists. A week starts on Monday 00:00 in the caller’s time zone',
		access: 'user',
		reply: z.object({ lists: z.array(CuratedList) })
	},
	getPastLists: {
		method: 'GET',
		path: '/v1/lists/past',
		summary: 'The lists of earlier weeks, newest first',
		access: 'user',
		query: z.object({ cursor: Cursor.optional() }),
		reply: pageOf(CuratedList)
	},
	getList: {
		method: 'GET',
		path: '/v1/lists/:id',
		summary: 'One published list whose week has begun',
		access: 'user',
		params: z.object({ id: Id }),
		reply: CuratedList
	}
} as const satisfies Record<string, Endpoint>
