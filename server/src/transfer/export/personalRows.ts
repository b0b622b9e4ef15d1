import type { Database } from '../../platform/database/connect.ts'
import { interactionsOf } from '../../taste/interactionRows.ts'
import { importsOf } from '../importRows.ts'

/** Every row that is the person's own, but for sign-ins and what is computed from the rest. */
export const readPersonalRows = async (db: Database, userId: string) => ({
	interactions: await interactionsOf(db, userId)
		.orderBy('at')
		.orderBy('workId')
		.orderBy('kind')
		.execute(),
	imports: await importsOf(db, userId).select(['appliedAt', 'waitingEntries']).execute(),
	picks: await db
		.selectFrom('bulletinEntries')
		.select(['date', 'workId', 'editorNote as note', 'score'])
		.where('userId', '=', userId)
		.where('replaced', 'is', null)
		.orderBy('date')
		.orderBy('medium')
		.execute(),
	sentShares: await db
		.selectFrom('shares')
		.select(['workId', 'token', 'createdAt', 'openCount'])
		.where('senderId', '=', userId)
		.orderBy('createdAt')
		.execute(),
	receivedShares: await db
		.selectFrom('receivedShares')
		.innerJoin('shares', 'shares.id', 'receivedShares.shareId')
		.innerJoin('users', 'users.id', 'shares.senderId')
		.select(['workId', 'token', 'displayName as senderName', 'openedAt'])
		.where('userId', '=', userId)
		.orderBy('openedAt')
		.execute(),
	games: await db
		.selectFrom('games')
		.select(['medium', 'round', 'state', 'candidateIds', 'currentWinnerId', 'createdAt'])
		.where('userId', '=', userId)
		.orderBy('createdAt')
		.execute(),
	reports: await db
		.selectFrom('problemReports')
		.select(['category', 'text', 'screen', 'appVersion', 'workId', 'state', 'createdAt'])
		.where('userId', '=', userId)
		.orderBy('createdAt')
		.execute(),
	notes: await db
		.selectFrom('editorNotes')
		.select(['workId', 'text', 'date', 'lastDate', 'country', 'genre', 'withdrawn', 'createdAt'])
		.where('editorId', '=', userId)
		.orderBy('createdAt')
		.execute(),
	lists: await db
		.selectFrom('curatedLists')
		.select(['title', 'theme', 'weekStart', 'state', 'workIds', 'createdAt'])
		.where('editorId', '=', userId)
		.orderBy('createdAt')
		.execute()
})
