import { GAME_CANDIDATES, MEDIA, MEDIUM_NAMES, type GameRequest } from '@tercet/contract'
import { Refusal } from '../platform/refusal.ts'
import { findCandidates } from '../recommend/candidates.ts'
import { rank } from '../recommend/rank.ts'
import { seededNumber } from '../recommend/seededNumber.ts'
import type { Taste } from '../recommend/taste.ts'

const POOL_SIZE = 30

const poolOf = (taste: Taste, { medium, fromWatchlist }: GameRequest) => {
	const savedRows = new Set(
		taste.person.interactions
			.filter(({ kind }) => kind === 'watchlist')
			.map(({ workId }) => taste.index.rowOf.get(workId))
	)
	return (medium ? [medium] : MEDIA)
		.flatMap(each => {
			const allowed = findCandidates(taste, each)
			const candidates = fromWatchlist ? allowed.filter(row => savedRows.has(row)) : allowed
			return rank(taste, each, candidates, { limit: POOL_SIZE, onePerFranchise: true })
		})
		.sort((a, b) => b.terms.total - a.terms.total)
		.slice(0, POOL_SIZE)
}

const tooFew = (taste: Taste, request: GameRequest, found: number) => {
	const works = request.medium ? MEDIUM_NAMES[request.medium].many : 'works'
	const needed = `A game takes ${GAME_CANDIDATES} ${works} that you have not rated or finished`
	const anywhere = poolOf({ ...taste, person: { ...taste.person, serviceFilter: null } }, request)
	const only = (count: number) => (count === 0 ? 'none' : `only ${count}`)

	if (anywhere.length >= GAME_CANDIDATES) {
		const source = request.fromWatchlist ? ' from your watchlist' : ''
		const detail = `${needed}, and your services carry ${only(found)}${source}. There are enough if you look beyond them.`
		return new Refusal(409, 'too-few-on-services', detail)
	}
	const detail = request.fromWatchlist
		? `${needed}, and your watchlist has ${only(anywhere.length)}. Save ${GAME_CANDIDATES - anywhere.length} more, or play from the whole catalogue.`
		: `${needed}, and the catalogue has ${only(anywhere.length)} left. Try another medium.`
	return new Refusal(409, 'too-few-candidates', detail)
}

/** Eleven of the person's top thirty, so that two games in a row are not the same game. */
export const drawCandidates = (taste: Taste, request: GameRequest, seed: string) => {
	const pool = poolOf(taste, request)
	if (pool.length < GAME_CANDIDATES) throw tooFew(taste, request, pool.length)
	return pool
		.map(({ workId }) => ({ workId, lot: seededNumber(`${seed} ${workId}`) }))
		.sort((a, b) => a.lot - b.lot)
		.slice(0, GAME_CANDIDATES)
		.map(({ workId }) => workId)
}
