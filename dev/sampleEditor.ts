import { findOrCreateAccount, updateUser } from '@tercet/server/accounts/users.ts'
import { withPlatform } from '@tercet/server/cli/withPlatform.ts'

/** The domain is reserved, so only the local inbox can ever receive this account's codes. */
export const SAMPLE_EDITOR = 'editor@tercet.example'

export const ensureSampleEditor = () =>
	withPlatform(async ({ db, now }) => {
		const newcomer = { email: SAMPLE_EDITOR, country: 'US', timeZone: 'UTC', createdAt: now() }
		const { id, displayName } = await findOrCreateAccount(db, newcomer)
		if (displayName) return
		await updateUser(db, id, { role: 'editor', displayName: 'Sample Editor', onboardingDone: 1 })
	})
