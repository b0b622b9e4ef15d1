import { works } from '../works.ts'
import type { Canned } from './canned.ts'

export const languageReplies: Canned = {
	search: {
		results: works.map(work => ({
			work,
			snippet: work.summary,
			highlights: [{ start: 0, end: work.summary.indexOf(' ', 4) }]
		})),
		next: null
	},
	matchMood: {
		understood: { genres: ['comedy'], tones: ['warm', 'gentle'], keywords: [] },
		avoided: ['Nothing scary'],
		results: works.map(work => ({ work, reason: 'A warm and gentle story' }))
	}
}
