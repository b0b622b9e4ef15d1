import { endpoints, type Endpoint, type EndpointName } from '@tercet/contract'
import { z } from 'zod'
import { storage } from '@/device/storage'
import { keptOffline, type api } from '../api'
import { replyKey } from '../storageKeys'

const PAGES_KEPT = 4

/** In characters, of up to three bytes. Android cannot read back a value of more than 2 MB. */
const LARGEST_REPLY = 600_000

/** Each endpoint keeps its newest reply. Older ones share this many characters. */
const ROOM_FOR_OLDER = 500_000

const KeptReply = z.object({
	endpointName: z.string(),
	arg: z.unknown().optional(),
	value: z.unknown(),
	keptAt: z.number(),
	size: z.number()
})
type KeptReply = z.infer<typeof KeptReply>

const pagesOf = (page: z.ZodType) =>
	z.object({ pages: z.array(page), pageParams: z.array(z.string()) })
const Pages = pagesOf(z.unknown())

/** A long list keeps only its start. */
const cutToFit = (whole: unknown, count = PAGES_KEPT): { value: unknown; size: number } => {
	const paged = Pages.safeParse(whole).data
	const value = paged
		? { pages: paged.pages.slice(0, count), pageParams: paged.pageParams.slice(0, count) }
		: whole
	const size = JSON.stringify(value).length
	return paged && count > 1 && size > LARGEST_REPLY ? cutToFit(whole, count - 1) : { value, size }
}

export const writeReply = (
	userId: string,
	query: string,
	reply: Omit<KeptReply, 'keptAt' | 'size'>
) => {
	const key = replyKey(userId, query)
	const kept = { ...reply, ...cutToFit(reply.value), keptAt: Date.now() }
	return kept.size > LARGEST_REPLY ? storage.remove([key]) : storage.write(key, kept)
}

const fitsContract = ({ endpointName, value }: KeptReply) => {
	if (!keptOffline.has(endpointName)) return false
	const { reply }: Endpoint = endpoints[endpointName as EndpointName]
	return reply?.or(pagesOf(reply)).safeParse(value).success
}

const withinRoom = <Reply extends KeptReply>(replies: Reply[]) => {
	const seen = new Set<string>()
	let room = ROOM_FOR_OLDER
	return replies
		.sort((a, b) => b.keptAt - a.keptAt)
		.filter(({ endpointName, size }) => {
			const isNewest = !seen.has(endpointName)
			seen.add(endpointName)
			if (!isNewest) room -= size
			return isNewest || room >= 0
		})
}

export type Entries = Parameters<typeof api.util.upsertQueryEntries>[0]

/** Drops replies that are damaged, were kept by a version with other shapes, or no longer fit. */
export const readReplies = async (userId: string) => {
	const keys = await storage.keysUnder(replyKey(userId))
	const sound = await Promise.all(
		keys.map(async key => {
			const reply = await storage.read(key, KeptReply)
			return reply && fitsContract(reply) ? [{ ...reply, key }] : []
		})
	)
	const replies = withinRoom(sound.flat())
	void storage.remove(keys.filter(key => !replies.some(reply => reply.key === key)))
	return replies as unknown[] as Entries
}
