/** Where each item begins once they are laid end to end, and then where the last one ends. */
export const startsOf = (items: readonly { length: number }[]) => {
	let end = 0
	return new Int32Array(items.length + 1).map((_, at) => (end += items[at - 1]?.length ?? 0))
}
