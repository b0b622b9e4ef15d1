import * as cell from '../cells.ts'
import { readArticle } from '../clean/article.ts'
import { readLabels } from '../clean/labels.ts'
import { defineLayout } from '../layout.ts'

const NARROWEST_POSTER = 180

/** A wide picture is a title card or a still. */
const isPoster = (url = '', width = 0, height = 0) =>
	url.startsWith('https://') && width >= NARROWEST_POSTER && height >= width * 1.2

export const wikipedia = defineLayout({
	name: 'Wikipedia films',
	knownBy: ['title', 'year', 'cast', 'extract'],
	cells: {
		title: cell.needed(cell.name),
		year: cell.year,
		cast: cell.list,
		genres: cell.list,
		extract: cell.summary,
		thumbnail: cell.name,
		thumbnail_width: cell.count,
		thumbnail_height: cell.count
	},
	createReader: () => ({
		read: row => {
			const { labels, ...article } = readArticle(row.extract ?? '', row.year)
			const hasPoster = labels && isPoster(row.thumbnail, row.thumbnail_width, row.thumbnail_height)
			return {
				origin: 'wikipedia',
				medium: 'film',
				externalIds: [],
				title: row.title,
				year: row.year,
				...readLabels([...(row.genres ?? []), ...(labels ?? [])]),
				...article,
				cast: row.cast?.filter(name => /^\p{Lu}/u.test(name)).slice(0, 6),
				posterUrl: hasPoster ? row.thumbnail : undefined
			}
		}
	})
})
