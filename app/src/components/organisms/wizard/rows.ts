/** The matches that one row has shown, by their rank from 0. The last is on show. */
export type Row = number[]

/**
 * Gives each empty row, and each whose match was turned down, the best match that no row holds.
 * Taking a refusal back returns that match to its row. No other row ever changes.
 */
export const fillRows = (rows: Row[], total: number, isRefused: (rank: number) => boolean) => {
	const kept = rows.map(ranks => {
		const row = ranks.filter(rank => rank < total)
		const standing = row.findIndex(rank => !isRefused(rank))
		return standing < 0 ? row : row.slice(0, standing + 1)
	})
	const held = new Set(kept.flat())
	let next = 0
	return kept
		.map(row => {
			if (!row.every(isRefused)) return row
			while (held.has(next) || isRefused(next)) next++
			return next < total ? [...row, next++] : row
		})
		.filter(row => row.length > 0)
}
