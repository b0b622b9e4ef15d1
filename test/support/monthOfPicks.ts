import { groupBy } from '@tercet/server/platform/lists.ts'
import { expect, test } from 'vitest'
import { fanOf, marks } from './picks.ts'

/** What must hold over a month of bulletins on any catalogue of real works. */
export const testMonthOfPicks = library => {
	const months = () => {
		const { idsOf, live } = library()
		const thoughtful = [
			...idsOf('film', 'Arrival', 'Ex Machina', 'Blade Runner'),
			...idsOf('series', 'Black Mirror'),
			...idsOf('book', 'Solaris')
		]
		const loud = [
			...idsOf('film', 'The Avengers', 'Iron Man', 'Guardians of the Galaxy'),
			...idsOf('series', 'The Mandalorian'),
			...idsOf('book', 'The Hunger Games')
		]
		const favouriteGenres = fanOf('science-fiction', 'fantasy', 'adventure')
		const rating = (liked, disliked) => ({
			favouriteGenres,
			interactions: [...marks('like', ...liked), ...marks('dislike', ...disliked)]
		})
		const people = [rating(thoughtful, loud), rating(loud, thoughtful), { favouriteGenres }, {}]
		return people.map(person => live(person, 30))
	}

	test('two people with the same genres and opposite likes share at most a quarter of a month', () => {
		const [one, other] = months().map(month => month.map(entry => entry.work.id))
		expect(one).toHaveLength(90)
		expect(one.filter(id => other.includes(id)).length).toBeLessThanOrEqual(90 / 4)
	})

	test('someone with two distinct tastes gets both in every week', () => {
		const { idsOf, live } = library()
		const likes = idsOf('film', 'Hereditary', 'The Shining', 'Notting Hill', 'Pretty Woman')
		const films = live({ interactions: marks('like', ...likes) }, 28).filter(
			({ work }) => work.medium === 'film'
		)
		for (const week of groupBy(films, ({ day }) => Math.ceil(day / 7)).values()) {
			expect(week.flatMap(({ work }) => work.genres)).toEqual(
				expect.arrayContaining(['horror', 'romance'])
			)
		}
	})

	test('no two-word opening starts more than a quarter of a month’s notes', () => {
		for (const month of months()) {
			const openings = groupBy(month, ({ note }) => note.split(' ', 2).join(' '))
			for (const [opening, notes] of openings) {
				expect(notes.length, opening).toBeLessThanOrEqual(month.length / 4)
			}
		}
	})
}
