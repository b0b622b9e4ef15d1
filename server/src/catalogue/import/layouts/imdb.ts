import type { z } from 'zod'
import * as cell from '../cells.ts'
import { readLabels } from '../clean/labels.ts'
import { defineLayout } from '../layout.ts'

// The posters of both files are 67 pixels wide, too small to show.
const shared = {
	Series_Title: cell.needed(cell.name),
	Genre: cell.list,
	Overview: cell.summary,
	IMDB_Rating: cell.ratingOutOf(10),
	No_of_Votes: cell.count,
	Star1: cell.name,
	Star2: cell.name,
	Star3: cell.name,
	Star4: cell.name
}

const readShared = (row: z.output<z.ZodObject<typeof shared>>) => ({
	origin: 'imdb' as const,
	externalIds: [],
	title: row.Series_Title,
	...readLabels(row.Genre ?? []),
	summary: row.Overview,
	cast: cell.present(row.Star1, row.Star2, row.Star3, row.Star4),
	rating: row.IMDB_Rating,
	ratingCount: row.No_of_Votes
})

export const imdbFilms = defineLayout({
	name: 'IMDb films',
	stage: 'untranslated',
	knownBy: ['Series_Title', 'Released_Year', 'Overview'],
	cells: { ...shared, Released_Year: cell.year, Runtime: cell.count, Director: cell.name },
	createReader: () => ({
		read: row => ({
			...readShared(row),
			medium: 'film',
			untranslated: true,
			year: row.Released_Year,
			runtimeMin: row.Runtime,
			creators: cell.present(row.Director)
		})
	})
})

export const imdbSeries = defineLayout({
	name: 'IMDb series',
	knownBy: ['Series_Title', 'Runtime_of_Series', 'Overview'],
	cells: { ...shared, Runtime_of_Series: cell.year, Runtime_of_Episodes: cell.count },
	createReader: () => ({
		read: row => ({
			...readShared(row),
			medium: 'series',
			year: row.Runtime_of_Series,
			episodeMin: row.Runtime_of_Episodes
		})
	})
})
