import { affinitiesIn } from '@tercet/server/recommend/affinities.ts'
import { pickForBulletin } from '@tercet/server/recommend/bulletinPick.ts'
import { writeNote } from '@tercet/server/recommend/notes/index.ts'
import { tasteOf } from '@tercet/server/recommend/taste.ts'
import { train } from '@tercet/server/recommend/train.ts'
import { expect, test } from 'vitest'
import { bareWork, marks, newcomer, openLibrary } from '../../support/picks.ts'

const { index, subjectOf } = await openLibrary(
	[...'ABCDEFGHIJKL'].map(id => bareWork(id, { genres: ['drama'], ratingCount: 100 }))
)

const people = (count, history) => Array(count).fill(history)

const pickAfter = async (histories, liked) => {
	const affinities = affinitiesIn(index, await train(histories))
	const person = newcomer({ interactions: marks('like', liked) })
	return pickForBulletin(tasteOf(index, person, affinities), 'film')
}

test('works that the same people like lead to each other, and the note says so', async () => {
	const histories = [...people(4, marks('like', 'A', 'B')), ...people(6, marks('like', 'C', 'D'))]
	const pick = await pickAfter(histories, 'A')
	expect(pick.workId).toBe('B')
	expect(writeNote(subjectOf(pick), 0).note).toContain('You liked A, and others on Tercet')
})

test('what people like next counts for more than what they liked before', async () => {
	const { workIds, links, strengths } = await train(people(5, marks('like', 'A', 'B', 'C')))
	const start = links.starts[workIds.indexOf('B')]
	const strengthTo = id => strengths[links.values.indexOf(workIds.indexOf(id), start)]
	expect(strengthTo('C')).toBeGreaterThan(strengthTo('A'))
})

test('nothing is learned from one person alone, or from dislikes and saves', async () => {
	const { links } = await train([
		marks('like', 'A', 'B'),
		marks('like', 'A'),
		marks('like', 'B'),
		...people(3, [...marks('like', 'C'), ...marks('dislike', 'D'), ...marks('watchlist', 'E')])
	])
	expect(links.values).toHaveLength(0)
})

test('a link to a work that has left the catalogue is passed over', async () => {
	expect((await pickAfter(people(3, marks('like', 'A', 'gone', 'F')), 'A')).workId).toBe('F')
})

test('training stops reading at a million interactions, and its result stays small', async () => {
	let read = 0
	function* endless() {
		for (;;) {
			yield marks('like', ...Array.from({ length: 10 }, () => String(read++ % 30_001)))
		}
	}
	const learned = await train(endless())
	expect(read).toBeLessThanOrEqual(1_000_010)
	expect(learned.workIds).toHaveLength(10_000)
})
