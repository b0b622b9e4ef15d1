import { endpoints, type Endpoint, type EndpointName } from '@tercet/contract'
import { z } from 'zod'
import { storage } from '@/device/storage'
import { keptOffline, type api } from '../api'
import { replyKey } from '../storageKeys'

/** Android cannot read back a very large value, so a long list keeps only its start. */
const PAGES_KEPT = 4

const KeptReply = z.object({
	endpointName: z.string(),
	arg: z.unknown().optional(),
	value: z.unknown()
})
type KeptReply = z.infer<typeof KeptReply>

const pagesOf = (page: z.ZodType) =>
	z.object({ pages: z.array(page), pageParams: z.array(z.string()) })
const Pages = pagesOf(z.unknown())

export const writeReply = (userId: string, query: string, reply: KeptReply) => {
	const paged = Pages.safeParse(reply.value).data
	const value = paged
		? { pages: paged.pages.slice(0, PAGES_KEPT), pageParams: paged.pageParams.slice(0, PAGES_KEPT) }
		: reply.value
	return storage.write(replyKey(userId, query), { ...reply, value })
}

const fitsContract = (kept?: KeptReply) => {
	if (!kept || !keptOffline.has(kept.endpointName)) return false
	const { reply }: Endpoint = endpoints[kept.endpointName as EndpointName]
	return reply?.or(pagesOf(reply)).safeParse(kept.value).success
}

type Entries = Parameters<typeof api.util.upsertQueryEntries>[0]

/** Leaves out replies that are damaged, or were kept by a version with other shapes. */
export const readReplies = async (userId: string) => {
	const keys = await storage.keysUnder(replyKey(userId))
	const replies = await Promise.all(keys.map(key => storage.read(key, KeptReply)))
	return replies.filter(fitsContract) as Entries
}
