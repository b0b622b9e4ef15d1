import { findAdaptations, toTelling } from '@tercet/server/catalogue/merge/derive/adaptations.ts'
import { expect, test } from 'vitest'
import { bareWork } from '../support/picks.ts'

const PLOT = 'A storm strands Una Voss on the isle of Skerra.'

const isLinked = (film, book = {}) => {
	const works = [
		bareWork('book', {
			medium: 'book',
			title: 'Salt',
			year: 1980,
			creators: ['Ada Marsh'],
			summary: PLOT,
			...book
		}),
		bareWork('film', { title: 'Salt', year: 1990, ...film })
	]
	return findAdaptations(works.map(toTelling)).length > 0
}

test.each([
	['names its author', { otherSummaries: ["It is based on Marsh's novel."] }],
	['names its people', { summary: 'The widowed Mrs. Voss keeps the light on Skerra.' }]
])('a film adapts a book of its title when it %s', (_, film) => {
	expect(isLinked(film)).toBe(true)
})

test.each([
	['shares only the title', { summary: 'A spy called Evelyn goes on the run.' }],
	[
		'shares only a famous city',
		{ summary: 'A cook in New York.' },
		{ summary: 'A nun in New York.' }
	],
	['shares only a common name', { summary: 'A cook serves the King.' }, { creators: ['Ada King'] }],
	['came first', { summary: PLOT, year: 1979 }],
	['came out with its novelisation', { summary: PLOT, year: 1981 }]
])('a film does not when it %s', (_, ...works) => {
	expect(isLinked(...works)).toBe(false)
})
