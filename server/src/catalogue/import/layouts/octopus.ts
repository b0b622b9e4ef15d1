import * as cell from '../cells.ts'
import { readLabels } from '../clean/labels.ts'
import { defineLayout } from '../layout.ts'

export const octopus = defineLayout({
	name: 'OctopusTeam availability',
	stage: 'offers',
	knownBy: ['title', 'type', 'imdbId', 'availableCountries'],
	cells: {
		title: cell.needed(cell.name),
		type: cell.needed(cell.medium),
		genres: cell.list,
		releaseYear: cell.year,
		imdbId: cell.imdbId,
		imdbAverageRating: cell.ratingOutOf(10),
		imdbNumVotes: cell.count,
		availableCountries: cell.countries
	},
	createReader: () => ({
		read: row => ({
			origin: 'octopus',
			supplement: true,
			medium: row.type,
			externalIds: cell.present(row.imdbId),
			title: row.title,
			year: row.releaseYear,
			...readLabels(row.genres ?? []),
			rating: row.imdbAverageRating,
			ratingCount: row.imdbNumVotes,
			listedIn: row.availableCountries ?? []
		})
	})
})
