import { subcategoriesUnder, SUBCATEGORY_IDS, type Genre, type Subcategory } from '@tercet/contract'
import { phrases, type Evidence } from './evidence.ts'
import { SUBCATEGORY_CUES } from './subcategoryCues.ts'

const MOST_SUBCATEGORIES = 4
/** A book's keywords are readers' shelves, the most used first. The later ones are mostly whims. */
const TELLING_SHELVES = 3
const LAST_YEAR_OF_CLASSIC_NOIR = 1964

type Test = (evidence: Evidence) => boolean

const isAny = ({ genres }: Evidence, ...wanted: Genre[]) =>
	wanted.some(genre => genres.includes(genre))

const isFactual: Test = work => isAny(work, 'documentary', 'nonfiction', 'reality')
const isFiction: Test = work => !isFactual(work)
const isNoir: Test = ({ keywords }) => keywords.some(keyword => keyword.endsWith('noir'))
const isClassicEra: Test = ({ year }) => year !== null && year <= LAST_YEAR_OF_CLASSIC_NOIR

/** Some readers shelve any biography as a memoir, so that shelf must lead or the summary agree. */
const isSelfWritten: Test = ({ keywords, plot }) =>
	keywords[0] === 'memoir' || /memoir|autobiograph/.test(plot)

/** Subcategories that follow from what a work is, whatever its summary says. */
const FOLLOWS_FROM: Partial<Record<Subcategory, Test>> = {
	anime: work => work.countries[0] === 'JP',
	noir: work => isNoir(work) && isClassicEra(work),
	'neo-noir': work => isNoir(work) && !isClassicEra(work),
	'romantic-comedy': work =>
		isFiction(work) && work.genres.slice(0, 2).sort().join() === 'comedy,romance',
	sitcom: work =>
		work.genres[0] === 'comedy' &&
		(work.episodeMin ?? Infinity) <= 30 &&
		work.genres.every(genre => ['comedy', 'family', 'romance'].includes(genre)) &&
		!/sketch|stand-?up|host|comedian|talk|variety|prank|news/.test(work.plot),
	'true-crime': work => isAny(work, 'crime'),
	'true-story': work => isAny(work, 'biography')
}

/** A novel that poses as a memoir is not one, nor is a documentary a "true story". */
const ONLY_IF: Partial<Record<Subcategory, Test>> = {
	'family-saga': work => !isAny(work, 'action'),
	memoir: work => work.medium === 'book' && isFactual(work) && isSelfWritten(work),
	musical: isFiction,
	'period-drama': isFiction,
	'psychological-thriller': ({ genres }) => genres[0] !== 'comedy' && genres[0] !== 'action',
	sitcom: work => work.medium === 'series',
	'slice-of-life': work => !isAny(work, 'crime', 'thriller', 'war'),
	'stand-up': work => work.medium !== 'book',
	'talking-animals': work =>
		isFiction(work) && (work.medium === 'book' || isAny(work, 'animation')),
	travel: isFactual,
	'true-crime': isFactual,
	'true-story': work => isFiction(work) && work.medium !== 'book'
}

const RULES = SUBCATEGORY_IDS.map(id => {
	const cues = SUBCATEGORY_CUES[id]
	return { id, keywords: cues.keywords ?? [], pattern: cues.phrases ? phrases(cues.phrases) : null }
})

const rulesByGenres = new Map<string, typeof RULES>()

const rulesUnder = (genres: Genre[]) => {
	const key = genres.toSorted().join()
	const rules =
		rulesByGenres.get(key) ??
		subcategoriesUnder(genres).flatMap(id => RULES.filter(rule => rule.id === id))
	rulesByGenres.set(key, rules)
	return rules
}

/** A cue counts only in a work of one of the subcategory's genres: "alien" in a drama is a migrant. */
export const deriveSubcategories = (work: Evidence): Subcategory[] => {
	const tags = work.medium === 'book' ? work.keywords.slice(0, TELLING_SHELVES) : work.keywords
	const tagText = tags.join(', ')
	return rulesUnder(work.genres)
		.filter(({ id }) => ONLY_IF[id]?.(work) !== false)
		.map(({ id, keywords, pattern }) => {
			const isTagged = keywords.some(keyword => tags.includes(keyword)) || pattern?.test(tagText)
			const score =
				(FOLLOWS_FROM[id]?.(work) ? 3 : 0) + (isTagged ? 2 : 0) + (pattern?.test(work.plot) ? 1 : 0)
			return { id, score }
		})
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score)
		.slice(0, MOST_SUBCATEGORIES)
		.map(({ id }) => id)
}
