import { Refusal } from '../../../platform/refusal.ts'
import * as cell from '../cells.ts'
import { readBookTitle } from '../clean/books.ts'
import { isMeaningfulShelf, readShelves } from '../clean/shelves.ts'
import { readBlurb } from '../clean/text.ts'
import { defineLayout } from '../layout.ts'

const goodreads_book_id = cell.numberedId('goodreads-book')
const book = { origin: 'goodreads', medium: 'book' } as const

// The covers are 98 pixels wide or placeholders, so none is read.
export const goodbooks = defineLayout({
	name: 'goodbooks books',
	knownBy: ['goodreads_book_id', 'work_id', 'title', 'authors'],
	cells: {
		goodreads_book_id,
		work_id: cell.numberedId('goodreads'),
		isbn: cell.isbnId,
		title: cell.needed(cell.name),
		original_title: cell.name,
		authors: cell.list,
		original_publication_year: cell.year,
		average_rating: cell.ratingOutOf(5),
		work_ratings_count: cell.count
	},
	createReader: () => ({
		read: row => ({
			...book,
			externalIds: cell.present(row.work_id, row.isbn, row.goodreads_book_id),
			...readBookTitle(row.title),
			alternativeTitles: cell.present(row.original_title),
			year: row.original_publication_year,
			creators: row.authors,
			rating: row.average_rating,
			ratingCount: row.work_ratings_count
		})
	})
})

export const goodbooksDetails = defineLayout({
	name: 'goodbooks details',
	knownBy: ['goodreads_book_id', 'num_pages', 'description'],
	cells: {
		goodreads_book_id,
		isbn13: cell.isbnId,
		num_pages: cell.count,
		format: cell.name,
		description: cell.summary
	},
	createReader: () => ({
		read: row => ({
			...book,
			supplement: true,
			externalIds: cell.present(row.isbn13, row.goodreads_book_id),
			// An audio edition gives its number of discs here.
			pages: /audi|mp3/i.test(row.format ?? '') ? undefined : row.num_pages,
			...readBlurb(row.description)
		})
	})
})

export const goodbooksTags = defineLayout({
	name: 'goodbooks tags',
	stage: 'ids',
	knownBy: ['tag_id', 'tag_name'],
	cells: { tag_id: cell.count, tag_name: cell.name },
	createReader: ({ shelfNames }) => ({
		read: ({ tag_id, tag_name }) => {
			if (tag_id !== undefined && tag_name) shelfNames.set(tag_id, tag_name.toLowerCase())
			return undefined
		}
	})
})

export const goodbooksShelves = defineLayout({
	name: 'goodbooks book tags',
	knownBy: ['goodreads_book_id', 'tag_id', 'count'],
	cells: { goodreads_book_id, tag_id: cell.count, count: cell.count },
	createReader: ({ shelfNames }) => {
		if (shelfNames.size === 0) {
			throw new Refusal(
				400,
				'no_tag_names',
				'Import it together with tags.csv, which names the tags.'
			)
		}
		const books = new Map<string, Map<string, number>>()
		return {
			read: ({ goodreads_book_id: id, tag_id = -1, count = 0 }) => {
				const shelf = shelfNames.get(tag_id)
				if (shelf && isMeaningfulShelf(shelf)) {
					books.set(id, (books.get(id) ?? new Map<string, number>()).set(shelf, count))
				}
				return undefined
			},
			finish: () =>
				Array.from(books, ([id, readers]) => ({
					...book,
					supplement: true,
					externalIds: [id],
					...readShelves(readers)
				}))
		}
	}
})
