/** A reply that is already bytes: a download, or one too large to serialise among other requests. */
export class Encoded {
	constructor(
		readonly bytes: Uint8Array,
		readonly type = 'application/json',
		/** Makes it a download. Ours to choose, and so never in need of escaping. */
		readonly fileName?: string
	) {}
}
