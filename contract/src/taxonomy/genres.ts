import { z } from 'zod'
import { idsOf } from './ids.ts'
import { MEDIA, type Medium } from './medium.ts'

const EVERY: readonly Medium[] = MEDIA
const SCREEN: readonly Medium[] = ['film', 'series']
const SERIES: readonly Medium[] = ['series']
const PRINT: readonly Medium[] = ['book']

/** Every genre is accepted for every medium; `offeredFor` only decides where screens list it. */
export const GENRES = {
	action: { label: 'Action', offeredFor: SCREEN },
	adventure: { label: 'Adventure', offeredFor: EVERY },
	animation: { label: 'Animation', offeredFor: SCREEN },
	biography: { label: 'Biography', offeredFor: EVERY },
	classics: { label: 'Classics', offeredFor: PRINT },
	comedy: { label: 'Comedy', offeredFor: EVERY },
	comics: { label: 'Comics', offeredFor: PRINT },
	crime: { label: 'Crime', offeredFor: EVERY },
	documentary: { label: 'Documentary', offeredFor: SCREEN },
	drama: { label: 'Drama', offeredFor: EVERY },
	family: { label: 'Family', offeredFor: EVERY },
	fantasy: { label: 'Fantasy', offeredFor: EVERY },
	history: { label: 'History', offeredFor: EVERY },
	horror: { label: 'Horror', offeredFor: EVERY },
	music: { label: 'Music', offeredFor: SCREEN },
	mystery: { label: 'Mystery', offeredFor: EVERY },
	nonfiction: { label: 'Non-fiction', offeredFor: PRINT },
	poetry: { label: 'Poetry', offeredFor: PRINT },
	reality: { label: 'Reality', offeredFor: SERIES },
	romance: { label: 'Romance', offeredFor: EVERY },
	'science-fiction': { label: 'Sci-fi', offeredFor: EVERY },
	thriller: { label: 'Thriller', offeredFor: EVERY },
	war: { label: 'War', offeredFor: EVERY },
	western: { label: 'Western', offeredFor: SCREEN },
	'young-adult': { label: 'Young adult', offeredFor: PRINT }
}

export const GENRE_IDS = idsOf(GENRES)

export const Genre = z.enum(GENRE_IDS, 'That is not a genre Tercet knows.')
export type Genre = z.infer<typeof Genre>

const BOOKSHOP_LABELS: Partial<Record<Genre, string>> = {
	comedy: 'Humour',
	drama: 'Literary fiction',
	family: 'Children’s'
}

export const genreLabel = (genre: Genre, medium?: Medium) =>
	(medium === 'book' ? BOOKSHOP_LABELS[genre] : undefined) ?? GENRES[genre].label

export const genresOfferedFor = (medium: Medium) =>
	GENRE_IDS.filter(genre => GENRES[genre].offeredFor.includes(medium))
