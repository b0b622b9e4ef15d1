import {
	LIMITS,
	MEDIA,
	type Bulletin,
	type BulletinNote,
	type EmptySlot,
	type Medium
} from '@tercet/contract'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { fromJson } from '../platform/database/columns.ts'
import type { Day } from './day.ts'
import type { EntryRow } from './tables.ts'

export const byMedium = (a: { medium: Medium }, b: { medium: Medium }) =>
	MEDIA.indexOf(a.medium) - MEDIA.indexOf(b.medium)

export const othersLeft = ({ entries }: Day, medium: Medium) =>
	LIMITS.othersPerDay -
	entries.filter(entry => entry.medium === medium && entry.replaced === 'asked-for-another').length

export const presentNote = (entry: EntryRow, editorName: string | null): BulletinNote => ({
	text: entry.editorNote,
	generated: entry.noteId === null,
	editorName
})

export const presentBulletin = (catalogue: Catalogue, day: Day, empty: EmptySlot[]): Bulletin => {
	const entries = day.picks.map(({ entry, work, editorName, onWatchlist, passesFilter }) => ({
		medium: entry.medium,
		state: entry.state,
		work: catalogue.present(work, day.account),
		note: presentNote(entry, editorName),
		score: fromJson(entry.score),
		onWatchlist,
		fromOtherServices: !passesFilter,
		othersLeft: othersLeft(day, entry.medium)
	}))
	return {
		date: day.date,
		entries: entries.sort(byMedium),
		empty: empty.filter(slot => !entries.some(({ medium }) => medium === slot.medium))
	}
}
