import type { CatalogueWork } from '../../catalogue/work.ts'
import { wordsOf } from './words.ts'

// prettier-ignore
const NATIONALITIES = Object.entries({
	AR: 'Argentinian', AU: 'Australian', BR: 'Brazilian', CA: 'Canadian', CN: 'Chinese', DE: 'German',
	DK: 'Danish', ES: 'Spanish', FR: 'French', GB: 'British', IE: 'Irish', IN: 'Indian',
	IR: 'Iranian', IT: 'Italian', JP: 'Japanese', KR: 'Korean', MX: 'Mexican', NG: 'Nigerian',
	NO: 'Norwegian', PL: 'Polish', RU: 'Russian', SE: 'Swedish', TH: 'Thai', TR: 'Turkish'
})

/** As a list of one or none. A Hollywood film is not French for having had French money. */
export const nationalityOf = ({ countries }: CatalogueWork) =>
	NATIONALITIES.filter(([code]) => code === countries[0] && !countries.includes('US')).map(
		([, name]) => name
	)

/** A number for the nationality that a text names, or 0. */
export const nationalityIn = (text: string) => {
	const words = wordsOf(text)
	return NATIONALITIES.findIndex(([, name]) => words.includes(name.toLowerCase())) + 1
}
