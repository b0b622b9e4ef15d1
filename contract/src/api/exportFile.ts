import { z } from 'zod'
import { Country } from '../countries.ts'
import { Medium } from '../taxonomy/index.ts'
import { StorableText } from '../text.ts'
import { Day, Instant } from '../values.ts'
import { ProfileChange } from './accounts.ts'
import { ServiceId } from './availability.ts'
import { Score } from './bulletin.ts'
import { InteractionKind } from './interactions.ts'

export const EXPORT_FORMAT = 'tercet-export'

const Words = StorableText.max(4000)

/** A work as any server can find it: by outside id, or else by title, year and makers. */
export const WorkReference = z
	.object({
		medium: Medium,
		externalIds: z.array(Words).max(20),
		title: Words,
		year: z.int().optional(),
		creators: z.array(Words).max(20).optional()
	})
	.meta({ id: 'WorkReference' })
export type WorkReference = z.infer<typeof WorkReference>

/** What a row of a history tells about the work that it means. */
export const Clue = WorkReference.partial({ medium: true, externalIds: true }).extend({
	originalTitle: Words.optional(),
	naming: z
		.enum(['letterboxd', 'netflix-play', 'netflix-title'])
		.optional()
		.describe('Whose way of naming works this is, where that affects matching')
})
export type Clue = z.infer<typeof Clue>

export const RestoredProfile = ProfileChange.extend({ serviceIds: z.array(ServiceId).max(100) })

const Interactions = z.array(z.object({ kind: InteractionKind, at: Instant })).max(5)

const OnRecord = z.array(z.record(z.string(), z.unknown())).optional()

export const ExportFile = z.object({
	format: z.literal(EXPORT_FORMAT),
	version: z.literal(1),
	exportedAt: Instant,
	account: z.object({ id: z.string(), email: z.string(), role: z.string(), createdAt: Instant }),
	profile: RestoredProfile,
	history: z.array(z.object({ work: WorkReference, interactions: Interactions })),
	waiting: z
		.array(z.object({ work: Clue, interactions: Interactions }))
		.describe('Imported rows whose work the catalogue lacks'),
	picks: z.array(z.object({ date: Day, work: WorkReference, note: Words, score: Score })).max(1000),
	droppedOffers: z
		.array(z.object({ work: WorkReference, country: Country, serviceId: ServiceId, date: Day }))
		.max(100),
	receivedShares: z.array(
		z.object({ work: WorkReference, token: Words, senderName: Words, openedAt: Instant })
	),
	sentShares: OnRecord,
	games: OnRecord,
	reports: OnRecord,
	imports: OnRecord,
	editorNotes: OnRecord,
	curatedLists: OnRecord
})
export type ExportFile = z.infer<typeof ExportFile>
