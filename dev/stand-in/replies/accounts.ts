import type { User } from '@tercet/contract'
import type { Canned } from './canned.ts'

export const user: User = {
	id: 'sample',
	displayName: 'Sample Viewer',
	email: 'viewer@tercet.example',
	country: 'US',
	role: 'user',
	createdAt: '2027-01-01T09:00:00.000Z',
	onboardingDone: true,
	timeZone: 'UTC',
	favouriteGenres: { film: ['thriller'], series: ['comedy'], book: ['fantasy'] },
	serviceIds: ['lantern'],
	onlyMyServices: true,
	serviceFilter: 'on'
}

export const TOKEN = 'stand-in'

export const accountReplies: Canned = {
	requestCode: undefined,
	signIn: { token: TOKEN, user },
	signOut: undefined,
	getMe: user,
	updateMe: user,
	setMyServices: user,
	deleteMe: undefined,
	listServices: {
		services: [
			{ id: 'lantern', name: 'Lantern', logoUrl: null, country: 'US', films: 1, series: 1 }
		]
	}
}
