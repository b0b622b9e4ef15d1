import type { Segment } from '@tercet/contract'
import { sql } from 'kysely'
import { toAccount } from '../../accounts/users.ts'
import { DAY } from '../../platform/clock.ts'
import type { Platform } from '../../platform/platform.ts'

/** Enough to tell a share to within about seven points. */
const SAMPLE_SIZE = 200

const ACTIVE_WITHIN = 30 * DAY

/** How many people of a segment still use Tercet, and a sample of them. */
export const readAudience = async ({ db, now }: Platform, { country, genre }: Segment) => {
	let people = db
		.selectFrom('users')
		.where('onboardingDone', '=', 1)
		.where(user =>
			user.exists(
				user
					.selectFrom('signIns')
					.select('userId')
					.whereRef('userId', '=', 'users.id')
					.where('lastUsedAt', '>', now() - ACTIVE_WITHIN)
			)
		)
	if (country) people = people.where('country', '=', country)
	if (genre) people = people.where(sql.ref('favouriteGenres'), 'like', `%"${genre}"%`)

	const { size } = await people
		.select(db.fn.countAll<number>().as('size'))
		.executeTakeFirstOrThrow()
	// Ids are random, so the first by id are a fair sample, and the same one each time.
	const rows = await people.selectAll().orderBy('id').limit(SAMPLE_SIZE).execute()
	return { size, sample: rows.map(toAccount) }
}
