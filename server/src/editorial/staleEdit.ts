import { Refusal } from '../platform/refusal.ts'

export const staleEdit = (subject: 'list' | 'note') =>
	new Refusal(409, 'stale-edit', `Someone else changed this ${subject} while you had it open.`)
