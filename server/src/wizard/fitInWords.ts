import {
	genreLabel,
	SUBCATEGORIES,
	type Recommendation,
	type WizardAnswers,
	type Work
} from '@tercet/contract'
import { unique } from '../platform/lists.ts'
import { listOf } from '../recommend/notes/prose.ts'

const WORTH_SPARING_MINUTES = 15

/** What the work does beyond meeting the request, which every result does. The most telling first. */
const remarksOn = (work: Work, request: WizardAnswers) => {
	const { maxRuntimeMin = 0, maxSeasons = 0, maxEpisodeMin } = request
	const chosenGenres = unique(request.genres)
	const chosenSubcategories = unique(request.subcategories ?? [])
	const genres = chosenGenres.filter(id => work.genres.includes(id))
	const subcategories = chosenSubcategories.filter(id => work.subcategories.includes(id))
	const spare = maxRuntimeMin - (work.runtimeMin ?? Infinity)

	const remarks: string[] = []
	// A row shows a series' seasons, so this is the only sign that it meets the limit.
	if (maxEpisodeMin && work.episodeMin) remarks.push(`Episodes of ${work.episodeMin} minutes`)
	if (chosenSubcategories.length > 1) {
		remarks.push(listOf(subcategories.map(id => SUBCATEGORIES[id].label)))
	}
	if (genres.length > 1) {
		const hasAll = genres.length === chosenGenres.length
		if (hasAll) remarks.push(genres.length === 2 ? 'Both genres' : 'Every genre you chose')
		remarks.push(`${listOf(genres.map(id => genreLabel(id, work.medium)))} at once`)
	}
	if (spare >= WORTH_SPARING_MINUTES && spare <= maxRuntimeMin / 3) {
		remarks.push(`${spare} minutes to spare`)
	}
	if (maxSeasons > 1 && work.seasons === 1) remarks.push('Just one season')
	return remarks
}

/** Opens each reason with how the work fits the request, if no row above has said the same. */
export const withFit = (results: Recommendation[], request: WizardAnswers) => {
	const said = new Set<string>()
	return results.map(({ work, reason }) => {
		const remark = remarksOn(work, request).find(each => !said.has(each))
		if (!remark) return { work, reason }
		said.add(remark)
		return { work, reason: `${remark}. ${reason}` }
	})
}
