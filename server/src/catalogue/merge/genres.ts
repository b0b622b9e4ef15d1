import type { Genre } from '@tercet/contract'
import { uniqueBy } from '../../platform/lists.ts'
import type { Origin, Statement } from './record.ts'

/** How far each source is believed, and how much less for each later place in its list. */
const VOTERS: Partial<Record<Origin, { weight: number; decay: number }>> = {
	goodreads: { weight: 4, decay: 0.8 },
	tmdb: { weight: 1.3, decay: 0.85 },
	wikipedia: { weight: 1.3, decay: 0.95 },
	justwatch: { weight: 0.9, decay: 0.85 },
	// These two list genres by the alphabet.
	imdb: { weight: 0.9, decay: 1 },
	octopus: { weight: 0.9, decay: 1 }
}

const OTHER_VOTER = { weight: 1, decay: 0.95 }

/** Half of all films are called dramas, whereas "documentary" settles what a work is. */
const TELLING: Partial<Record<Genre, number>> = {
	documentary: 1.8,
	reality: 1.8,
	animation: 1.7,
	western: 1.2,
	horror: 1.2,
	'science-fiction': 1.1,
	drama: 0.8
}

/** A stray one turns a war film into a documentary, so most sources must agree, or half if it leads. */
const FACTUAL: Genre[] = ['documentary', 'reality']

/** One word of a blurb or a wrong category gives these, so readers' shelves must agree if there are any. */
const UNRELIABLE_SHOP_GENRES: Genre[] = ['comedy', 'horror', 'mystery', 'nonfiction']

const MENTIONS_WAR = /\b(?:wars?|wartime|ww\w+|soldiers?|army|military|marines|troops|battles?)\b/i

/** For a series, JustWatch's "war" means "war and politics", so another source or a summary must agree. */
const supportsWar = ({ origin, medium, genres, summary = '' }: Statement) =>
	MENTIONS_WAR.test(summary) ||
	(genres?.includes('war') === true && (origin !== 'justwatch' || medium !== 'series'))

/** The share of the leading genre's votes that the first, second, third and fourth need. */
const SHARE_NEEDED = [0, 0.25, 0.3, 0.6]

/** The few genres that sources agree on, the most defining first. */
export const voteOnGenres = (statements: Statement[]) => {
	const voters = uniqueBy(
		statements.filter(({ genres }) => genres?.length),
		({ origin }) => origin
	)
	const votes = new Map<Genre, number>()
	for (const { origin, genres = [] } of voters) {
		const { weight, decay } = VOTERS[origin] ?? OTHER_VOTER
		genres.forEach((genre, place) =>
			votes.set(genre, (votes.get(genre) ?? 0) + weight * decay ** place)
		)
	}
	for (const genre of FACTUAL) {
		const backers = voters.filter(({ genres }) => genres?.some(each => FACTUAL.includes(each)))
		const leads = backers.some(({ genres }) => genres?.[0] === genre)
		if (backers.length * 2 + Number(leads) <= voters.length) votes.delete(genre)
	}
	const shelfGenres = voters.find(({ origin }) => origin === 'goodreads')?.genres
	for (const genre of UNRELIABLE_SHOP_GENRES) {
		if (shelfGenres && !shelfGenres.includes(genre)) votes.delete(genre)
	}
	if (votes.has('war') && !statements.some(supportsWar)) votes.delete('war')
	const most = Math.max(...votes.values())
	const chosen: Genre[] = []
	const strength = ([genre, count]: [Genre, number]) => count * (TELLING[genre] ?? 1)
	for (const [genre, count] of [...votes].sort((a, b) => strength(b) - strength(a))) {
		if (count / most >= (SHARE_NEEDED[chosen.length] ?? Infinity)) chosen.push(genre)
	}
	// Whom a cartoon is for matters more than a fourth theme does.
	const isForChildren = chosen.includes('animation') && votes.has('family')
	return isForChildren && !chosen.includes('family')
		? [...chosen.slice(0, 3), 'family' as const]
		: chosen
}
