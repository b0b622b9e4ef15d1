import type { Library } from '../language/language.ts'
import { genreMask } from '../recommend/masks.ts'
import { mediumOf } from '../recommend/workIndex.ts'
import type { Query } from './query.ts'
import { detailOf, weightFor, WEIGHTS } from './weights.ts'

const YEARS_MISREMEMBERED = 4
const FORMS = genreMask(['animation', 'documentary', 'nonfiction'])
const FOR_THE_YOUNG = genreMask(['family', 'young-adult'])

/** How likely a work is before its words are read: by its title, its fame and the hints. */
export const createPrior = ({ index, text }: Library, query: Query) => {
	const { medium, years, genres, deniedGenres, deniedTones, isAboutTheYoung, nationality, titles } =
		query
	const detail = detailOf(query)
	const weights = {
		popularity: weightFor(query, WEIGHTS.popularity),
		years: weightFor(query, WEIGHTS.years),
		genre: weightFor(query, WEIGHTS.genre),
		nationality: nationality && weightFor(query, WEIGHTS.nationality)
	}
	const titleStrengths = new Float32Array(index.ids.length)
	for (const [row, strength] of titles) titleStrengths[row] = strength

	return (row: number) => {
		const year = index.year[row] ?? 0
		const own = index.genres[row] ?? 0
		const popularity = index.popularity[row] ?? 0
		const yearsOut = years ? Math.max(years.from - year, year - years.to, 0) : 0
		const isOtherMedium = medium !== undefined && medium !== mediumOf(index, row)
		const fame = isOtherMedium || yearsOut > 1 ? 0 : popularity
		const isForAdults = row >= index.spans.book.start && !(own & FOR_THE_YOUNG)
		const isDenied = own & deniedGenres || (index.tones[row] ?? 0) & deniedTones
		const ifDescribed =
			(own & FORMS & ~genres ? WEIGHTS.unsaidForm : 0) +
			(isAboutTheYoung && isForAdults ? WEIGHTS.bookForAdults : 0) +
			WEIGHTS.length * (text.logLengths[row] ?? 0)
		return (
			(titleStrengths[row] ?? 0) * (WEIGHTS.title + WEIGHTS.famousTitle * fame) +
			weights.popularity * Math.sqrt(popularity) +
			weights.years / (1 + yearsOut / YEARS_MISREMEMBERED) +
			(own & genres ? weights.genre : 0) +
			(isDenied ? WEIGHTS.denied : 0) +
			(text.nationalities[row] === nationality ? weights.nationality : 0) +
			(isOtherMedium ? WEIGHTS.otherMedium : 0) +
			((index.earlierPart[row] ?? -1) >= 0 ? WEIGHTS.sequel : 0) +
			detail * ifDescribed
		)
	}
}
