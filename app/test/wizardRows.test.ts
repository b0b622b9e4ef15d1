import fc from 'fast-check'
import { fillRows, type Row } from '@/components/organisms/wizard/rows'

const shownIn = (rows: Row[]) => rows.map(row => row.at(-1))

test('turning a match down changes only its row, to the best left, and undoing restores it', () => {
	const turningDown = (total: number, places: number[]) => {
		const refused = new Set<number | undefined>()
		const fill = (rows: Row[]) => fillRows(rows, total, rank => refused.has(rank))
		let rows = fill([[], [], [], [], []])
		expect(rows).toHaveLength(Math.min(total, 5))

		for (const place of places.map(each => each % rows.length)) {
			const before = shownIn(rows)
			const nextBest = rows.flat().length
			refused.add(before[place])
			rows = fill(rows)
			expect(shownIn(rows)).toEqual(
				before.map((rank, index) => (index === place && nextBest < total ? nextBest : rank))
			)
			const undone = fillRows(rows, total, rank => rank !== before[place] && refused.has(rank))
			expect(shownIn(undone)).toEqual(before)
		}
	}
	fc.assert(fc.property(fc.integer({ min: 1, max: 14 }), fc.array(fc.nat()), turningDown), {
		seed: 3
	})
})

test('a row goes when there are no longer enough matches for it', () => {
	expect(fillRows([[0], [1], [2]], 2, () => false)).toEqual([[0], [1]])
})
