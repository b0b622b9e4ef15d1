import { MINUTE } from '../platform/clock.ts'
import type { RateLimit } from '../platform/rateLimits.ts'
import type { Settings } from '../platform/settings.ts'

/** Searches and moods count together. */
export const searchLimit = ({ TERCET_SEARCHES_PER_MINUTE: most }: Settings): RateLimit => ({
	code: 'too-many-searches',
	most,
	per: MINUTE,
	detail: `You can search ${most} times a minute. Try again in a moment.`
})
