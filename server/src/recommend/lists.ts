/** Many short lists of numbers in two arrays: list `n` runs from `starts[n]` to `starts[n + 1]`. */
export interface Lists {
	starts: Int32Array
	values: Int32Array
}

export const packLists = (lists: readonly ArrayLike<number>[]): Lists => {
	const starts = new Int32Array(lists.length + 1)
	const values = new Int32Array(lists.reduce((total, list) => total + list.length, 0))
	let end = 0
	for (const [position, list] of lists.entries()) {
		values.set(list, end)
		end += list.length
		starts[position + 1] = end
	}
	return { starts, values }
}

export const listAt = ({ starts, values }: Lists, position: number) =>
	values.subarray(starts[position] ?? 0, starts[position + 1] ?? 0)

/** Gives each distinct key the next free number. */
export const numberIn = <Key>(numbers: Map<Key, number>, key: Key) => {
	const known = numbers.get(key)
	if (known !== undefined) return known
	numbers.set(key, numbers.size)
	return numbers.size - 1
}

export const addAt = (totals: Record<number, number>, position: number, amount: number) => {
	totals[position] = (totals[position] ?? 0) + amount
}
