import { sql } from 'kysely'
import { HOUR, SECOND } from './clock.ts'
import type { Job } from './jobs.ts'
import type { Platform } from './platform.ts'
import { Refusal } from './refusal.ts'

export interface RateLimit {
	code: string
	most: number
	per: number
	detail: string
}

export type RateLimits = ReturnType<typeof createRateLimits>

/** Counted in the database, so that a limit holds across servers and restarts. */
export const createRateLimits = ({ db, now, digest }: Platform) => ({
	/** Counts one use by `subject` or refuses it. The result gives that use back. */
	async spend({ code, most, per, detail }: RateLimit, subject: string) {
		const key = digest('limit', code, subject)
		const time = now()
		const lapsed = sql`"rateLimits"."resetsAt" <= ${time}`
		const counted = await db
			.insertInto('rateLimits')
			.values({ key, uses: 1, resetsAt: time + per })
			.onConflict(conflict =>
				conflict
					.column('key')
					.doUpdateSet({
						uses: sql`case when ${lapsed} then 1 else "rateLimits".uses + 1 end`,
						resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else "rateLimits"."resetsAt" end`
					})
					.where(sql<boolean>`${lapsed} or "rateLimits".uses < ${most}`)
			)
			.returning('resetsAt')
			.executeTakeFirst()

		if (!counted) {
			const window = await db
				.selectFrom('rateLimits')
				.select('resetsAt')
				.where('key', '=', key)
				.executeTakeFirst()
			throw new Refusal(429, code, detail, Math.ceil(((window?.resetsAt ?? time) - time) / SECOND))
		}

		return async () => {
			await db
				.updateTable('rateLimits')
				.set(row => ({ uses: row('uses', '-', 1) }))
				.where(row => row.and({ key, resetsAt: counted.resetsAt }))
				.execute()
			await db
				.deleteFrom('rateLimits')
				.where(row => row.and({ key, uses: 0 }))
				.execute()
		}
	},

	sweep: {
		name: 'sweep-rate-limits',
		every: HOUR,
		run: () => db.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute()
	} satisfies Job
})
