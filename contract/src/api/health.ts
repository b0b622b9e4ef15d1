import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { SearchMode } from './search.ts'

export const healthEndpoints = {
	getHealth: {
		method: 'GET',
		path: '/health',
		summary: 'Answers once the server can serve',
		access: 'public',
		reply: z.object({
			status: z.literal('ok'),
			version: z.string(),
			works: z.int(),
			search: SearchMode
		})
	}
} as const satisfies Record<string, Endpoint>
