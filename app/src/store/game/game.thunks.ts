import type { GamePick, GameRequest } from '@tercet/contract'
import { hapticTap } from '@/device/haptics'
import type { AppThunk } from '../reducer'
import { request } from '../request'
import { showFailure } from '../snackbar'
import { gameAdvanced, gameFailed, gameLeft, gameRequested, workChosen } from './game.slice'

/** Long enough to see the pick, and for the second half of a double tap to miss the next round. */
const PICK_MS = 350

export const startGame =
	(body: GameRequest): AppThunk<Promise<void>> =>
	async (dispatch, getState) => {
		dispatch(gameRequested(body))
		const waiting = getState().game
		const { data, error } = await request({ name: 'startGame', body }, { dispatch, getState })
		if (getState().game === waiting) dispatch(error ? gameFailed(error) : gameAdvanced(data))
	}

export const pickWork =
	(body: GamePick): AppThunk<Promise<void>> =>
	async (dispatch, getState) => {
		const { game, chosenId } = getState().game
		if (game?.state !== 'active' || game.round !== body.round || chosenId) return
		hapticTap()
		dispatch(workChosen(body.workId))
		const [{ data, error }] = await Promise.all([
			request({ name: 'pickInGame', params: { id: game.id }, body }, { dispatch, getState }),
			new Promise<void>(resolve => setTimeout(resolve, PICK_MS))
		])
		if (getState().game.game !== game) return

		if (!error) dispatch(gameAdvanced(data))
		else if (error.code === 'unknown-game') dispatch(gameFailed(error))
		else {
			dispatch(workChosen(null))
			showFailure(error, () => void dispatch(pickWork(body)))
		}
	}

export const leaveGame = (): AppThunk => (dispatch, getState) => {
	const { game } = getState().game
	dispatch(gameLeft())
	if (game?.state !== 'active') return
	// Leaving must work offline too; the server sweeps up a game that it hears no more of.
	void request({ name: 'abandonGame', params: { id: game.id } }, { dispatch, getState })
}
