import type { Medium, SkipReason } from '@tercet/contract'
import { imdbId, present, year } from '../../../catalogue/import/cells.ts'
import { fold } from '../../../catalogue/names.ts'
import { defineLayout, said, type Line } from '../layout.ts'
import { opinionOutOfTen } from '../opinions.ts'

// Types follow the account's language. One that is not here can still be matched by its id.
const MEDIA: [RegExp, Medium][] = [
	[
		/^(tv)?(movie|short|special)$|^(feature|short|tele)?filme?$|^(video|documentary|pelicula)$/,
		'film'
	],
	[/^(tv|fernseh)?(mini)?series?(de)?(tv|televisee)?$/, 'series']
]
const SKIPPED: [RegExp, SkipReason][] = [
	[/episod|folge/, 'episode'],
	[/game|jeuvideo|videojuego|videospiel|videogioco|musicvideo|podcast/, 'unsupported-type']
]

const TITLE = ['Const', 'Title', 'Title Type'] as const
const optionalColumns = [
	'Original Title',
	'Year',
	'Directors',
	'Position',
	'Created',
	'Your Rating',
	'You rated',
	'Date Rated'
] as const

type Cell = (column: (typeof optionalColumns)[number]) => string

const kindsOf = (cell: Cell): Line['says'] => {
	const opinion = opinionOutOfTen(cell('Your Rating') || cell('You rated'))
	// The earliest files gave ratings the header of a list, so there a rated row is only a rating.
	const isListed = cell('Position') && !cell('You rated')
	const says = [
		...(opinion ? said(['watched', ...opinion], [cell('Date Rated'), cell('Created')]) : []),
		...(isListed ? said(['watchlist'], [cell('Created')]) : [])
	]
	return says.length > 0 ? says : 'unrated'
}

export const imdb = defineLayout({
	source: 'imdb',
	columns: TITLE,
	optionalColumns,
	read: cell => {
		const type = fold(cell('Title Type')).replace(/\P{L}/gu, '')
		const lookUp = <Value>(table: [RegExp, Value][]) =>
			table.find(([pattern]) => pattern.test(type))?.[1]
		return {
			clue: {
				medium: lookUp(MEDIA),
				externalIds: present(imdbId.safeParse(cell('Const')).data),
				title: cell('Title'),
				originalTitle: present(cell('Original Title')).find(title => title !== cell('Title')),
				year: year.safeParse(cell('Year')).data,
				creators: cell('Directors').split(',')
			},
			says: lookUp(SKIPPED) ?? kindsOf(cell)
		}
	}
})
