import * as cell from '../cells.ts'
import { cleanKeywords, readLabels } from '../clean/labels.ts'
import { defineLayout } from '../layout.ts'

// Medians over the 1,676 films that this file and JustWatch's both rate.
const IMDB_VOTES_PER_VOTE = 200
const IMDB_RATING_ABOVE = 0.3
const FEWEST_VOTES = 10

const onImdbScale = (rating = 0, votes = 0) =>
	votes < FEWEST_VOTES || rating === 0
		? {}
		: {
				rating: Math.min(Math.round((rating + IMDB_RATING_ABOVE) * 10) / 10, 10),
				ratingCount: votes * IMDB_VOTES_PER_VOTE
			}

const id = cell.numberedId('tmdb')
const supplement = { origin: 'tmdb', medium: 'film', supplement: true } as const

export const tmdbFilms = defineLayout({
	name: 'TMDB films',
	knownBy: ['id', 'title', 'overview', 'release_date'],
	cells: {
		id,
		title: cell.needed(cell.name),
		original_title: cell.name,
		overview: cell.summary,
		release_date: cell.yearOfDate,
		runtime: cell.count,
		genres: cell.list,
		keywords: cell.list,
		production_countries: cell.countries,
		status: cell.name,
		vote_average: cell.ratingOutOf(10),
		vote_count: cell.count
	},
	createReader: () => ({
		read: row => ({
			origin: 'tmdb',
			medium: 'film',
			externalIds: [row.id],
			title: row.title,
			alternativeTitles: cell.present(row.original_title),
			year: row.release_date,
			runtimeMin: row.runtime,
			...readLabels(row.genres ?? [], row.keywords),
			summary: row.overview,
			countries: row.production_countries,
			...onImdbScale(row.vote_average, row.vote_count),
			recommendable: (row.status ?? 'released').toLowerCase() === 'released'
		})
	})
})

export const tmdbKeywords = defineLayout({
	name: 'TMDB keywords',
	knownBy: ['id', 'keywords'],
	cells: { id, keywords: cell.list },
	createReader: () => ({
		read: row => {
			const keywords = cleanKeywords(row.keywords ?? [])
			return keywords.length > 0 ? { ...supplement, externalIds: [row.id], keywords } : undefined
		}
	})
})

export const movieLensLinks = defineLayout({
	name: 'MovieLens links',
	stage: 'ids',
	knownBy: ['imdbId', 'tmdbId'],
	cells: { imdbId: cell.needed(cell.imdbId), tmdbId: id },
	createReader: () => ({ read: row => ({ ...supplement, externalIds: [row.imdbId, row.tmdbId] }) })
})
