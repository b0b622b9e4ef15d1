import type { Genre } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { leadingCast, mainCreators } from '../kinship.ts'
import { listForms, omitImpliedTopics } from './formWords.ts'
import { kindOf, plainNounOf } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import type { NoteSubject } from './reason.ts'
import { fewTopics, sureTopicsOf } from './themeWords.ts'

const MIN_RATING_TO_PRAISE = 7.5
const MIN_RATING_COUNT_TO_PRAISE = 10_000

/** As much praise as the figures bear out: nothing, or a few words to go before a noun. */
export const praiseOf = ({ pick, work }: NoteSubject) => {
	const isKnown = pick.popularity >= 0.6 && (work.ratingCount ?? 0) >= MIN_RATING_COUNT_TO_PRAISE
	const isAdmired = pick.acclaim >= 0.5 && (work.rating ?? 0) >= MIN_RATING_TO_PRAISE
	if (isAdmired) return isKnown ? 'widely admired' : 'highly rated'
	if (!isKnown) return ''
	return work.medium === 'book' ? 'widely read' : 'widely seen'
}

/** "by Ada Marsh" or "with Ivo Penn and Una Voss". */
export const billingOf = (work: CatalogueWork, alreadySaid = '') => {
	const isNew = (name: string) => !alreadySaid.includes(name)
	const stars = listOf(leadingCast(work).slice(0, 2).filter(isNew))
	const makers = listOf(mainCreators(work).filter(isNew))
	if (stars) return `with ${stars}`
	return makers && `${work.medium === 'book' ? 'by' : 'from'} ${makers}`
}

/** The billing that a note may add to a premise. Sources often give a series the wrong cast. */
export const getOptionalBilling = (work: CatalogueWork, alreadySaid: string) =>
	work.medium === 'series' && !work.pitch ? '' : billingOf(work, alreadySaid)

const NOTABLE_PAGE_COUNTS = { short: 180, long: 700 }

/** A book's year may be that of an edition, so its length is given instead, if that is unusual. */
const describeYearOrLength = ({ medium, pages, year }: CatalogueWork) => {
	if (medium !== 'book') return year
	const { short, long } = NOTABLE_PAGE_COUNTS
	return pages && (pages <= short || pages >= long) ? `${pages.toLocaleString('en-GB')}-page` : null
}

/** Only a book's figures are quoted, since those of a film may be estimates. */
const describeRating = ({ medium, rating, ratingCount }: CatalogueWork) => {
	if (medium !== 'book' || !rating || !ratingCount) return ''
	if (rating < MIN_RATING_TO_PRAISE || ratingCount < MIN_RATING_COUNT_TO_PRAISE) return ''
	const readerCount = ratingCount.toLocaleString('en-GB', {
		maximumSignificantDigits: 2,
		notation: ratingCount < 1_000_000 ? 'standard' : 'compact',
		compactDisplay: 'long'
	})
	return `rated ${rating.toFixed(1)} out of 10 by about ${readerCount} readers`
}

/** A fact for a book of which little else can be said. */
const describeExtraFact = (work: CatalogueWork) =>
	work.medium === 'book' && work.franchise?.position === 1
		? 'the first in a series'
		: describeRating(work)

const GENERIC_NOUNS = ['book', 'film', 'novel', 'series', 'story', 'work']
/** Enough letters to tell words apart, and few enough to match "romance" with "romantic". */
const STEM_LENGTH = 5

const sharesWord = (noun: string, text: string) =>
	noun
		.split(' ')
		.filter(word => word.length > 2 && !GENERIC_NOUNS.includes(word))
		.some(word => text.includes(` ${word.slice(0, STEM_LENGTH)}`))

/**
 * A noun phrase of plain facts, for a work with no pitch and no usable summary. It repeats nothing
 * from `reason`, and calls the work only what `genres` allow, so that the two cannot disagree.
 */
export const describeFromFacts = (
	subject: NoteSubject,
	reason: string,
	genres?: readonly Genre[]
) => {
	const { work } = subject
	const unsaid = (words: string) => !reason.includes(words)
	const form = listForms(work, genres).find(({ noun }) => !sharesWord(noun, reason))
	const kind = kindOf(work, genres)
	const noun = form?.noun ?? (sharesWord(kind, reason) ? plainNounOf(work) : kind)
	const topics = listOf(fewTopics(omitImpliedTopics(sureTopicsOf(work), form).filter(unsaid)))
	const praise = [praiseOf(subject)].find(unsaid)
	const extraFact = topics || (form && praise) ? '' : describeExtraFact(work)
	const billing =
		billingOf(work, reason) || (work.episodeMin && `in ${work.episodeMin}-minute episodes`)
	const phrase = [
		!extraFact && praise,
		describeYearOrLength(work),
		noun,
		topics && `about ${topics}`
	]
		.filter(Boolean)
		.join(' ')
	const description = withArticle(billing ? `${phrase}${topics ? ',' : ''} ${billing}` : phrase)
	return extraFact ? `${description}, ${extraFact}` : description
}
