import { SUBCATEGORY_IDS } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { themeKey, themesOf } from '../kinship.ts'
import { listAt, numberIn } from '../lists.ts'
import { countHolders, type Holder, indexTraits, type Traits } from './traits.ts'

interface ThemeReading {
	stated: number[]
	mentioned: number[]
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

	const subcategories = new Set(numbersOf(SUBCATEGORY_IDS))

	const read = (work: CatalogueWork): ThemeReading => {
		const stated = numbersOf(themesOf(work))
		if (stated.length >= ENOUGH_THEMES || !work.recommendable) return { stated, mentioned: [] }
		// Capitalised words are left out: most are the names of characters.
		const words = work.summary.slice(0, SUMMARY_CHARACTERS).match(/\b[a-z]{3,}\b/g)
		return { stated, mentioned: numbersOf(words ?? []) }
	}

	const index = (works: readonly (Holder & { themes: ThemeReading })[]): Traits => {
		const count = (kind: keyof ThemeReading) =>
			countHolders(
				works.map(work => work.themes[kind]),
				numbers.size
			)
		const [timesStated, timesMentioned] = [count('stated'), count('mentioned')]
		const keywordShare = (theme: number) =>
			(timesStated[theme] ?? 0) / ((timesMentioned[theme] ?? 0) + 10)
		const lists = works.map(({ themes: { stated, mentioned } }) => [
			...stated,
			...mentioned
				.filter(theme => keywordShare(theme) > KEYWORD_SHARE_OF_MENTIONS && !stated.includes(theme))
				.sort((a, b) => keywordShare(b) - keywordShare(a))
				.slice(0, ENOUGH_THEMES)
		])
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
