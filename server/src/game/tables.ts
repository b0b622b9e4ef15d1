import type { Game, Medium } from '@tercet/contract'
import type { Json } from '../platform/database/columns.ts'

export interface GameTables {
	games: {
		id: string
		userId: string
		/** Null for a game drawn from the whole watchlist. */
		medium: Medium | null
		round: number
		currentWinnerId: string | null
		streak: number
		/** The first opens the game, and the one at position `n` is the challenger of round `n`. */
		candidateIds: Json<string[]>
		state: Game['state']
		createdAt: number
	}
}
