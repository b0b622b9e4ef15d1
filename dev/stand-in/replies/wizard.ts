import { GENRE_IDS, LENGTH_PRESETS } from '@tercet/contract'
import { works } from '../works.ts'
import type { Canned } from './canned.ts'

export const wizardReplies: Canned = {
	runWizard: {
		results: works.map(work => ({ work, reason: 'In a genre you chose' })),
		total: works.length,
		relaxations: [
			{
				kind: 'length',
				request: { medium: 'film', genres: ['thriller'], maxRuntimeMin: 120 },
				adds: 2
			}
		],
		serviceFilter: 'on'
	},
	countWizardMatches: {
		total: works.length,
		genres: GENRE_IDS.map(id => ({ id, count: 1 })),
		subcategories: works.flatMap(work => work.subcategories).map(id => ({ id, count: 1 })),
		lengths: Object.values(LENGTH_PRESETS)
			.flat()
			.map(limits => ({ limits, count: 1 }))
	}
}
