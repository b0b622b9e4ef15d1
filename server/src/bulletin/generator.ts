import { MEDIA, type EmptySlot, type Medium } from '@tercet/contract'
import type { Schedule } from '../editorial/schedule.ts'
import { DAY } from '../platform/clock.ts'
import { toFlag, toJson } from '../platform/database/columns.ts'
import type { Platform } from '../platform/platform.ts'
import { pickForBulletin } from '../recommend/bulletinPick.ts'
import { writeNote } from '../recommend/notes/index.ts'
import type { Recommender } from '../taste/recommender.ts'
import type { Day } from './day.ts'
import { readPicksBefore, recentAmong, type PastPick, type Plan } from './entryRows.ts'
import type { EntryRow } from './tables.ts'

/** What a person can ask of today's bulletin. */
export interface Wish {
	anotherThan?: string
	outOfReach?: string
	otherServicesFor?: Medium
}

const entriesToReplace = ({ picks }: Day, { anotherThan, outOfReach }: Wish) =>
	picks.flatMap(({ entry, work, stands }): EntryRow[] => {
		if (work.id === anotherThan) return [{ ...entry, replaced: 'asked-for-another' }]
		return stands && work.id !== outOfReach ? [] : [{ ...entry, replaced: 'no-longer-allowed' }]
	})

/** Decides what a day lacks and stores nothing. The 04:00 job, Home and previews all use it. */
export const createGenerator =
	({ db, now }: Platform, recommender: Recommender, schedule: Schedule) =>
	async (
		day: Day,
		wish: Wish = {},
		earlier?: PastPick[]
	): Promise<Plan & { empty: EmptySlot[] }> => {
		const { account, date, entries, picks } = day
		const replaced = entriesToReplace(day, wish)
		const added: EntryRow[] = []
		const empty: EmptySlot[] = []
		const plan = { userId: account.id, date, replaced, added, empty }

		const vacant = MEDIA.filter(
			medium =>
				replaced.some(entry => entry.medium === medium) ||
				!picks.some(({ entry }) => entry.medium === medium)
		)
		if (vacant.length === 0) return plan

		const past = earlier ?? (await readPicksBefore(db, account.id, date))
		const { boosts, notes } = await schedule.featuredFor(account, date)
		const taste = await recommender.tasteFor(account, {
			boosts,
			recentPicks: recentAmong([...past, ...entries], date),
			seed: `${account.id} ${date}`
		})
		const pickFromAnyService = async (medium: Medium) =>
			pickForBulletin(
				await recommender.tasteFor(account, { ...taste.person, serviceFilter: null }),
				medium
			)

		for (const medium of vacant) {
			const onServices = pickForBulletin(taste, medium)
			const pick = onServices ?? (await pickFromAnyService(medium))
			const mayLookElsewhere =
				wish.otherServicesFor === medium ||
				entries.some(entry => entry.medium === medium && entry.fromOtherServices)
			if (!pick || (!onServices && !mayLookElsewhere)) {
				empty.push({ medium, reason: pick ? 'nothing-on-services' : 'nothing-left' })
				continue
			}

			const turn = Date.parse(date) / DAY + entries.filter(entry => entry.medium === medium).length
			const { note, score } = writeNote(
				await recommender.subjectOf(pick),
				turn,
				added.map(entry => entry.editorNote)
			)
			const written = notes.get(pick.workId)
			added.push({
				userId: account.id,
				date,
				medium,
				workId: pick.workId,
				editorNote: written?.text ?? note,
				noteId: written?.id ?? null,
				score: toJson(score),
				state: 'ready',
				fromOtherServices: toFlag(!onServices),
				createdAt: now(),
				replaced: null
			})
		}
		return plan
	}
