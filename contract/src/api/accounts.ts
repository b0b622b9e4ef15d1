import { z } from 'zod'
import { Country } from '../countries.ts'
import type { Endpoint } from '../endpoint.ts'
import { LIMITS } from '../limits.ts'
import { Genre, perMedium } from '../taxonomy/index.ts'
import { typedText } from '../text.ts'
import { Instant } from '../values.ts'
import { ServiceId } from './availability.ts'

export const Email = z
	.string()
	.trim()
	.toLowerCase()
	.max(254, 'That address is too long.')
	.check(z.email('Enter an address like name@example.com.'))

const SignInCode = z
	.string()
	.trim()
	.regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), `The code has ${LIMITS.codeDigits} digits.`)

export const DisplayName = typedText(LIMITS.displayName)

const isTimeZone = (timeZone: string) => {
	try {
		new Intl.DateTimeFormat('en', { timeZone })
		return true
	} catch {
		return false
	}
}

const TimeZone = z.string().max(64).refine(isTimeZone, 'Use a time zone such as Europe/Paris.')

export const FavouriteGenres = z.object(perMedium(() => z.array(Genre).max(100)))
export type FavouriteGenres = z.infer<typeof FavouriteGenres>

/** Whether "only my services" is in force and, if it cannot be, why. */
export const ServiceFilterState = z.enum(['on', 'off', 'no-services', 'no-data'])
export type ServiceFilterState = z.infer<typeof ServiceFilterState>

export const User = z
	.object({
		id: z.string(),
		displayName: z.string().describe('Empty until the person gives one'),
		email: z.string(),
		country: z.string(),
		role: z.enum(['user', 'editor']),
		createdAt: Instant,
		onboardingDone: z.boolean(),
		timeZone: z.string(),
		favouriteGenres: FavouriteGenres,
		serviceIds: z.array(z.string()),
		onlyMyServices: z.boolean(),
		serviceFilter: ServiceFilterState
	})
	.meta({ id: 'User' })
export type User = z.infer<typeof User>

export const ProfileChange = z
	.object({
		displayName: DisplayName,
		country: Country,
		timeZone: TimeZone,
		favouriteGenres: FavouriteGenres.partial(),
		onlyMyServices: z.boolean(),
		onboardingDone: z.boolean()
	})
	.partial()
export type ProfileChange = z.infer<typeof ProfileChange>

export const SignInRequest = z.object({
	email: Email,
	code: SignInCode,
	// A device that reports nonsense must still be able to sign in.
	timeZone: TimeZone.optional().catch(undefined),
	country: Country.optional().catch(undefined).describe('Used for a new account only')
})
export type SignInRequest = z.infer<typeof SignInRequest>

export const accountEndpoints = {
	requestCode: {
		method: 'POST',
		path: '/v1/sign-in/code',
		summary: 'Mail a sign-in code',
		access: 'public',
		body: z.object({ email: Email }),
		status: 202
	},
	signIn: {
		method: 'POST',
		path: '/v1/sign-in',
		summary: 'Trade a code for a token, creating the account if it is new',
		access: 'public',
		body: SignInRequest,
		reply: z.object({ token: z.string(), user: User })
	},
	signOut: { method: 'POST', path: '/v1/sign-out', summary: 'End this sign-in', access: 'user' },
	getMe: { method: 'GET', path: '/v1/me', summary: 'The caller', access: 'user', reply: User },
	updateMe: {
		method: 'PATCH',
		path: '/v1/me',
		summary: 'Change the profile. A new country drops the services that it lacks',
		access: 'user',
		body: ProfileChange,
		reply: User
	},
	deleteMe: {
		method: 'DELETE',
		path: '/v1/me',
		summary: 'Delete the account and everything that names it',
		access: 'user'
	},
	setMyServices: {
		method: 'PUT',
		path: '/v1/me/services',
		summary: 'Replace the caller’s streaming services',
		access: 'user',
		body: z.object({ serviceIds: z.array(ServiceId).max(100) }),
		reply: User
	}
} as const satisfies Record<string, Endpoint>
