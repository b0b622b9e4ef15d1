import { hash, randomBytes } from 'node:crypto'
import type { SignInRequest } from '@tercet/contract'
import { DAY, HOUR } from '../platform/clock.ts'
import { compiledOnce, type Given } from '../platform/database/compiledOnce.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import type { Codes } from './codes.ts'
import { findOrCreateAccount, toAccount } from './users.ts'

const EXPIRES_WHEN_UNUSED_FOR = 90 * DAY

// Not keyed: a token is too random to guess, and this way it survives a restore elsewhere.
export const hashToken = (token: string) => hash('sha256', token)

const readSignIn = compiledOnce((db, tokenHash: Given) =>
	db
		.selectFrom('signIns')
		.innerJoin('users', 'users.id', 'signIns.userId')
		.selectAll('users')
		.select('lastUsedAt')
		.where('tokenHash', '=', tokenHash)
)

export const createSignIns = ({ db, now }: Platform, codes: Codes) => ({
	async start({ email, code, country = 'US', timeZone = 'UTC' }: SignInRequest) {
		await codes.redeem(email, code)
		const account = await findOrCreateAccount(db, { email, country, timeZone, createdAt: now() })
		const token = randomBytes(32).toString('base64url')
		await db
			.insertInto('signIns')
			.values({ tokenHash: hashToken(token), userId: account.id, lastUsedAt: now() })
			.execute()
		return { token, account }
	},

	authenticate: async (token: string) => {
		const tokenHash = hashToken(token)
		const [row] = await readSignIn(db, tokenHash)
		if (!row || now() - row.lastUsedAt > EXPIRES_WHEN_UNUSED_FOR) return undefined

		if (now() - row.lastUsedAt > DAY) {
			await db
				.updateTable('signIns')
				.set({ lastUsedAt: now() })
				.where('tokenHash', '=', tokenHash)
				.execute()
				// A full disk must not stop people from reading. The next request tries again.
				.catch(() => undefined)
		}
		return toAccount(row)
	},

	end: (token: string) =>
		db.deleteFrom('signIns').where('tokenHash', '=', hashToken(token)).execute(),

	sweep: {
		name: 'sweep-sign-ins',
		every: HOUR,
		async run() {
			await db.deleteFrom('signInCodes').where('expiresAt', '<=', now()).execute()
			await db
				.deleteFrom('signIns')
				.where('lastUsedAt', '<', now() - EXPIRES_WHEN_UNUSED_FOR)
				.execute()
		}
	} satisfies Job
})
