import { APP_SCHEME, sharePath } from '@tercet/contract'
import { film } from '../works.ts'
import type { Canned } from './canned.ts'

const token = 'stand-in-share-token-1'
const shared = { work: film, senderName: 'Sample Friend' }

export const sharingReplies: Canned = {
	createShare: { token, url: APP_SCHEME + sharePath(token) },
	getShare: shared,
	openShare: shared,
	listReceivedShares: {
		items: [{ ...shared, shareId: 'sample', openedAt: '2027-01-06T19:00:00.000Z' }],
		next: null
	}
}
