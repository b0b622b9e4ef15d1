import type { CatalogueWork } from '../../catalogue/work.ts'
import { leadingCast, mainCreators } from '../kinship.ts'
import { kindOf, plainNounOf } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import type { NoteSubject } from './reason.ts'
import { fewTopics, formsOf, sureTopicsOf } from './themeWords.ts'

/** As much praise as the figures bear out: nothing, or a few words to go before a noun. */
export const praiseOf = ({ pick, work }: NoteSubject) => {
	const isKnown = pick.popularity >= 0.6 && (work.ratingCount ?? 0) >= 10_000
	const isAdmired = pick.acclaim >= 0.5 && (work.rating ?? 0) >= 7.5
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

/** A book's year may be that of an edition, so its length is given instead. */
const measureOf = ({ medium, pages, year }: CatalogueWork) =>
	medium === 'book' ? pages && `${pages}-page` : year

/** A noun phrase of plain facts, for a work with no pitch and no usable summary. */
export const describeFromFacts = (subject: NoteSubject, alreadySaid: string) => {
	const { work } = subject
	const unsaid = (words: string) => !alreadySaid.includes(words)
	const noun = [...formsOf(work), kindOf(work)].find(unsaid) ?? plainNounOf(work)
	const topics = listOf(fewTopics(sureTopicsOf(work).filter(unsaid)))
	const praise = [praiseOf(subject)].find(unsaid)
	const billing =
		billingOf(work, alreadySaid) || (work.episodeMin && `in ${work.episodeMin}-minute episodes`)
	const kind = [praise, measureOf(work), noun, topics && `about ${topics}`]
		.filter(Boolean)
		.join(' ')
	return withArticle(billing ? `${kind}${topics ? ',' : ''} ${billing}` : kind)
}
