/** Reads the first items of a stream, and gives them with a stream that still has them all. */
export const peek = async <Item>(
	items: AsyncIterable<Item>,
	isEnough: (first: Item[]) => boolean
) => {
	const iterator = items[Symbol.asyncIterator]()
	const first: Item[] = []
	while (!isEnough(first)) {
		const next = await iterator.next()
		if (next.done) break
		first.push(next.value)
	}
	async function* replay() {
		yield* first
		yield* { [Symbol.asyncIterator]: () => iterator }
	}
	return { first, all: replay() }
}
