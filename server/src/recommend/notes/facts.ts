import type { CatalogueWork } from '../../catalogue/work.ts'
import { leadingCast, mainCreators } from '../kinship.ts'
import { genreNoun, mainGenre } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import { fewTopics, formsOf, topicsOf } from './themeWords.ts'

const seasonsOf = ({ seasons }: CatalogueWork) => {
	if (!seasons) return ''
	return seasons === 1 ? ', told in a single season' : `, which runs to ${seasons} seasons`
}

/** A sentence of plain facts, for a work with no pitch and no usable summary. */
export const describeFromFacts = (work: CatalogueWork, alreadySaid: string) => {
	const unsaid = (name: string) => !alreadySaid.includes(name)
	const makers = mainCreators(work).filter(unsaid)
	const stars = leadingCast(work)
		.filter(name => unsaid(name) && !makers.includes(name))
		.slice(0, 2)
	const nouns = [genreNoun(mainGenre(work.genres), work.medium), ...formsOf(work)]
	const noun = nouns.find(unsaid) ?? work.medium
	const topics = listOf(fewTopics(topicsOf(work).filter(unsaid)))
	// A book's year may be that of an edition, so its length is given instead.
	const measure = work.medium === 'book' ? work.pages && `${work.pages}-page` : work.year
	const kind = measure ? `${measure} ${noun}` : noun
	const by = makers.length > 0 ? ` by ${listOf(makers)}` : ''

	if (stars.length === 0)
		return `${withArticle(kind)}${by}${topics ? `, taking in ${topics}` : seasonsOf(work)}`
	if (work.medium === 'film' && makers.length > 0) {
		const direct = makers.length > 1 ? 'direct' : 'directs'
		return `${listOf(makers)} ${direct} ${listOf(stars)} in this ${kind}`
	}
	const star = stars.length > 1 ? 'star' : 'stars'
	return `${listOf(stars)} ${star} in this ${kind}${by}${seasonsOf(work)}`
}
