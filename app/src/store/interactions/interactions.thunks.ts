import { DISPLACED_KIND, LIMITS, type InteractionKind } from '@tercet/contract'
import { randomId } from '@/device/randomId'
import { api } from '../api'
import type { AppThunk } from '../reducer'
import { request } from '../request'
import { getCorrectedTime } from '../serverTime'
import { showSnackbar } from '../snackbar'
import {
	batchAnswered,
	changeQueued,
	interactionsFetched,
	selectKinds,
	selectUnsentCount,
	type KindsByWork
} from './interactions.slice'

/** Shows at once, and reaches the server when it can. Returns the way to undo it. */
export const setInteraction =
	(
		workId: string,
		kind: InteractionKind,
		on: boolean,
		{ undo }: { undo?: boolean } = {}
	): AppThunk<() => void> =>
	(dispatch, getState) => {
		const { session, saved } = getState()
		const before = selectKinds(getState(), workId)
		// The later change wins, so `at` must increase even if the clock is set back.
		const last = saved.changes.at(-1)
		const earliestTime = last ? Date.parse(last.at) + 1 : 0
		const at = new Date(Math.max(getCorrectedTime(), earliestTime)).toISOString()
		dispatch(changeQueued({ id: randomId(), workId, kind, on, at, undo }))

		return () => {
			if (getState().session.token !== session.token) return
			dispatch(setInteraction(workId, kind, before.includes(kind), { undo: true }))
			const displaced = DISPLACED_KIND[kind]
			if (displaced && before.includes(displaced))
				dispatch(setInteraction(workId, displaced, true, { undo: true }))
		}
	}

const sendBatch = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
	if (!getState().session.token) return false
	const changes = getState().interactions.queue.slice(0, LIMITS.changesPerBatch)
	const { data } = await request(
		{ name: 'changeInteractions', body: { changes } },
		{ dispatch, getState }
	)
	if (!data) return false
	const refused = data.refused.map(({ id }) => id)
	dispatch(batchAnswered({ sent: changes.map(({ id }) => id), refused }))
	dispatch(api.util.invalidateTags(['Taste']))
	if (refused.length > 0)
		showSnackbar({ text: 'A change was not saved, because that title has left the catalogue.' })
	return true
}

const batchInFlight = new WeakMap<object, Promise<boolean>>()

/** Sends the queue in order, one batch at a time. Resolves to whether it is now empty. */
export const sendQueue = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
	while (selectUnsentCount(getState()) > 0) {
		const batch =
			batchInFlight.get(getState) ??
			dispatch(sendBatch()).finally(() => batchInFlight.delete(getState))
		batchInFlight.set(getState, batch)
		if (!(await batch)) return false
	}
	return true
}

const fetchInteractions =
	(): AppThunk<Promise<KindsByWork | null>> => async (dispatch, getState) => {
		const kinds: KindsByWork = {}
		const query: { cursor?: string } = {}
		do {
			const { data } = await request({ name: 'listInteractions', query }, { dispatch, getState })
			if (!data) return null
			for (const { workId, kind } of data.items) (kinds[workId] ??= []).push(kind)
			query.cursor = data.next ?? undefined
		} while (query.cursor)
		return kinds
	}

/** Sends the queue, then takes over what the server holds. */
export const syncInteractions = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
	if (!(await dispatch(sendQueue())) || !getState().session.token) return
	const before = getState().interactions.confirmed
	const fetched = await dispatch(fetchInteractions())
	if (!fetched) return
	// If a batch landed or the account changed meanwhile, these pages are already out of date.
	if (getState().interactions.confirmed === before) dispatch(interactionsFetched(fetched))
	else await dispatch(syncInteractions())
}
