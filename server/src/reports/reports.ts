import { randomUUID } from 'node:crypto'
import { LIMITS, type NewReport } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import { updateUser, withAccount } from '../accounts/users.ts'
import type { Bulletins } from '../bulletin/bulletins.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { DAY, toDay } from '../platform/clock.ts'
import { toJson } from '../platform/database/columns.ts'
import type { Platform } from '../platform/platform.ts'
import type { RateLimit, RateLimits } from '../platform/rateLimits.ts'
import { offerToDrop, withDroppedOffer } from './droppedOffers.ts'

const REPORTS_PER_PERSON: RateLimit = {
	code: 'too-many-reports',
	most: LIMITS.reportsPerDay,
	per: DAY,
	detail: `You can send ${LIMITS.reportsPerDay} reports a day. Please try again tomorrow.`
}

export const createReports = (
	{ db, now }: Platform,
	catalogue: Catalogue,
	bulletins: Bulletins,
	rateLimits: RateLimits
) => ({
	async file({ id: userId, country }: Account, { workId, goneFrom, screen, ...words }: NewReport) {
		const work = workId ? await catalogue.readOne(workId) : undefined
		const dropped =
			goneFrom && offerToDrop(work, { country, serviceId: goneFrom, date: toDay(now()) })
		await rateLimits.spend(REPORTS_PER_PERSON, userId)

		const report = { id: randomUUID(), state: 'new' } as const
		const changed = await withAccount(db, userId, async (transaction, account) => {
			await transaction
				.insertInto('problemReports')
				.values({
					...report,
					...words,
					userId,
					workId: work?.id,
					screen: screen === '' ? null : screen,
					createdAt: now()
				})
				.execute()
			if (!dropped) return undefined
			const droppedOffers = toJson(withDroppedOffer(account, dropped))
			return updateUser(transaction, userId, { droppedOffers })
		})
		if (changed && work) await bulletins.replaceIfOutOfReach(changed, work.id)
		return report
	}
})
