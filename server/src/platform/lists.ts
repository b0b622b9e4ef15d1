export const unique = <Item>(items: Iterable<Item>) => [...new Set(items)]

/** Keeps the first of the items that share a key. */
export const uniqueBy = <Item>(items: readonly Item[], keyOf: (item: Item) => string) => {
	const seen = new Set<string>()
	return items.filter(item => seen.size < seen.add(keyOf(item)).size)
}

export const groupBy = <Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) => {
	const groups = new Map<Key, Item[]>()
	for (const item of items) {
		const key = keyOf(item)
		const group = groups.get(key)
		if (group) group.push(item)
		else groups.set(key, [item])
	}
	return groups
}

export const batchesOf = <Item>(items: readonly Item[], size: number) =>
	Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
		items.slice(index * size, (index + 1) * size)
	)
