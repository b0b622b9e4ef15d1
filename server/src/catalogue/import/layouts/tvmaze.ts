import { z } from 'zod'
import * as cell from '../cells.ts'
import { readLabels } from '../clean/labels.ts'
import { defineLayout } from '../layout.ts'

/** The start of "0-Bryan Cranston, 1-Aaron Paul, …", which can run to hundreds of names. */
const leadingCast = z
	.string()
	.optional()
	.transform((text): unknown => text?.split(/(?:^|, )\d+-/, 7).join(';'))
	.pipe(cell.list)

export const tvmaze = defineLayout({
	name: 'TVmaze series',
	knownBy: ['Name', 'Summary', 'Premiere Date'],
	cells: {
		Name: cell.needed(cell.name),
		Summary: cell.summary,
		'Premiere Date': cell.yearOfDate,
		'End Date': cell.yearOfDate,
		'Average Runtime': cell.count,
		'Total Seasons': cell.count,
		'Person Names': leadingCast,
		Genres: cell.list,
		Type: cell.name,
		Rating: cell.ratingOutOf(10)
	},
	createReader: () => ({
		read: row => ({
			origin: 'tvmaze',
			medium: 'series',
			externalIds: [],
			title: row.Name,
			// The published file has the two dates swapped.
			year: [row['Premiere Date'], row['End Date']].sort()[0],
			seasons: row['Total Seasons'],
			episodeMin: row['Average Runtime'],
			// Here "Family" means about a family, not for one.
			...readLabels(
				cell.present(row.Type, ...(row.Genres ?? [])).filter(label => label !== 'Family')
			),
			summary: row.Summary,
			cast: row['Person Names'],
			rating: row.Rating
		})
	})
})
