import { InvalidArgumentError } from 'commander'
import type { z } from 'zod'

/** Checks a command's argument with the same shape that checks it over HTTP. */
export const parsedBy =
	<Value>(shape: z.ZodType<Value>) =>
	(text: string) => {
		const result = shape.safeParse(text)
		if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '')
		return result.data
	}
