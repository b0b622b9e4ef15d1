import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Medium } from '../taxonomy/index.ts'
import { Id } from '../values.ts'
import { Work } from './works.ts'

export const GAME_ROUNDS = 10
export const GAME_CANDIDATES = GAME_ROUNDS + 1

export const GameRequest = z
	.object({
		medium: Medium.optional().describe('Only a game from the watchlist may leave it out'),
		fromWatchlist: z.boolean().optional(),
		onlyMyServices: z.boolean().optional().describe('Overrides the saved choice for this game')
	})
	.refine(({ medium, fromWatchlist }) => medium !== undefined || fromWatchlist, {
		path: ['medium'],
		error: 'Choose film, series or book.'
	})
export type GameRequest = z.infer<typeof GameRequest>

const Round = z.int().min(1).max(GAME_ROUNDS)

export const Game = z
	.object({
		id: z.string(),
		round: Round,
		state: z.enum(['active', 'finished', 'abandoned']),
		pair: z
			.array(Work)
			.length(2)
			.nullable()
			.describe('The last round’s winner, then its challenger. Null once the game is over'),
		streak: z.int().describe('How many rounds in a row the last round’s winner has won'),
		winner: Work.nullable().describe('Null until the game is finished')
	})
	.meta({ id: 'Game' })
export type Game = z.infer<typeof Game>

export const GamePick = z.object({ round: Round, workId: Id })
export type GamePick = z.infer<typeof GamePick>

const params = z.object({ id: Id })

export const gameEndpoints = {
	startGame: {
		method: 'POST',
		path: '/v1/games',
		summary: 'Start This or That. With fewer than 11 candidates, a 409 says what would help',
		access: 'user',
		body: GameRequest,
		reply: Game
	},
	pickInGame: {
		method: 'POST',
		path: '/v1/games/:id/picks',
		summary: 'Choose a round’s winner. A round that was already played changes nothing',
		access: 'user',
		params,
		body: GamePick,
		reply: Game
	},
	abandonGame: {
		method: 'POST',
		path: '/v1/games/:id/abandon',
		summary: 'Leave a game that is under way',
		access: 'user',
		params,
		reply: Game
	}
} as const satisfies Record<string, Endpoint>
