import { InteractionChange, InteractionKind } from '@tercet/contract'
import { z } from 'zod'
import { storage } from '@/device/storage'
import { interactionsKey, queueKey } from '../storageKeys'

const Confirmed = z.record(z.string(), z.array(InteractionKind))

// One damaged change must not cost the others.
const Queue = z.array(InteractionChange.nullable().catch(null))

export const readInteractions = async (userId: string) => {
	const [confirmed = {}, queue = []] = await Promise.all([
		storage.read(interactionsKey(userId), Confirmed),
		storage.read(queueKey(userId), Queue)
	])
	return { confirmed, queue: queue.filter(change => change !== null) }
}
