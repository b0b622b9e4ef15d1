import { parse } from 'node:path'
import type { Clue, InteractionKind } from '@tercet/contract'
import { year } from '../../../catalogue/import/cells.ts'
import { Refusal } from '../../../platform/refusal.ts'
import { defineLayout, said } from '../layout.ts'
import { opinionOfStars } from '../opinions.ts'

const source = 'letterboxd'
const FILM = ['Date', 'Name', 'Year', 'Letterboxd URI'] as const

// A viewing's date beats the day it was logged, and a rating beats a heart.
const RANK = { logged: 1, viewed: 2, rated: 1 }

const clueOf = (cell: (column: 'Name' | 'Year') => string): Clue => ({
	title: cell('Name'),
	year: year.parse(cell('Year')),
	naming: source
})

// Whole words only: "unwatched" and "films I would like to see" mean something else.
const FILE_NAMES: [RegExp, InteractionKind][] = [
	[/\bwatch ?list\b/, 'watchlist'],
	[/(?<!\b(not|never|be) )\bwatched\b/, 'watched'],
	[/\b(likes|liked)\b|^films( copy)?$/, 'like']
]

const inferKind = (path: string): InteractionKind => {
	const words = parse(path)
		.name.replace(/(?<=\p{Ll})(?=\p{Lu})|\P{L}+/gu, ' ')
		.trim()
		.toLowerCase()
	const kind = FILE_NAMES.find(([pattern]) => pattern.test(words))?.[1]
	if (kind) return kind
	throw new Refusal(
		400,
		'unknown_layout',
		'Only its name could tell whether these films were watched, saved or liked. Call it watched.csv, watchlist.csv or likes.csv.'
	)
}

const diary = defineLayout({
	source,
	columns: [...FILM, 'Watched Date'],
	read: cell => ({
		clue: clueOf(cell),
		says: said(
			['watched'],
			[cell('Watched Date'), cell('Date')],
			cell('Watched Date') ? RANK.viewed : undefined
		)
	})
})

const ratings = defineLayout({
	source,
	columns: [...FILM, 'Rating'],
	read: cell => ({
		clue: clueOf(cell),
		says: [
			...said(['watched'], [cell('Date')]),
			...said(opinionOfStars(cell('Rating')) ?? [], [cell('Date')], RANK.rated)
		]
	})
})

const films = defineLayout({
	source,
	columns: FILM,
	read: (cell, path) => {
		const kind = inferKind(path)
		const rank = kind === 'watched' ? RANK.logged : undefined
		return { clue: clueOf(cell), says: said([kind], [cell('Date')], rank) }
	}
})

const list = defineLayout({
	source,
	columns: ['Position', 'Name', 'Year', 'URL'],
	read: cell => ({ clue: clueOf(cell), says: said(['watchlist'], []) })
})

export const LETTERBOXD = [diary, ratings, films, list]
