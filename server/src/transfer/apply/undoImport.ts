import { withAccount } from '../../accounts/users.ts'
import { readAliases } from '../../catalogue/works.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { markDnaStale } from '../../taste/dna/staleness.ts'
import { importsOf, unknownImport } from '../importRows.ts'
import type { StoredInteraction } from '../tables.ts'
import { returnBelongings } from './belongings.ts'
import { OPPOSITE, statementsFor } from './changes.ts'

/** Removes the rows that still carry the import's id, and puts back those that they replaced. */
export const undoImport = (
	db: Database,
	now: number,
	{ userId, id }: { userId: string; id: string }
) =>
	withAccount(db, userId, async transaction => {
		const undone = await transaction
			.deleteFrom('imports')
			.where(row => row.and({ id, userId }))
			.returning(['overwritten', 'restoration'])
			.executeTakeFirstOrThrow(unknownImport)
		const aliases = await readAliases(transaction)
		const current = (workId: string) => aliases.get(workId) ?? workId
		const switchOf = ({ workId, kind }: Pick<StoredInteraction, 'workId' | 'kind'>) =>
			`${current(workId)} ${kind}`
		const earlier = new Map(
			fromJson(undone.overwritten).map(row => [
				switchOf(row),
				{ ...row, workId: current(row.workId) }
			])
		)

		const removed = await transaction
			.deleteFrom('interactions')
			.where(row => row.and({ id, userId }))
			.returning(['workId', 'kind'])
			.execute()
		// A like and a dislike are one opinion, which comes back only if neither was touched since.
		const freed = new Set(removed.map(switchOf))
		const restored = [...earlier.values()].filter(({ workId, kind }) =>
			[kind, OPPOSITE[kind] ?? kind].every(each => freed.has(switchOf({ workId, kind: each })))
		)
		for (const statement of statementsFor(transaction, restored))
			await transaction.executeQuery(statement)
		await markDnaStale(transaction, userId, now)

		// A later import that overwrote this one's rows must not bring them back when it is undone.
		for (const other of await importsOf(transaction, userId)
			.select(['id', 'overwritten'])
			.execute()) {
			if (!other.overwritten.includes(id)) continue
			const rows = fromJson(other.overwritten).flatMap(row =>
				row.id === id ? (earlier.get(switchOf(row)) ?? []) : row
			)
			await transaction
				.updateTable('imports')
				.set({ overwritten: toJson(rows) })
				.where('id', '=', other.id)
				.execute()
		}
		if (undone.restoration)
			await returnBelongings(transaction, userId, fromJson(undone.restoration))
	})
