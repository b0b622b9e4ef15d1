import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Medium } from '../taxonomy/index.ts'
import { Cursor, Day, Id, pageOf } from '../values.ts'
import { Work } from './works.ts'

export const SCORE_WEIGHTS = { genre: 0.5, similarity: 0.3, editor: 0.2 } as const

const ScorePart = z.object({
	value: z.number().describe('From 0 to 1, before its weight'),
	text: z.string().describe('What counted, in plain words')
})

export const Score = z.object({
	total: z.number(),
	genre: ScorePart,
	similarity: ScorePart,
	editor: ScorePart
})
export type Score = z.infer<typeof Score>

export const BulletinNote = z.object({
	text: z.string(),
	generated: z.boolean(),
	editorName: z.string().nullable()
})
export type BulletinNote = z.infer<typeof BulletinNote>

export const BulletinEntry = z.object({
	medium: Medium,
	state: z.enum(['pending', 'ready', 'seen']),
	work: Work,
	note: BulletinNote,
	score: Score,
	onWatchlist: z.boolean(),
	fromOtherServices: z.boolean(),
	othersLeft: z.int().describe('How many more times today another pick can be asked for')
})
export type BulletinEntry = z.infer<typeof BulletinEntry>

export const EmptySlot = z.object({
	medium: Medium,
	reason: z.enum(['nothing-on-services', 'nothing-left'])
})
export type EmptySlot = z.infer<typeof EmptySlot>

export const Bulletin = z
	.object({ date: Day, entries: z.array(BulletinEntry), empty: z.array(EmptySlot) })
	.meta({ id: 'Bulletin' })
export type Bulletin = z.infer<typeof Bulletin>

export const EarlierBulletin = z.object({
	date: Day,
	entries: z.array(BulletinEntry.pick({ medium: true, work: true, note: true }))
})
export type EarlierBulletin = z.infer<typeof EarlierBulletin>

export const bulletinEndpoints = {
	getBulletin: {
		method: 'GET',
		path: '/v1/bulletin',
		summary: 'Today’s film, series and book, made on the spot if need be',
		access: 'user',
		reply: Bulletin
	},
	markBulletinSeen: {
		method: 'POST',
		path: '/v1/bulletin/seen',
		summary: 'Mark a day’s entries as seen',
		access: 'user',
		body: z.object({ date: Day })
	},
	pickAnother: {
		method: 'POST',
		path: '/v1/bulletin/another',
		summary: 'Replace a pick that the caller has rated, watched or read. A retry replaces it once',
		access: 'user',
		body: z.object({ workId: Id }),
		reply: Bulletin
	},
	pickFromOtherServices: {
		method: 'POST',
		path: '/v1/bulletin/other-services',
		summary: 'Fill an empty slot without the service filter',
		access: 'user',
		body: z.object({ medium: Medium }),
		reply: Bulletin
	},
	listEarlierBulletins: {
		method: 'GET',
		path: '/v1/bulletin/earlier',
		summary: 'The bulletins of the 60 days before today, newest first',
		access: 'user',
		query: z.object({ cursor: Cursor.optional() }),
		reply: pageOf(EarlierBulletin)
	}
} as const satisfies Record<string, Endpoint>
