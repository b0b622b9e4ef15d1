import { GENRES, genreLabel, SUBCATEGORIES, type Genre } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { unique } from '../../platform/lists.ts'

const OTHER_NAMES: Partial<Record<Genre, string[]>> = {
	animation: ['cartoon'],
	family: ['kids'],
	'science-fiction': ['science fiction', 'scifi'],
	'young-adult': ['YA', 'teen']
}

export const subjectsOf = ({ keywords, subcategories }: CatalogueWork) => [
	...keywords,
	...subcategories.map(id => SUBCATEGORIES[id].label)
]

export const genreNamesOf = ({ genres, medium }: CatalogueWork) =>
	unique(
		genres.flatMap(id => [GENRES[id].label, genreLabel(id, medium), ...(OTHER_NAMES[id] ?? [])])
	)

export const titlesOf = ({ title, alternativeTitles }: CatalogueWork) => [
	title,
	...alternativeTitles
]

/** What a work can be found by, and how many mentions in a summary each is worth. */
export const fieldsOf = (work: CatalogueWork) => [
	{ weight: 2, isPhrases: true, texts: [work.title, work.franchise?.name ?? ''] },
	{ weight: 1, isPhrases: true, texts: work.alternativeTitles },
	{ weight: 3, isPhrases: true, texts: work.creators },
	{ weight: 1.5, isPhrases: true, texts: work.cast },
	{ weight: 1.5, isPhrases: true, texts: subjectsOf(work) },
	{ weight: 1.5, isPhrases: false, texts: [...genreNamesOf(work), ...work.tones] },
	{ weight: 1, isPhrases: false, texts: [work.summary, work.pitch ?? '', ...work.otherSummaries] }
]
