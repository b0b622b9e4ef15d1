import { isbnId, present, year } from '../../../catalogue/import/cells.ts'
import { unique } from '../../../platform/lists.ts'
import { defineLayout, said, type Line } from '../layout.ts'
import { opinionOfStars } from '../opinions.ts'

const UNFINISHED =
	/^(currentlyreading|paused|onhold)$|^dnf|(not|nt|never|un)finish|abandoned|gaveup/

const shelved = (book: Record<'status' | 'stars' | 'read' | 'added', string>): Line['says'] => {
	const status = book.status.toLowerCase().replace(/[^a-z]/g, '')
	const opinion = opinionOfStars(book.stars) ?? []
	const dates = [book.read, book.added]
	if (status === 'read') return said(['read', ...opinion], dates)
	if (/^((want)?toread|tbr)$/.test(status))
		return [...said(['watchlist'], [book.added]), ...said(opinion, dates)]
	if (!UNFINISHED.test(status)) return 'unknown-status'
	return opinion.length > 0 ? said(opinion, dates) : 'unfinished'
}

const isbnsOf = (...cells: string[]) => unique(present(...cells.map(cell => isbnId.parse(cell))))

export const goodreads = defineLayout({
	source: 'goodreads',
	columns: ['Title', 'Author', 'My Rating', 'Exclusive Shelf'],
	optionalColumns: [
		'Additional Authors',
		'ISBN',
		'ISBN13',
		'Original Publication Year',
		'Date Read',
		'Date Added'
	],
	read: cell => ({
		clue: {
			medium: 'book',
			externalIds: isbnsOf(cell('ISBN13'), cell('ISBN')),
			title: cell('Title'),
			year: year.safeParse(cell('Original Publication Year')).data,
			creators: [cell('Author'), ...cell('Additional Authors').split(',')]
		},
		says: shelved({
			status: cell('Exclusive Shelf'),
			stars: cell('My Rating'),
			read: cell('Date Read'),
			added: cell('Date Added')
		})
	})
})

export const storyGraph = defineLayout({
	source: 'storygraph',
	columns: ['Title', 'Authors', 'Read Status', 'Star Rating'],
	optionalColumns: ['ISBN/UID', 'Last Date Read', 'Date Added'],
	read: cell => ({
		clue: {
			medium: 'book',
			externalIds: isbnsOf(cell('ISBN/UID')),
			title: cell('Title'),
			creators: cell('Authors').split(',')
		},
		says: shelved({
			status: cell('Read Status'),
			stars: cell('Star Rating'),
			read: cell('Last Date Read'),
			added: cell('Date Added')
		})
	})
})
