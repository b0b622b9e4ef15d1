import { type Genre, SUBCATEGORIES, type Subcategory } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'

/** Subcategories that say what a work is: "another whodunit". */
const NOUNS: Partial<Record<Subcategory, string>> = {
	'adult-animation': 'animation for adults',
	aliens: 'alien story',
	'alternate-history': 'alternate history',
	anime: 'anime',
	buddy: 'buddy story',
	'coming-of-age': 'coming-of-age story',
	competition: 'contest',
	'cosy-mystery': 'cosy mystery',
	courtroom: 'legal drama',
	cyberpunk: 'cyberpunk story',
	'dark-comedy': 'dark comedy',
	detective: 'detective story',
	disaster: 'disaster story',
	dystopia: 'dystopia',
	'epic-fantasy': 'epic fantasy',
	espionage: 'spy story',
	'fairy-tale': 'fairy tale',
	'family-saga': 'family saga',
	'folk-horror': 'folk horror story',
	gangster: 'gangster story',
	'ghost-story': 'ghost story',
	gothic: 'Gothic tale',
	heist: 'heist story',
	magic: 'tale of magic',
	'magical-realism': 'work of magical realism',
	memoir: 'memoir',
	'mind-bender': 'mind-bender',
	mockumentary: 'mockumentary',
	musical: 'musical',
	'neo-noir': 'modern noir',
	'neo-western': 'modern western',
	noir: 'noir',
	parody: 'parody',
	'period-drama': 'period piece',
	'picture-book': 'picture book',
	'police-procedural': 'police procedural',
	'post-apocalyptic': 'post-apocalyptic story',
	'psychological-horror': 'psychological horror story',
	'psychological-thriller': 'psychological thriller',
	quest: 'quest',
	'road-trip': 'road story',
	'romantic-comedy': 'romantic comedy',
	satire: 'satire',
	'serial-killer': 'serial-killer story',
	sitcom: 'sitcom',
	slasher: 'slasher',
	'slice-of-life': 'slice of life',
	space: 'space story',
	'space-opera': 'space opera',
	superhero: 'superhero story',
	supernatural: 'supernatural tale',
	'talking-animals': 'animal tale',
	'true-crime': 'true-crime story',
	'true-story': 'true story',
	'urban-fantasy': 'urban fantasy',
	vampires: 'vampire story',
	whodunit: 'whodunit',
	zombies: 'zombie story'
}

/** Verb phrases that replace the noun in turn, for the forms that can fill one person's month. */
const PREDICATES: Partial<Record<Subcategory, string[]>> = {
	aliens: ['brings humans and aliens face to face', 'imagines that we are not alone'],
	buddy: ['throws unlikely companions together', 'runs on a mismatched partnership'],
	'coming-of-age': ['is about growing up', 'deals with growing pains'],
	'dark-comedy': ['finds comedy in grim places', 'has a mordant sense of humour'],
	detective: ['puts a detective on the case', 'follows an investigation'],
	dystopia: ['imagines a society gone wrong'],
	espionage: ['moves among spies', 'is set in the world of espionage'],
	magic: ['has magic in it', 'is touched by enchantment'],
	memoir: ['is told by the person who lived it', 'is a first-hand account'],
	'mind-bender': ['plays games with reality', 'sets you a puzzle to untangle'],
	'neo-noir': ['brings noir up to date', 'works in the noir tradition'],
	'period-drama': [
		'is set in another age',
		'takes you into the past',
		'brings an earlier era to life'
	],
	'police-procedural': ['follows the police at work', 'sees a case from the police’s side'],
	'psychological-horror': ['finds its horror in the mind', 'works on the nerves'],
	'psychological-thriller': ['finds its suspense inside people’s heads'],
	'romantic-comedy': ['plays love for laughs', 'finds the comedy in falling for someone'],
	'serial-killer': ['has a serial killer in it', 'involves a string of murders'],
	space: ['leaves Earth behind'],
	supernatural: [
		'crosses into the supernatural',
		'has a streak of the uncanny',
		'stirs up unearthly forces'
	],
	'true-story': ['draws on real events', 'has real people behind it', 'is rooted in fact'],
	whodunit: ['invites you to guess the culprit']
}

/** "A buddy story about friendship" says one thing twice. */
const IMPLIED_TOPICS: Partial<Record<Subcategory, string[]>> = {
	aliens: ['first contact'],
	buddy: ['friendship'],
	'coming-of-age': ['childhood'],
	gangster: ['the Mafia'],
	magic: ['witches'],
	'road-trip': ['travel'],
	space: ['astronauts']
}

/** These say when or whether a story happened, and nothing of what it is like. */
const WEAK_FORMS: Subcategory[] = ['period-drama', 'true-story']

const GENRES_OF_TRUE_STORIES: Genre[] = ['biography', 'history', 'war', 'crime']

/** Sources tag as true any story that an anecdote inspired, so an import's genres must agree. */
const isCredible = (id: Subcategory, { pitch, genres }: CatalogueWork) =>
	id !== 'true-story' ||
	pitch !== null ||
	genres.some(genre => GENRES_OF_TRUE_STORIES.includes(genre))

/** The forms that `work` can be called. Given `genres`, only the forms that are chiefly of those. */
export const listForms = (work: CatalogueWork, genres?: readonly Genre[]) =>
	work.subcategories.flatMap(id => {
		const noun = NOUNS[id]
		const isOfGenres = genres?.some(genre => SUBCATEGORIES[id].genres[0] === genre) ?? true
		if (!noun || !isOfGenres || !isCredible(id, work)) return []
		return {
			noun,
			predicates: PREDICATES[id] ?? [],
			impliedTopics: IMPLIED_TOPICS[id] ?? [],
			isWeak: WEAK_FORMS.includes(id)
		}
	})

export type Form = ReturnType<typeof listForms>[number]

export const omitImpliedTopics = (topics: readonly string[], form: Form | undefined) =>
	topics.filter(topic => !form?.impliedTopics.includes(topic))
