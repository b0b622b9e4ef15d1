import { randomUUID } from 'node:crypto'
import { GAME_ROUNDS, type Game, type GamePick, type GameRequest } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import { withAccount } from '../accounts/users.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { DAY } from '../platform/clock.ts'
import { fromJson, toJson } from '../platform/database/columns.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import type { Recommender } from '../taste/recommender.ts'
import { drawCandidates } from './draw.ts'
import type { GameTables } from './tables.ts'

type GameRow = GameTables['games']

const KEEP_GAMES_FOR = 30 * DAY

export const createGames = (
	{ db, now }: Platform,
	catalogue: Catalogue,
	recommender: Recommender
) => {
	const present = async (account: Account, game: GameRow): Promise<Game> => {
		const { id, round, state, streak } = game
		const candidateIds = fromJson(game.candidateIds)
		const workOf = async (workId = '') =>
			catalogue.present(await catalogue.readOne(workId), account)
		const holder = await workOf(game.currentWinnerId ?? candidateIds[0])
		const pair = state === 'active' ? [holder, await workOf(candidateIds[round])] : null
		return { id, round, state, streak, pair, winner: state === 'finished' ? holder : null }
	}

	const read = async (account: Account, id: string) => {
		const game = await db
			.selectFrom('games')
			.selectAll()
			.where(row => row.and({ id, userId: account.id }))
			.executeTakeFirst()
		if (!game) throw new Refusal(404, 'unknown-game', 'That game is gone. Start a new one.')
		return present(account, game)
	}

	const updateActive = (account: Account, id: string) =>
		db.updateTable('games').where(row => row.and({ id, userId: account.id, state: 'active' }))

	return {
		async start(account: Account, request: GameRequest) {
			const { medium = null, onlyMyServices = account.onlyMyServices } = request
			const taste = await recommender.tasteFor({ ...account, onlyMyServices })
			const id = randomUUID()
			const game: GameRow = {
				id,
				userId: account.id,
				medium,
				round: 1,
				currentWinnerId: null,
				streak: 0,
				candidateIds: toJson(drawCandidates(taste, request, id)),
				state: 'active',
				createdAt: now()
			}
			await withAccount(db, account.id, transaction =>
				transaction.insertInto('games').values(game).execute()
			)
			return present(account, game)
		},

		async pick(account: Account, id: string, { round, workId }: GamePick) {
			const game = await read(account, id)
			if (game.state === 'abandoned') {
				throw new Refusal(409, 'game-abandoned', 'You left that game. Start a new one.')
			}
			if (!game.pair || round < game.round) return game
			if (round > game.round) {
				throw new Refusal(409, 'wrong-round', `The game is in round ${game.round}.`)
			}
			// The work may have been merged into another since the pair was shown.
			const chosenId = (await catalogue.read([workId])).get(workId)?.id
			const side = game.pair.findIndex(work => work.id === chosenId)
			if (side < 0) throw new Refusal(400, 'not-in-pair', 'Choose one of this round’s two works.')

			// Of two picks that race, on any servers, only the first finds the round unchanged.
			await updateActive(account, id)
				.where('round', '=', round)
				.set({ currentWinnerId: chosenId, streak: side === 0 ? game.streak + 1 : 1 })
				.set(round === GAME_ROUNDS ? { state: 'finished' } : { round: round + 1 })
				.execute()
			return read(account, id)
		},

		async abandon(account: Account, id: string) {
			await updateActive(account, id).set({ state: 'abandoned' }).execute()
			return read(account, id)
		},

		sweep: {
			name: 'sweep-games',
			every: DAY,
			run: () =>
				db
					.deleteFrom('games')
					.where('createdAt', '<', now() - KEEP_GAMES_FOR)
					.execute()
		} satisfies Job
	}
}
