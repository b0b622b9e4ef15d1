import * as cell from '../cells.ts'
import { joinSubtitle, readBookTitle, readCategory } from '../clean/books.ts'
import { readBlurb } from '../clean/text.ts'
import { defineLayout } from '../layout.ts'

// The covers are thumbnails on plain HTTP, so none is read.
export const googleBooks = defineLayout({
	name: 'Google Books editions',
	knownBy: ['isbn13', 'title', 'authors', 'description'],
	cells: {
		isbn13: cell.isbnId,
		isbn10: cell.isbnId,
		title: cell.needed(cell.name),
		subtitle: cell.name,
		authors: cell.list,
		categories: cell.name,
		description: cell.summary,
		published_year: cell.year,
		num_pages: cell.count,
		average_rating: cell.ratingOutOf(5),
		ratings_count: cell.count
	},
	createReader: () => ({
		read: row => {
			const { recommendable, ...named } = readBookTitle(joinSubtitle(row.title, row.subtitle))
			const { genres, isReference } = readCategory(row.categories, row.description)
			return {
				origin: 'google-books',
				medium: 'book',
				externalIds: cell.present(row.isbn13 ?? row.isbn10),
				...named,
				year: row.published_year,
				pages: row.num_pages,
				genres,
				...readBlurb(row.description),
				creators: row.authors,
				rating: row.average_rating,
				ratingCount: row.ratings_count,
				recommendable: recommendable && !isReference
			}
		}
	})
})
