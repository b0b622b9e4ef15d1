import type { ExportFile, WorkReference } from '@tercet/contract'
import { bulletinDateAt } from '../../bulletin/dates.ts'
import type { EntryRow } from '../../bulletin/tables.ts'
import { parseInstant } from '../../platform/clock.ts'
import { queryInBatches } from '../../platform/database/batches.ts'
import { toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { matchEntries } from '../match/matchEntries.ts'
import type { Belongings, Restoration } from '../plan.ts'
import type { Importing } from './changes.ts'
import { restoreProfile, revertProfile } from './profile.ts'

const withWorkIds = async <Item extends { work: WorkReference }>(db: Database, items: Item[]) => {
	const found: (Item & { workId: string })[] = []
	const entries = items.map(item => ({ item, clue: item.work }))
	for await (const [{ item }, { work }] of matchEntries(db, entries)) {
		if (work?.medium === item.work.medium) found.push({ ...item, workId: work.id })
	}
	return found
}

export const findBelongings = async (db: Database, file: ExportFile): Promise<Belongings> => ({
	profile: file.profile,
	droppedOffers: (await withWorkIds(db, file.droppedOffers)).map(({ work, ...offer }) => offer),
	picks: (await withWorkIds(db, file.picks)).map(({ date, work, workId, note, score }) => ({
		date,
		medium: work.medium,
		workId,
		editorNote: note,
		score: toJson(score)
	})),
	receivedShares: file.receivedShares.map(({ token, openedAt }) => ({
		token,
		openedAt: parseInstant(openedAt)
	}))
})

/** A day that already has its pick here keeps it. */
const restorePicks = (db: Database, { account, now }: Importing, { picks }: Belongings) => {
	const today = bulletinDateAt(now, account)
	const rows = picks
		.filter(({ date }) => date <= today)
		.map((pick): EntryRow => ({
			...pick,
			userId: account.id,
			noteId: null,
			state: 'seen',
			fromOtherServices: 0,
			createdAt: Math.min(Date.parse(pick.date), now),
			replaced: null
		}))
	return queryInBatches(rows, batch =>
		db
			.insertInto('bulletinEntries')
			.values(batch)
			.onConflict(conflict => conflict.doNothing())
			.returning(['date', 'workId'])
	)
}

/** Only links that are still alive on this server can return. */
const restoreShares = async (db: Database, { account, now }: Importing, belongings: Belongings) => {
	const openings = new Map(belongings.receivedShares.map(share => [share.token, share.openedAt]))
	const alive = await queryInBatches([...openings.keys()], tokens =>
		db.selectFrom('shares').select(['id', 'token']).where('token', 'in', tokens)
	)
	const rows = alive.map(({ id, token }) => ({
		userId: account.id,
		shareId: id,
		openedAt: Math.min(openings.get(token) ?? now, now)
	}))
	const added = await queryInBatches(rows, batch =>
		db
			.insertInto('receivedShares')
			.values(batch)
			.onConflict(conflict => conflict.doNothing())
			.returning('shareId')
	)
	return added.map(({ shareId }) => shareId)
}

export const restoreBelongings = async (
	transaction: Database,
	importing: Importing,
	belongings: Belongings,
	keepProfile = false
): Promise<Restoration> => ({
	profile: keepProfile
		? { before: {}, after: {} }
		: await restoreProfile(transaction, importing.account, belongings),
	picks: await restorePicks(transaction, importing, belongings),
	shareIds: await restoreShares(transaction, importing, belongings)
})

export const returnBelongings = async (
	transaction: Database,
	userId: string,
	{ profile, picks, shareIds }: Restoration
) => {
	await revertProfile(transaction, userId, profile)
	for (const pick of picks) {
		await transaction
			.deleteFrom('bulletinEntries')
			.where(row => row.and({ ...pick, userId }))
			.execute()
	}
	await queryInBatches(shareIds, batch =>
		transaction
			.deleteFrom('receivedShares')
			.where('userId', '=', userId)
			.where('shareId', 'in', batch)
	)
}
