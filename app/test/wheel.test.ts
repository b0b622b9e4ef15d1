import fc from 'fast-check'
import { layOutWheel } from '@/components/organisms/profile/wheel'

const overlap = (a, b) =>
	Math.abs(a.left - b.left) < a.width - 0.01 && Math.abs(a.top - b.top) < a.height - 0.01

const distanceFromCentre = ({ left, top, width, height }) =>
	Math.hypot(Math.max(left, 0, -left - width), Math.max(top, 0, -top - height))

test('the chart’s labels never clip, touch the wheel or collide, at any width or text size', () => {
	const sizes = [
		fc.integer({ min: 1, max: 8 }),
		fc.integer({ min: 280, max: 800 }),
		fc.constantFrom(0.85, 1, 1.15, 1.3, 1.5, 2, 3)
	] as const
	fc.assert(
		fc.property(...sizes, (count, room, fontScale) => {
			const { radius, reach, labels } = layOutWheel(count, room, fontScale)
			expect(radius).toBeLessThan(room / 2)
			for (const label of labels ?? []) {
				expect(Math.max(-label.left, label.left + label.width)).toBeLessThan(room / 2 + 0.01)
				expect(Math.max(-label.top, label.top + label.height)).toBeLessThanOrEqual(reach)
				expect(distanceFromCentre(label)).toBeGreaterThan(radius)
				expect(labels.filter(other => overlap(label, other))).toEqual([label])
			}
		}),
		{ seed: 7, numRuns: 1000 }
	)
})
