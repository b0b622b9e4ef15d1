import { GENRES, genreLabel, SUBCATEGORIES, type Genre, type Subcategory } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { unique } from '../../platform/lists.ts'
import { nationalityOf } from './nationalities.ts'

const OTHER_NAMES: Partial<Record<Genre, string[]>> = {
	animation: ['cartoon'],
	family: ['kids', 'children’s'],
	'science-fiction': ['science fiction', 'scifi'],
	'young-adult': ['YA', 'teen']
}

/** What people call a subcategory besides its label. */
const SUBCATEGORY_ALIASES: Partial<Record<Subcategory, string[]>> = {
	'artificial-intelligence': ['artificial intelligence'],
	courtroom: ['legal'],
	espionage: ['spy'],
	immigration: ['immigration'],
	medical: ['medical'],
	medieval: ['medieval'],
	mythology: ['mythology'],
	'post-apocalyptic': ['post-apocalyptic'],
	'romantic-comedy': ['rom-com', 'romcom'],
	'talking-animals': ['talking animals'],
	'true-story': ['real events'],
	'world-war-one': ['WW1', 'WWI'],
	'world-war-two': ['WW2', 'WWII']
}

const listSubcategoryAliases = ({ subcategories }: CatalogueWork) =>
	subcategories.flatMap(id => SUBCATEGORY_ALIASES[id] ?? [])

export const subjectsOf = (work: CatalogueWork) => [
	...work.keywords,
	...work.subcategories.map(id => SUBCATEGORIES[id].label),
	...nationalityOf(work)
]

export const namesOf = (genre: Genre) => [GENRES[genre].label, ...(OTHER_NAMES[genre] ?? [])]

const genreNamesOf = ({ genres, medium }: CatalogueWork) =>
	unique(genres.flatMap(genre => [...namesOf(genre), genreLabel(genre, medium)]))

export const titlesOf = ({ title, alternativeTitles }: CatalogueWork) => [
	title,
	...alternativeTitles
]

interface Field {
	kind: 'names' | 'subjects' | 'prose'
	/** How many mentions in a summary one mention here is worth. */
	weight: number
	texts: string[]
}

/** What a work can be found by. */
export const fieldsOf = (work: CatalogueWork): Field[] => [
	{ weight: 2, kind: 'names', texts: [work.title, work.franchise?.name ?? ''] },
	{ weight: 1, kind: 'names', texts: work.alternativeTitles },
	{ weight: 3, kind: 'names', texts: work.creators },
	{ weight: 1.5, kind: 'names', texts: work.cast },
	{ weight: 1.5, kind: 'subjects', texts: [...subjectsOf(work), ...listSubcategoryAliases(work)] },
	{ weight: 1.5, kind: 'prose', texts: [...genreNamesOf(work), ...work.tones] },
	{ weight: 1, kind: 'prose', texts: [work.summary, work.pitch ?? '', ...work.otherSummaries] }
]
