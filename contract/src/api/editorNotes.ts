import { z } from 'zod'
import { Country } from '../countries.ts'
import type { Endpoint } from '../endpoint.ts'
import { Genre, Medium } from '../taxonomy/index.ts'
import { typedText } from '../text.ts'
import { Cursor, Day, Id, pageOf } from '../values.ts'
import { Version } from './editorLists.ts'
import { Work } from './works.ts'

export const NOTE_LENGTH = { min: 1, max: 300 } as const

export const Segment = z
	.strictObject({ country: Country.optional(), genre: Genre.optional() })
	.refine(({ country, genre }) => !(country && genre), 'Give a country or a genre, not both.')
	.describe('A country, a favourite genre or, with neither, everyone')
export type Segment = z.infer<typeof Segment>

/** When a note runs, and for whom. */
export const Placement = z
	.object({ date: Day, lastDate: Day.nullish(), segment: Segment.nullish() })
	.refine(({ date, lastDate }) => (lastDate ?? date) >= date, {
		path: ['lastDate'],
		error: 'The last day cannot come before the first.'
	})
export type Placement = z.infer<typeof Placement>

export const NoteContent = Placement.safeExtend({ workId: Id, text: typedText(NOTE_LENGTH) })
export type NoteContent = z.infer<typeof NoteContent>

export const EditorNote = z
	.object({
		id: z.string(),
		date: Day,
		lastDate: Day,
		segment: z.object({ country: z.string().optional(), genre: Genre.optional() }),
		workId: z.string(),
		work: Work,
		text: z.string(),
		editorName: z.string().nullable(),
		version: z.int(),
		deliveredTo: z.int().describe('People whose bulletin has carried it'),
		seenBy: z.int().describe('Those of them who opened that bulletin')
	})
	.meta({ id: 'EditorNote' })
export type EditorNote = z.infer<typeof EditorNote>

const Audience = z.int().describe('People in the segment who used Tercet in the last 30 days')
const Reach = z.int().describe('About how many of them would get the note')

export const editorNoteEndpoints = {
	getEditorNotes: {
		method: 'GET',
		path: '/v1/editor/notes',
		summary: 'Coming notes and those of the last 60 days, the latest first',
		access: 'editor',
		query: z.object({ cursor: Cursor.optional() }),
		reply: pageOf(EditorNote)
	},
	createNote: {
		method: 'POST',
		path: '/v1/editor/notes',
		summary: 'Write a note. It raises its work’s score for that segment and those days',
		access: 'editor',
		body: NoteContent,
		reply: EditorNote
	},
	getEditorNote: {
		method: 'GET',
		path: '/v1/editor/notes/:id',
		summary: 'One note, with how many people have seen it',
		access: 'editor',
		params: z.object({ id: Id }),
		reply: EditorNote
	},
	updateNote: {
		method: 'PUT',
		path: '/v1/editor/notes/:id',
		summary: 'Change a note. Bulletins already made keep the old one',
		access: 'editor',
		params: z.object({ id: Id }),
		body: NoteContent.safeExtend({ version: Version }),
		reply: EditorNote
	},
	withdrawNote: {
		method: 'DELETE',
		path: '/v1/editor/notes/:id',
		summary: 'Withdraw a note. Bulletins already made keep it',
		access: 'editor',
		params: z.object({ id: Id })
	},
	suggestWorksToNote: {
		method: 'POST',
		path: '/v1/editor/notes/suggestions',
		summary: 'Works that a note would win a place for, those that add most new people first',
		access: 'editor',
		body: Placement.safeExtend({ medium: Medium.optional() }),
		reply: z.object({
			audience: Audience,
			suggestions: z.array(z.object({ work: Work, reach: Reach }))
		})
	},
	estimateReach: {
		method: 'POST',
		path: '/v1/editor/notes/estimate',
		summary: 'How many people a note on one work would reach',
		access: 'editor',
		body: Placement.safeExtend({ workId: Id }),
		reply: z.object({ audience: Audience, reach: Reach })
	}
} as const satisfies Record<string, Endpoint>
