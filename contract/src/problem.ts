import { z } from 'zod'

/** An RFC 9457 error. `code` is stable and `detail` is fit to show. */
export const Problem = z.object({
	type: z.string(),
	title: z.string(),
	status: z.int(),
	code: z.string(),
	detail: z.string(),
	retryAfterSeconds: z.int().optional()
})
export type Problem = z.infer<typeof Problem>
