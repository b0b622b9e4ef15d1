import { LRUCache } from 'lru-cache'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { MINUTE } from '../platform/clock.ts'
import type { Platform } from '../platform/platform.ts'
import { EDITOR_BOOSTS } from '../recommend/person.ts'
import { readWeek } from './lists/week.ts'
import { readNotesBetween } from './notes/noteRows.ts'
import { bySpecificity, isInSegment } from './notes/segments.ts'
import { createStampReader } from './stamps.ts'
import { localDayAt, mondayOf } from './weeks.ts'

const SPANS_KEPT = 16

export type Schedule = ReturnType<typeof createSchedule>

/** What editors have planned, as ranking reads it: from memory, until an editor saves something. */
export const createSchedule = ({ db, now }: Platform, catalogue: Catalogue) => {
	const readStamps = createStampReader(db)

	const load = async (date: string, lastDate: string) => {
		const notes = await readNotesBetween(db, date, lastDate)
		const lists = await readWeek(db, mondayOf(date))
		// A work may have been merged into another since the note was written.
		const works = await catalogue.read(notes.map(({ workId }) => workId))
		return {
			notes: notes
				.map(note => ({ ...note, workId: works.get(note.workId)?.id ?? note.workId }))
				.sort(bySpecificity),
			listed: lists.flatMap(({ workIds }) => workIds)
		}
	}
	const plans = new LRUCache<string, Awaited<ReturnType<typeof load>>>({ max: SPANS_KEPT })

	return {
		/** One person's boosts and notes by work id, for today or for the days given. */
		async featuredFor(account: Account, date = localDayAt(now(), account), lastDate = date) {
			// Deleting an editor can restore an earlier set of stamps, so a key also expires each minute.
			const minute = Math.floor(now() / MINUTE)
			const key = [date, lastDate, minute, catalogue.snapshot().version, await readStamps()].join()
			const plan = plans.get(key) ?? (await load(date, lastDate))
			plans.set(key, plan)

			// Of the notes on one work, the most specific comes last and so is the one kept.
			const notes = new Map(
				plan.notes.filter(note => isInSegment(account, note)).map(note => [note.workId, note])
			)
			const boosts = new Map(plan.listed.map(workId => [workId, EDITOR_BOOSTS.weeklyList]))
			for (const workId of notes.keys()) boosts.set(workId, EDITOR_BOOSTS.note)
			return { boosts, notes }
		}
	}
}
