import type { Game } from '@tercet/contract'
import { film, works } from '../works.ts'
import type { Canned } from './canned.ts'

const at = '2027-01-04T19:30:00.000Z'
const saved = { items: works.map(work => ({ work, at })), next: null, total: works.length }

const game: Game = {
	id: 'stand-in-game',
	round: 10,
	state: 'active',
	pair: works.slice(0, 2),
	streak: 3,
	winner: null
}

export const tasteReplies: Canned = {
	listWatchlist: saved,
	listHistory: saved,
	startGame: game,
	pickInGame: { ...game, state: 'finished', pair: null, winner: film },
	abandonGame: { ...game, state: 'abandoned', pair: null },
	getDna: {
		ready: true,
		interactionCount: 9,
		genreWeights: { mystery: 0.5, thriller: 0.3, drama: 0.2 },
		characterLabel: 'Dark-mystery reader',
		characterSentence: 'You keep coming back to mysteries.',
		counts: { like: 4, watched: 1, read: 4 },
		topGenres: { film: ['thriller'], series: [], book: ['mystery', 'thriller', 'drama'] },
		months: [
			{ month: '2026-12', count: 6 },
			{ month: '2027-01', count: 3 }
		],
		computedAt: at
	}
}
