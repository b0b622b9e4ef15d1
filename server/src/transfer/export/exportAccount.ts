import { EXPORT_FORMAT, type ExportFile, type WorkReference } from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import { readWorks } from '../../catalogue/works.ts'
import { toInstant } from '../../platform/clock.ts'
import { fromJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { batchesOf, groupBy, unique } from '../../platform/lists.ts'
import { listImports } from '../importRows.ts'
import { readPersonalRows } from './personalRows.ts'

/** Enough to find a work by, and few enough for a long history to fit in one upload. */
const MOST_NAMED = { externalIds: 3, creators: 2 }
const WORKS_AT_A_TIME = 2000

const readReferences = async (db: Database, ids: string[]) => {
	const references = new Map<string | null, WorkReference>()
	for (const batch of batchesOf(unique(ids), WORKS_AT_A_TIME)) {
		for (const [id, work] of await readWorks(db, batch)) {
			references.set(id, {
				medium: work.medium,
				externalIds: work.externalIds.slice(0, MOST_NAMED.externalIds),
				title: work.title,
				year: work.year ?? undefined,
				creators: work.creators.slice(0, MOST_NAMED.creators)
			})
		}
	}
	return references
}

const dated = <Row extends { createdAt: number }>(row: Row) => ({
	...row,
	createdAt: toInstant(row.createdAt)
})

/** All that the server holds of a person, with works named by outside id. */
export const exportAccount = async (
	db: Database,
	now: number,
	account: Account
): Promise<ExportFile> => {
	const { id, email, role, createdAt, droppedOffers, bulletinDate, displayName, ...choices } =
		account
	const { games, lists, imports, ...rows } = await readPersonalRows(db, id)
	const references = await readReferences(db, [
		...[...Object.values(rows), droppedOffers].flat().flatMap(({ workId }) => workId ?? []),
		...games.flatMap(({ candidateIds }) => fromJson(candidateIds)),
		...lists.flatMap(({ workIds }) => fromJson(workIds))
	])
	const named = (ids: string[]) => ids.flatMap(workId => references.get(workId) ?? [])
	const withWorks = <Row extends { workId: string }>(items: Row[]) =>
		items.flatMap(({ workId, ...row }) => named([workId]).map(work => ({ work, ...row })))

	const history = Array.from(
		groupBy(rows.interactions, ({ workId }) => workId),
		([workId, marks]) => ({
			workId,
			interactions: marks.map(({ kind, at }) => ({ kind, at: toInstant(at) }))
		})
	)

	return {
		format: EXPORT_FORMAT,
		version: 1,
		exportedAt: toInstant(now),
		account: dated({ id, email, role, createdAt }),
		profile: { ...(displayName && { displayName }), ...choices },
		history: withWorks(history),
		waiting: imports.flatMap(({ waitingEntries, appliedAt }) =>
			fromJson(waitingEntries).map(({ clue, marks }) => ({
				work: clue,
				interactions: marks.map(({ kind, at }) => ({ kind, at: toInstant(at ?? appliedAt) }))
			}))
		),
		picks: withWorks(rows.picks).map(pick => ({ ...pick, score: fromJson(pick.score) })),
		droppedOffers: withWorks(droppedOffers),
		receivedShares: withWorks(rows.receivedShares).map(share => ({
			...share,
			openedAt: toInstant(share.openedAt)
		})),
		sentShares: withWorks(rows.sentShares).map(dated),
		games: games.map(({ candidateIds, currentWinnerId, ...game }) => ({
			...dated(game),
			candidates: named(fromJson(candidateIds)),
			winner: references.get(currentWinnerId)
		})),
		reports: rows.reports.map(({ workId, ...report }) => ({
			...dated(report),
			work: references.get(workId)
		})),
		imports: await listImports(db, id),
		editorNotes: withWorks(rows.notes).map(dated),
		curatedLists: lists.map(({ workIds, ...list }) => ({
			...dated(list),
			works: named(fromJson(workIds))
		}))
	}
}
