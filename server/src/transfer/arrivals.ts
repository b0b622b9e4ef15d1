import type { InteractionChange } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import { withAccount } from '../accounts/users.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { fromJson, toJson } from '../platform/database/columns.ts'
import type { Database } from '../platform/database/connect.ts'
import type { Platform } from '../platform/platform.ts'
import { passesServiceFilter } from '../recommend/candidates.ts'
import { mediumOf } from '../recommend/workIndex.ts'
import { interactionsOf } from '../taste/interactionRows.ts'
import type { Recommender } from '../taste/recommender.ts'

const SHELF_LENGTH = 30

export type Arrivals = ReturnType<typeof createArrivals>

/** "Now on your services": a saved title that was once out of the person's reach, and no longer is. */
export const createArrivals = (
	{ db }: Platform,
	catalogue: Catalogue,
	recommender: Recommender
) => {
	/** Notes what is out of reach, and gives what has arrived, less the works they have just seen. */
	const review = async (account: Account, seenIds: string[] = []) => {
		const userId = account.id
		const services = await recommender.serviceFilterFor({ ...account, onlyMyServices: true })
		const { index } = catalogue.snapshot()
		const passes = passesServiceFilter(index, services)
		const isInReach = (workId: string) => services !== null && passes(workId)
		// By row, which an id keeps when two works prove to be one.
		const rowsOf = (workIds: string[]) => new Set(workIds.map(id => index.rowOf.get(id)))

		const plan = async (reader: Database) => {
			const saved = await interactionsOf(reader, userId)
				.where('kind', '=', 'watchlist')
				.orderBy('at', 'desc')
				.orderBy('workId')
				.execute()
			const stored = await reader
				.selectFrom('awaitedWorks')
				.select('workIds')
				.where('userId', '=', userId)
				.executeTakeFirst()
			const before = stored ? fromJson(stored.workIds) : []
			const [awaited, seen] = [rowsOf(before), rowsOf(seenIds)]
			const workIds = saved.flatMap(({ workId }) => {
				const row = index.rowOf.get(workId)
				if (row === undefined || mediumOf(index, row) === 'book') return []
				return !isInReach(workId) || (awaited.has(row) && !seen.has(row)) ? workId : []
			})
			return { workIds, hasChanged: workIds.join() !== before.join() }
		}

		const { workIds, hasChanged } = await plan(db)
		if (hasChanged) {
			await withAccount(db, userId, async transaction => {
				const columns = { workIds: toJson((await plan(transaction)).workIds) }
				await transaction
					.insertInto('awaitedWorks')
					.values({ userId, ...columns })
					.onConflict(conflict => conflict.column('userId').doUpdateSet(columns))
					.execute()
			})
		}
		return workIds.filter(isInReach)
	}

	return {
		review,

		async noteSaved(account: Account, changes: InteractionChange[]) {
			const savedIds = changes.flatMap(({ kind, on, workId }) =>
				kind === 'watchlist' && on ? workId : []
			)
			if (savedIds.length > 0) await review(account, savedIds)
		},

		async list(account: Account) {
			const arrived = (await review(account)).slice(0, SHELF_LENGTH).map(workId => ({ workId }))
			return { works: (await catalogue.attachWorks(arrived, account)).map(({ work }) => work) }
		}
	}
}
