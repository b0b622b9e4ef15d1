import type { CoverWork } from '../work'
import { BEBAS, FRAUNCES, INTER, lettersOf, measure } from './faces'
import { fit } from './fit'

/** Where each medium sets its title, in hundredths of the cover's width. */
export const TREATMENTS = {
	film: {
		face: BEBAS,
		align: 'center',
		left: 7,
		top: 10,
		width: 86,
		height: 37,
		largest: 27,
		smallest: 8
	},
	series: {
		face: INTER,
		align: 'left',
		left: 8,
		top: 13,
		width: 85,
		height: 35,
		largest: 19,
		smallest: 7
	},
	book: {
		face: FRAUNCES,
		align: 'center',
		left: 11,
		top: 10,
		width: 82,
		height: 37,
		largest: 19,
		smallest: 7
	}
} as const

export const CREDIT = { size: 4.6, tracking: 0.5, gap: 1.5, gapUnderDescenders: 3.2 }

// Of the three faces only Inter has Greek and Cyrillic, and it sits best beside a system font.
const BEYOND_LATIN = /[\u0370-\u1cff\u2e80-\ud7ff]/

export const setTitle = ({ medium, title }: Pick<CoverWork, 'medium' | 'title'>) => {
	const face = BEYOND_LATIN.test(title) ? INTER : TREATMENTS[medium].face
	return { face, ...fit(face === BEBAS ? title.toUpperCase() : title, face, TREATMENTS[medium]) }
}

/** The small line under the title. A name too long for it is left out rather than cut. */
export const creditOf = ({ medium, seasons, creators }: CoverWork) => {
	if (medium === 'series' && seasons) return seasons === 1 ? '1 SEASON' : `${seasons} SEASONS`
	const name = creators[0]?.toUpperCase() ?? ''
	const width = measure(name, INTER) * CREDIT.size + lettersOf(name).length * CREDIT.tracking
	return width <= TREATMENTS[medium].width ? name : ''
}
