/** A failure the caller can act on. HTTP sends it as a problem; a command prints its message. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		detail: string,
		readonly retryAfterSeconds?: number
	) {
		super(detail)
	}
}
