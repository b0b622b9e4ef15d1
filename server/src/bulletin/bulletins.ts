import { LIMITS, type Bulletin, type Medium } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Schedule } from '../editorial/schedule.ts'
import { addDays } from '../platform/clock.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import type { Recommender } from '../taste/recommender.ts'
import { bulletinDateAt } from './dates.ts'
import { reviewDay, type Day } from './day.ts'
import { markDaySeen, readDay, readPicksBefore, storePlans } from './entryRows.ts'
import { createGenerator, type Wish } from './generator.ts'
import { othersLeft, presentBulletin } from './presentBulletin.ts'

export type Bulletins = ReturnType<typeof createBulletins>

export const createBulletins = (
	platform: Platform,
	catalogue: Catalogue,
	recommender: Recommender,
	schedule: Schedule
) => {
	const { db, now } = platform
	const generate = createGenerator(platform, recommender, schedule)
	const review = (day: Omit<Day, 'picks'>) => reviewDay({ db, catalogue, recommender }, day)

	const load = async (account: Account, date = bulletinDateAt(now(), account)) =>
		review({ account, date, entries: await readDay(db, account.id, date) })

	const settle = async (day: Day, wish?: Wish) => {
		const plan = await generate(day, wish)
		const changed = plan.added.length + plan.replaced.length > 0
		if (changed) await storePlans(db, [plan])
		return presentBulletin(catalogue, changed ? await load(day.account, day.date) : day, plan.empty)
	}

	return {
		today: async (account: Account) => settle(await load(account)),

		planToday: async (account: Account) => generate(await load(account)),

		markSeen: (account: Account, date: string) => markDaySeen(db, account.id, date),

		async pickAnother(account: Account, workId: string) {
			const day = await load(account)
			const pick = day.picks.find(({ work }) => work.id === workId)
			if (pick && !pick.rated) {
				throw new Refusal(409, 'not-rated', 'Rate this pick or mark it as seen to get another.')
			}
			if (pick && othersLeft(day, pick.entry.medium) === 0) {
				const detail = `You can swap a pick ${LIMITS.othersPerDay} times a day. More arrive at 04:00.`
				throw new Refusal(429, 'no-others-left', detail)
			}
			return settle(day, { anotherThan: workId })
		},

		/** For a work that proved gone from a service. As a pick it stays only if rated or still theirs. */
		async replaceIfOutOfReach(account: Account, workId: string) {
			const day = await load(account)
			const pick = day.picks.find(({ work, rated }) => work.id === workId && !rated)
			if (!pick) return
			const isStillTheirs = catalogue
				.present(pick.work, account)
				.availability?.offers.some(
					({ type, serviceId }) => type === 'flatrate' && account.serviceIds.includes(serviceId)
				)
			if (!isStillTheirs) await settle(day, { outOfReach: workId })
		},

		pickFromOtherServices: async (account: Account, medium: Medium) =>
			settle(await load(account), { otherServicesFor: medium }),

		/** Today's and the coming bulletins as they would be if the person did nothing. */
		async preview(account: Account, days: number) {
			const bulletins: Bulletin[] = []
			let day = await load(account)
			const earlier = await readPicksBefore(db, account.id, day.date)
			while (bulletins.length < days) {
				const { replaced, added, empty } = await generate(day, {}, earlier)
				const entries = day.entries
					.map(entry => replaced.find(({ workId }) => workId === entry.workId) ?? entry)
					.concat(added)
				bulletins.push(presentBulletin(catalogue, await review({ ...day, entries }), empty))
				earlier.push(...entries)
				day = { account, date: addDays(day.date, 1), entries: [], picks: [] }
			}
			return bulletins
		}
	}
}
