import { genreLabel, MEDIA, MEDIUM_NAMES, type InteractionKind, type Work } from '@tercet/contract'
import { counted, dotted } from './words'

export const KIND_WORDS: Record<InteractionKind, string> = {
	like: 'Liked',
	dislike: 'Disliked',
	watched: 'Watched',
	read: 'Read',
	watchlist: 'Saved'
}

/** The options of a filter by medium. */
export const MEDIUM_SCOPES = [
	{ value: 'all', label: 'All' } as const,
	...MEDIA.map(value => ({ value, label: MEDIUM_NAMES[value].pluralLabel }))
]

export const formatMinutes = (total: number) => {
	const hours = Math.floor(total / 60)
	const minutes = total % 60
	return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ')
}

export const workLength = ({ medium, runtimeMin, seasons, episodeMin, pages }: Work) => {
	if (medium === 'film') return runtimeMin ? formatMinutes(runtimeMin) : null
	if (medium === 'book') return pages ? counted(pages, 'page') : null
	if (seasons) return counted(seasons, 'season')
	return episodeMin ? `${episodeMin} min episodes` : null
}

/** "Film · 2011 · 1 h 40 min" */
export const workFacts = (work: Work) =>
	dotted(MEDIUM_NAMES[work.medium].label, work.year, workLength(work))

export const genreLabels = ({ genres, medium }: Work) =>
	genres.map(genre => genreLabel(genre, medium))
