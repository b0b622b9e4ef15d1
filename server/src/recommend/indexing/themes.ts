import { SUBCATEGORY_IDS } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { adaptedStory, ownStory, themeKey, themesOf } from '../kinship.ts'
import { listAt, numberIn } from '../lists.ts'
import { countHolders, type Holder, indexTraits, type Traits } from './traits.ts'

interface ThemeReading {
	stated: number[]
	mentioned: number[]
	story: string | null
	borrows: boolean
}

/** A work with fewer keywords than this makes up the number from its summary. */
const ENOUGH_THEMES = 8
const SUMMARY_CHARACTERS = 700
/** "Submarine" is often a keyword where it is mentioned; "life" hardly ever is. */
const KEYWORD_SHARE_OF_MENTIONS = 0.12
/** Added to every work as if it had these too, so that one shared keyword is no perfect match. */
const UNKNOWN_THEMES = 2

/** A subcategory says more about a work than a keyword that is as rare. */
const SUBCATEGORY_WEIGHT = 1.8
/** A keyword rarer than this is more likely an accident than a taste. */
const RAREST_SHARE = 1 / 2000

const MOST_BORROWED = 6

/** An imported book has few tags and its film many, so the versions of a story lend to each other. */
const themesByStory = (works: readonly { themes: ThemeReading }[]) => {
	const lent = new Map<string, number[]>()
	// Books are the last rows, so theirs are lent first.
	for (const { story, stated } of works.map(work => work.themes).reverse()) {
		if (story) lent.set(story, [...(lent.get(story) ?? []), ...stated.slice(0, MOST_BORROWED)])
	}
	return lent
}

export const createThemeReader = () => {
	const numbers = new Map<string, number>()
	const spellings = new Map<string, number>()

	const numbersOf = (words: readonly string[]) => [
		...new Set(
			words.map(word => {
				const number = spellings.get(word) ?? numberIn(numbers, themeKey(word))
				spellings.set(word, number)
				return number
			})
		)
	]

	// Most stories have a friendship in them, so that one is no better than a keyword.
	const subcategories = new Set(numbersOf(SUBCATEGORY_IDS.filter(id => id !== 'friendship')))

	const read = (work: CatalogueWork): ThemeReading => {
		const stated = numbersOf(themesOf(work))
		const story = work.medium === 'book' ? ownStory(work) : adaptedStory(work)
		// A work with a pitch was tagged with care, and needs no more.
		const reading = { stated, mentioned: [], story, borrows: !work.pitch }
		if (stated.length >= ENOUGH_THEMES || !work.recommendable) return reading
		// Capitalised words are left out: most are the names of characters.
		const words = work.summary.slice(0, SUMMARY_CHARACTERS).match(/\b[a-z]{3,}\b/g)
		return { ...reading, mentioned: numbersOf(words ?? []) }
	}

	const index = (works: readonly (Holder & { themes: ThemeReading })[]): Traits => {
		const count = (kind: 'stated' | 'mentioned') =>
			countHolders(
				works.map(work => work.themes[kind]),
				numbers.size
			)
		const [timesStated, timesMentioned] = [count('stated'), count('mentioned')]
		const keywordShare = (theme: number) =>
			(timesStated[theme] ?? 0) / ((timesMentioned[theme] ?? 0) + 10)
		const lent = themesByStory(works)
		const lists = works.map(({ themes: { stated, mentioned, story, borrows } }) => {
			const offered = borrows && story ? [...new Set(lent.get(story))] : []
			const known = [
				...stated,
				...offered.filter(theme => !stated.includes(theme)).slice(0, MOST_BORROWED)
			]
			const telling = mentioned
				.filter(theme => keywordShare(theme) > KEYWORD_SHARE_OF_MENTIONS && !known.includes(theme))
				.sort((a, b) => keywordShare(b) - keywordShare(a))
			return [...known, ...telling.slice(0, ENOUGH_THEMES)]
		})
		// Squared inverse frequencies, scaled by each work's length, make likeness a TF-IDF cosine.
		const weigh = (theme: number, holderCount: number) => {
			const rarity = Math.log1p(works.length / (holderCount + RAREST_SHARE * works.length))
			return (subcategories.has(theme) ? SUBCATEGORY_WEIGHT * rarity : rarity) ** 2
		}
		const traits = indexTraits(works, { lists, traitCount: numbers.size }, weigh)
		const unknown = UNKNOWN_THEMES * Math.log1p(Math.sqrt(works.length)) ** 2
		const addWeight = (sum: number, theme: number) => sum + (traits.weights[theme] ?? 0)
		const scales = traits.scales.map(
			(_, row) => listAt(traits.ofWork, row).reduce(addWeight, unknown) ** -0.5
		)
		return { ...traits, scales }
	}

	return { read, index }
}
