import {
	genreLabel,
	rankGenres,
	type Genre,
	type GenreWeights,
	type Medium,
	type Tone
} from '@tercet/contract'
import { genreMask, toneMask } from '../../recommend/masks.ts'
import { capitalised } from '../../recommend/notes/prose.ts'
import { shareOf, type MarkedWork } from './marks.ts'

/** So many works are dramas that the word describes someone only when it leads by a long way. */
const DRAMA_DISCOUNT = 0.6
const TONE_SHARE = 0.4
const CLOSE_SECOND = 0.7

/** The tones that read well before a genre, each with the genres of which it says nothing new. */
const ADJECTIVES: [Tone, ...Genre[]][] = [
	['dark'],
	['cosy'],
	['cerebral'],
	['gritty'],
	['epic'],
	['bittersweet'],
	['whimsical'],
	['dreamlike'],
	['eerie'],
	['quirky'],
	['twisty'],
	['stylish'],
	['witty', 'comedy'],
	['bleak'],
	['gentle'],
	['warm'],
	['uplifting'],
	['nostalgic'],
	['atmospheric'],
	['reflective', 'poetry'],
	['romantic', 'romance']
]

const GENRE_WORDS: Partial<Record<Genre, string>> = {
	family: 'family-story',
	reality: 'reality-TV',
	war: 'war-story',
	'young-adult': 'young-adult'
}

/** The first that covers enough of their works. */
const ROLES: { role: string; media: Medium[]; share: number }[] = [
	{ role: 'reader', media: ['book'], share: 0.6 },
	{ role: 'filmgoer', media: ['film'], share: 0.7 },
	{ role: 'series fan', media: ['series'], share: 0.7 },
	{ role: 'viewer', media: ['film', 'series'], share: 0.8 }
]

/** The genres in the order in which they set someone apart. */
export const tellingGenres = (weights: GenreWeights) =>
	rankGenres({ ...weights, drama: (weights.drama ?? 0) * DRAMA_DISCOUNT })

const prevailingTone = (works: MarkedWork[], genre: Genre) =>
	ADJECTIVES.filter(([, ...obviousFor]) => !obviousFor.includes(genre))
		.map(([tone]) => ({ tone, mask: toneMask([tone]) }))
		.map(({ tone, mask }) => ({ tone, count: works.filter(work => work.tones & mask).length }))
		.filter(({ count }) => count >= Math.max(2, works.length * TONE_SHARE))
		.sort((a, b) => b.count - a.count)[0]?.tone

/** "Dark-mystery reader": their genre, its prevailing tone, and how they take it. */
export const writeLabel = (enjoyed: MarkedWork[], weights: GenreWeights, lead: Genre) => {
	const mask = genreMask([lead])
	const works = enjoyed.filter(work => work.genres & mask)
	const role =
		ROLES.find(({ media, share }) => shareOf(works, work => media.includes(work.medium)) >= share)
			?.role ?? 'devotee'
	const wordFor = (genre: Genre) =>
		GENRE_WORDS[genre] ?? genreLabel(genre, role === 'reader' ? 'book' : undefined).toLowerCase()

	const word = wordFor(lead)
	const tone = prevailingTone(works, lead)
	if (tone) return capitalised(`${tone}${/[ -]/.test(word + role) ? ' ' : '-'}${word} ${role}`)

	const [first, second] = tellingGenres(weights)
	const isClose =
		first && second && second.genre !== 'drama' && second.weight >= first.weight * CLOSE_SECOND
	return capitalised(isClose ? `${word} and ${wordFor(second.genre)} ${role}` : `${word} ${role}`)
}
