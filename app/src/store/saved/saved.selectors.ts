import type { SavedEntry, Work } from '@tercet/contract'
import { selectKinds } from '../interactions/interactions.slice'
import type { RootState } from '../reducer'
import { selectHeldWork } from '../works/works.selectors'
import { LIST_KINDS, type SavedView } from './saved.api'

const isOnServices = ({ availability }: Work, serviceIds: string[] = []) =>
	availability?.offers.some(
		({ type, serviceId }) => type === 'flatrate' && serviceIds.includes(serviceId)
	) ?? true

/**
 * Plays this device's changes over fetched entries: those that still belong in the view, and those
 * that now belong but were not fetched, newest first.
 */
export const selectSavedEntries = (state: RootState, view: SavedView, fetched: SavedEntry[]) => {
	const { list, kind, medium, onMyServices } = view
	const kinds = kind ? [kind] : LIST_KINDS[list]
	const { changes } = state.saved
	const changedIds = new Set(changes.map(({ workId }) => workId))
	const belongs = ({ work }: SavedEntry) =>
		(!medium || work.medium === medium) &&
		(!onMyServices || isOnServices(work, state.session.user?.serviceIds)) &&
		(!changedIds.has(work.id) || selectKinds(state, work.id).some(on => kinds.includes(on)))

	const additions = new Map(
		changes
			.filter(change => change.on && kinds.includes(change.kind))
			.map(({ workId, at }) => [workId, at])
	)
	for (const { work } of fetched) additions.delete(work.id)
	const added = Array.from(additions).flatMap(([workId, at]) => {
		const work = selectHeldWork(state, workId)
		return work ? [{ work, at }] : []
	})

	const isNews = ({ work }: SavedEntry) =>
		!changedIds.has(work.id) &&
		!state.interactions.confirmed[work.id]?.some(on => kinds.includes(on))

	return {
		kept: fetched.filter(belongs),
		added: added.filter(belongs).reverse(),
		/** Another device has made changes that this one has not fetched. */
		isBehind: fetched.some(isNews)
	}
}
