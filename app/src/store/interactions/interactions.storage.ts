import { InteractionChange, InteractionKind } from '@tercet/contract'
import { z } from 'zod'
import { storage } from '@/device/storage'
import { interactionsKey, queueKey } from '../storageKeys'

const Confirmed = z.record(z.string(), z.array(InteractionKind))

// A key for each change, so that neither a damaged one nor a second browser tab costs the others.
const readQueue = async (userId: string) => {
	const keys = await storage.keysUnder(queueKey(userId))
	const changes = await Promise.all(keys.map(key => storage.read(key, InteractionChange)))
	return changes.filter(change => !!change).sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
}

export const readInteractions = async (userId: string) => {
	const [confirmed = {}, queue] = await Promise.all([
		storage.read(interactionsKey(userId), Confirmed),
		readQueue(userId)
	])
	return { confirmed, queue }
}

type Interactions = Awaited<ReturnType<typeof readInteractions>>

const without = (changes: InteractionChange[], others: InteractionChange[]) => {
	const ids = new Set(others.map(({ id }) => id))
	return changes.filter(({ id }) => !ids.has(id))
}

export const writeInteractions = (userId: string, before: Interactions, after: Interactions) =>
	Promise.all([
		...without(after.queue, before.queue).map(added =>
			storage.write(queueKey(userId, added.id), added)
		),
		...(after.confirmed === before.confirmed
			? []
			: [storage.write(interactionsKey(userId), after.confirmed)]),
		storage.remove(without(before.queue, after.queue).map(({ id }) => queueKey(userId, id)))
	])
