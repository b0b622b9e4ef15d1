/** The `count` rows with the highest scores, best first. Equal scores keep their order. */
export const bestRows = (
	rows: ArrayLike<number>,
	getScore: (row: number) => number,
	count: number
) => {
	let leaders: { row: number; score: number }[] = []
	let least = -Infinity
	const trim = () => {
		leaders = leaders.sort((a, b) => b.score - a.score).slice(0, count)
		least = leaders[count - 1]?.score ?? -Infinity
	}
	for (let at = 0, end = rows.length; at < end; at++) {
		const row = rows[at] ?? 0
		const score = getScore(row)
		if (score > least && leaders.push({ row, score }) > 2 * count) trim()
	}
	trim()
	return leaders.map(({ row }) => row)
}
