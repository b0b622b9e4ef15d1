import { GENRE_IDS, type Genre } from '@tercet/contract'
import { groupBy } from '../../platform/lists.ts'
import { genreMask, toneMask } from '../../recommend/masks.ts'
import { genreName } from '../../recommend/notes/genreWords.ts'
import { tellingGenres } from './label.ts'
import { shareOf, weighGenres, type MarkedWork } from './marks.ts'

/** Fewer works than this show no habit. */
const FEWEST = 3
const MOST = 0.6
const CLEAR_GAP = 0.35
const MANY_GENRES = 8

const DARK = toneMask(['bleak', 'dark', 'eerie', 'gritty', 'scary', 'violent'])
const BRIGHT = toneMask(['cosy', 'funny', 'light', 'uplifting', 'whimsical'])

interface Habits {
	lead: Genre
	enjoyed: MarkedWork[]
	read: MarkedWork[]
	watched: MarkedWork[]
	dislikes: number
}

/** Words to follow "You", or nothing if they would not be true. */
type Observation = (habits: Habits) => string | false | undefined

const mostly = (works: MarkedWork[], holds: (work: MarkedWork) => unknown) =>
	works.filter(holds).length >= FEWEST && shareOf(works, holds) >= MOST

const isIn = (genre: Genre) => {
	const mask = genreMask([genre])
	return (work: MarkedWork) => (work.genres & mask) !== 0
}

const nameOfLead = ({ lead, read, watched }: Habits) => {
	const isRead = read.filter(isIn(lead)).length > watched.filter(isIn(lead)).length
	return genreName(lead, isRead ? 'book' : 'film')
}

const darkerSide: Observation = ({ read, watched }) => {
	const [books = [], screen = []] = [read, watched].map(works => works.filter(work => work.tones))
	if (books.length < FEWEST || screen.length < FEWEST) return false
	const isDark = (work: MarkedWork) => work.tones & DARK
	const gap = shareOf(books, isDark) - shareOf(screen, isDark)
	if (Math.abs(gap) < CLEAR_GAP) return false
	return gap > 0 ? 'read darker than you watch' : 'watch darker than you read'
}

const habitualGenre = (works: MarkedWork[]) => {
	const genre = tellingGenres(weighGenres(works))[0]?.genre
	return genre && works.filter(isIn(genre)).length >= FEWEST ? genre : undefined
}

const twoLives: Observation = ({ read, watched }) => {
	const [inBooks, onScreen] = [read, watched].map(habitualGenre)
	if (!inBooks || !onScreen || inBooks === onScreen) return false
	return `go to books for ${genreName(inBooks, 'book')} but to the screen for ${genreName(onScreen, 'film')}`
}

/** Genres that can flavour another. Action with adventure is too common a pair to remark on. */
const STREAKS: Genre[] = ['horror', 'romance', 'mystery', 'history', 'fantasy', 'comedy', 'crime']

const blend: Observation = habits => {
	const { lead, enjoyed } = habits
	const favourites = enjoyed.filter(isIn(lead))
	const streak = STREAKS.find(genre => genre !== lead && mostly(favourites, isIn(genre)))
	return streak && `go for ${nameOfLead(habits)} with a streak of ${streak}`
}

const loyalty: Observation = habits =>
	mostly(habits.enjoyed, isIn(habits.lead)) && `keep coming back to ${nameOfLead(habits)}`

const breadth: Observation = habits => {
	const genres = GENRE_IDS.filter(
		genre => habits.enjoyed.filter(isIn(genre)).length >= FEWEST
	).length
	return genres >= MANY_GENRES && `roam ${genres} genres with an eye for ${nameOfLead(habits)}`
}

const shade: Observation = ({ enjoyed }) => {
	if (mostly(enjoyed, ({ tones }) => tones & DARK)) return 'do not mind the dark'
	const isBright = ({ tones }: MarkedWork) => tones & BRIGHT && !(tones & DARK)
	return mostly(enjoyed, isBright) && 'keep to the sunny side'
}

const decade: Observation = ({ enjoyed }) => {
	const decades = groupBy(enjoyed, ({ year }) => year - (year % 10))
	const [start] =
		[...decades].find(([, { length }]) => length >= FEWEST && length > enjoyed.length / 2) ?? []
	return start ? `feel most at home in the ${start}s` : false
}

const bookLength: Observation = ({ read }) => {
	if (mostly(read, ({ pages }) => pages >= 450)) return 'are not afraid of a long book'
	return mostly(read, ({ pages }) => pages > 0 && pages <= 280) && 'like your books short'
}

const filmLength: Observation = ({ watched }) => {
	const films = watched.filter(({ medium }) => medium === 'film')
	if (mostly(films, ({ runtimeMin }) => runtimeMin > 130)) return 'like a film to take its time'
	const isBrisk = ({ runtimeMin }: MarkedWork) => runtimeMin > 0 && runtimeMin <= 100
	return mostly(films, isBrisk) && 'like a film over in 100 minutes'
}

const severity: Observation = ({ enjoyed, dislikes }) =>
	dislikes >= Math.max(FEWEST, enjoyed.length / 2) && 'know just what you do not like'

const TASTES = [darkerSide, twoLives, blend, loyalty, breadth]
const QUIRKS = [bookLength, filmLength, severity, shade, decade]

/** The most particular thing that holds of their taste, then a quirk if they have one. */
export const writeSentence = (enjoyed: MarkedWork[], lead: Genre, dislikes: number) => {
	const read = enjoyed.filter(({ medium }) => medium === 'book')
	const watched = enjoyed.filter(({ medium }) => medium !== 'book')
	const habits = { lead, enjoyed, read, watched, dislikes }
	const firstTrue = (observations: Observation[]) =>
		observations.map(observe => observe(habits)).find(words => typeof words === 'string')

	const taste = firstTrue(TASTES) ?? `lean towards ${nameOfLead(habits)}`
	const quirk = firstTrue(QUIRKS)
	return quirk ? `You ${taste}, and ${quirk}.` : `You ${taste}.`
}
