import { SUBCATEGORIES, type Subcategory } from '@tercet/contract'
import { BY_SUBCATEGORY } from './cues/taxonomy'
import { chooseArt, type Art } from './design'
import { BLANK_WORK } from './work'

const artBySubcategory = new Map<Subcategory, Art>()

const createArt = (subcategory: Subcategory): Art => {
	const { label, genres } = SUBCATEGORIES[subcategory]
	const art = chooseArt({ ...BLANK_WORK, medium: 'film', title: label, genres })
	return { ...art, motif: BY_SUBCATEGORY[subcategory]?.[0] ?? art.motif }
}

/** Returns the same object on every call, so that a memoised picture is not drawn again. */
export const getSubcategoryArt = (subcategory: Subcategory) => {
	const art = artBySubcategory.get(subcategory) ?? createArt(subcategory)
	artBySubcategory.set(subcategory, art)
	return art
}
