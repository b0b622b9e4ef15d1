import type { Kysely } from 'kysely'
import { ownedByUser, primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('users')
		.addColumn('id', 'text', primaryKey)
		.addColumn('authSubject', 'text', column => column.notNull().unique())
		.addColumn('email', 'text', required)
		.addColumn('displayName', 'text', required)
		.addColumn('country', 'text', required)
		.addColumn('timeZone', 'text', required)
		.addColumn('role', 'text', required)
		.addColumn('createdAt', 'bigint', required)
		.addColumn('onboardingDone', 'integer', required)
		.addColumn('favouriteGenres', 'text', required)
		.addColumn('serviceIds', 'text', required)
		.addColumn('onlyMyServices', 'integer', required)
		.addColumn('droppedOffers', 'text', required)
		.execute()

	await schema
		.createTable('signInCodes')
		.addColumn('addressDigest', 'text', primaryKey)
		.addColumn('codeDigest', 'text', required)
		.addColumn('tries', 'integer', required)
		.addColumn('expiresAt', 'bigint', required)
		.execute()

	await schema
		.createTable('signIns')
		.addColumn('tokenHash', 'text', primaryKey)
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('lastUsedAt', 'bigint', required)
		.execute()
	await schema.createIndex('signInsByUser').on('signIns').column('userId').execute()
}
