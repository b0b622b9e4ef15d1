import { randomInt } from 'node:crypto'
import { LIMITS } from '@tercet/contract'
import { DAY, HOUR, MINUTE, SECOND } from '../platform/clock.ts'
import { describeMailError, sendMail } from '../platform/mail.ts'
import type { Platform } from '../platform/platform.ts'
import type { RateLimit, RateLimits } from '../platform/rateLimits.ts'
import { Refusal } from '../platform/refusal.ts'
import { signInMail } from './signInMail.ts'

const TRIES_PER_CODE = 5

const WAIT_BETWEEN: RateLimit = {
	code: 'code-just-sent',
	most: 1,
	per: LIMITS.secondsBetweenCodes * SECOND,
	detail: `We have just sent you a code. You can ask for one every ${LIMITS.secondsBetweenCodes} seconds.`
}

const PER_ADDRESS: RateLimit = {
	code: 'too-many-codes',
	most: 20,
	per: DAY,
	detail: 'An address can be sent 20 codes a day. Try again tomorrow.'
}

const perClient = (most: number): RateLimit => ({
	code: 'too-many-codes-from-here',
	most,
	per: HOUR,
	detail: `One network can ask for ${most} codes an hour. Try again later.`
})

const drawCode = () => String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0')

export type Codes = ReturnType<typeof createCodes>

export const createCodes = (
	{ db, now, digest, log, settings }: Platform,
	rateLimits: RateLimits
) => ({
	async send(email: string, clientAddress: string) {
		const code = drawCode()
		const refunds: (() => Promise<void>)[] = []
		try {
			const clientLimit = perClient(settings.TERCET_CODES_PER_CLIENT_HOUR)
			refunds.push(await rateLimits.spend(clientLimit, clientAddress))
			refunds.push(await rateLimits.spend(WAIT_BETWEEN, email))
			refunds.push(await rateLimits.spend(PER_ADDRESS, email))
			await sendMail(settings, signInMail(email, code)).catch((error: unknown) => {
				log.error(describeMailError(error), 'mail not sent')
				throw new Refusal(
					503,
					'mail-unavailable',
					'We could not send the e-mail. Try again shortly.'
				)
			})
		} catch (error) {
			for (const refund of refunds) await refund()
			throw error
		}

		// Stored only once it is sent, so that a failed send leaves the earlier code working.
		const fresh = {
			codeDigest: digest('code', email, code),
			tries: 0,
			expiresAt: now() + LIMITS.codeMinutes * MINUTE
		}
		await db
			.insertInto('signInCodes')
			.values({ addressDigest: digest('address', email), ...fresh })
			.onConflict(conflict => conflict.column('addressDigest').doUpdateSet(fresh))
			.execute()
	},

	/** Each step is one statement, so parallel guesses get no extra tries and no second use. */
	async redeem(email: string, code: string) {
		const addressDigest = digest('address', email)
		const tried = await db
			.updateTable('signInCodes')
			.set(row => ({ tries: row('tries', '+', 1) }))
			.where('addressDigest', '=', addressDigest)
			.where('tries', '<', TRIES_PER_CODE)
			.where('expiresAt', '>', now())
			.executeTakeFirst()
		if (!tried.numUpdatedRows) {
			throw new Refusal(400, 'code-expired', 'That code no longer works. Ask for a new one.')
		}

		const used = await db
			.deleteFrom('signInCodes')
			.where(row => row.and({ addressDigest, codeDigest: digest('code', email, code) }))
			.executeTakeFirst()
		if (!used.numDeletedRows) {
			throw new Refusal(400, 'wrong-code', 'That is not the code we sent. Check the newest e-mail.')
		}
	}
})
