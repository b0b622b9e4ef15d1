import { randomBytes, randomUUID } from 'node:crypto'
import { DEAD_LINK, Id, sharePath } from '@tercet/contract'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Account } from '../accounts/account.ts'
import { withAccount } from '../accounts/users.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { toInstant } from '../platform/clock.ts'
import { cutPage, readCursor } from '../platform/cursor.ts'
import type { Database } from '../platform/database/connect.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'

const PAGE_SIZE = 50
const TOKEN = /^[\w-]{22}$/

const Position = z.tuple([z.int(), Id])

const drawToken = () => randomBytes(16).toString('base64url')

const deadLink = () => new Refusal(404, 'unknown-share', `${DEAD_LINK.title}.`)

const sharesWithSenders = (db: Database) =>
	db
		.selectFrom('shares')
		.innerJoin('users', 'users.id', 'shares.senderId')
		.select([
			'workId',
			sql<string>`coalesce(nullif("displayName", ''), 'A friend')`.as('senderName')
		])

/** In a transaction it also holds the share, which its sender may be deleting. */
const countOpening = async (db: Database, token: string) => {
	const share =
		TOKEN.test(token) &&
		(await db
			.updateTable('shares')
			.set(row => ({ openCount: row('openCount', '+', 1) }))
			.where('token', '=', token)
			.returning('id')
			.executeTakeFirst())
	if (!share) throw deadLink()
	return share.id
}

export const createShares = ({ db, now, settings }: Platform, catalogue: Catalogue) => {
	const find = async (token: string, viewer?: Account) => {
		if (!TOKEN.test(token)) return undefined
		const rows = await sharesWithSenders(db).where('token', '=', token).execute()
		return (await catalogue.attachWorks(rows, viewer)).at(0)
	}

	const read = async (token: string, viewer?: Account) => {
		const shared = await find(token, viewer)
		if (!shared) throw deadLink()
		return shared
	}

	return {
		/** Counts no opening, because chat apps fetch a link's page before anyone has tapped it. */
		find,

		async create(senderId: string, wantedId: string) {
			const { id: workId } = await catalogue.readOne(wantedId)
			const token = drawToken()
			await withAccount(db, senderId, transaction =>
				transaction
					.insertInto('shares')
					.values({ id: randomUUID(), token, senderId, workId, createdAt: now(), openCount: 0 })
					.execute()
			)
			return { token, url: `${settings.PUBLIC_URL}/${sharePath(token)}` }
		},

		async preview(token: string) {
			await countOpening(db, token)
			return read(token)
		},

		async open(recipient: Account, token: string) {
			await withAccount(db, recipient.id, async transaction => {
				const shareId = await countOpening(transaction, token)
				await transaction
					.insertInto('receivedShares')
					.values({ userId: recipient.id, shareId, openedAt: now() })
					.onConflict(conflict => conflict.doNothing())
					.execute()
			})
			return read(token, recipient)
		},

		async listReceived(recipient: Account, cursor?: string) {
			const after = readCursor(cursor, Position)
			const rows = await sharesWithSenders(db)
				.innerJoin('receivedShares', 'receivedShares.shareId', 'shares.id')
				.select(['shareId', 'openedAt'])
				.where('userId', '=', recipient.id)
				.$if(after !== undefined, query =>
					query.where(sql<boolean>`("openedAt", "shareId") < (${sql.join(after ?? [])})`)
				)
				.orderBy('openedAt', 'desc')
				.orderBy('shareId', 'desc')
				.limit(PAGE_SIZE + 1)
				.execute()
			const { page, next } = cutPage(rows, PAGE_SIZE, last => [last.openedAt, last.shareId])
			const items = await catalogue.attachWorks(page, recipient)
			return { items: items.map(item => ({ ...item, openedAt: toInstant(item.openedAt) })), next }
		}
	}
}
