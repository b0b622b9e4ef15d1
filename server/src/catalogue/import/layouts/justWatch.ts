import { z } from 'zod'
import * as cell from '../cells.ts'
import { creatorsNamedIn } from '../clean/article.ts'
import { readLabels } from '../clean/labels.ts'
import { defineLayout } from '../layout.ts'

const CAST_KEPT = 6

const ADULT_CERTIFICATIONS = ['NC-17', 'R', 'TV-MA']

/** A work that is listed as "family" is not adult animation, whatever its `certification`. */
const readGenresAndKeywords = (labels: string[] = [], certification = '') => {
	const { genres, keywords } = readLabels(labels)
	const isAdultAnimation =
		ADULT_CERTIFICATIONS.includes(certification.toUpperCase()) &&
		genres.includes('animation') &&
		!genres.includes('family')
	return { genres, keywords: isAdultAnimation ? [...keywords, 'adult animation'] : keywords }
}

/** For some works JustWatch gives the trailer's runtime, which would pass every length limit. */
const LONGEST_TRAILER_MIN = 2

const dropTrailerRuntime = (minutes = 0) => (minutes > LONGEST_TRAILER_MIN ? minutes : undefined)

const id = cell.needed(cell.name).transform(text => `justwatch:${text.toLowerCase()}`)

export const justWatchTitles = defineLayout({
	name: 'JustWatch titles',
	knownBy: ['id', 'title', 'type', 'release_year'],
	cells: {
		id,
		title: cell.needed(cell.name),
		type: cell.needed(cell.medium),
		description: cell.summary,
		release_year: cell.year,
		age_certification: cell.name,
		runtime: cell.count.transform(dropTrailerRuntime),
		genres: cell.list,
		production_countries: cell.countries,
		seasons: cell.count,
		imdb_id: cell.imdbId,
		imdb_score: cell.ratingOutOf(10),
		imdb_votes: cell.count
	},
	createReader: () => ({
		read: row => ({
			origin: 'justwatch',
			medium: row.type,
			externalIds: cell.present(row.imdb_id, row.id),
			title: row.title,
			year: row.release_year,
			...(row.type === 'film'
				? { runtimeMin: row.runtime }
				: {
						episodeMin: row.runtime,
						seasons: row.seasons,
						creators: creatorsNamedIn(row.description)
					}),
			...readGenresAndKeywords(row.genres, row.age_certification),
			summary: row.description,
			countries: row.production_countries,
			rating: row.imdb_score,
			ratingCount: row.imdb_votes
		})
	})
})

export const justWatchCredits = defineLayout({
	name: 'JustWatch credits',
	stage: 'ids',
	knownBy: ['person_id', 'id', 'name', 'role'],
	cells: {
		person_id: z.unknown().optional(),
		id,
		name: cell.needed(cell.name),
		role: cell.needed(cell.name)
	},
	createReader: () => {
		const credits = new Map<string, { creators: string[]; cast: string[] }>()
		return {
			read: row => {
				const people = credits.get(row.id) ?? { creators: [], cast: [] }
				const names = row.role.toUpperCase() === 'DIRECTOR' ? people.creators : people.cast
				if (names.length < CAST_KEPT && !names.includes(row.name)) names.push(row.name)
				credits.set(row.id, people)
				return undefined
			},
			finish: () =>
				Array.from(credits, ([externalId, { creators, cast }]) => ({
					origin: 'justwatch',
					supplement: true,
					externalIds: [externalId],
					cast,
					// Whoever directed some episodes did not create the series.
					...(externalId.startsWith('justwatch:ts')
						? { medium: 'series' }
						: { medium: 'film', creators })
				}))
		}
	}
})
