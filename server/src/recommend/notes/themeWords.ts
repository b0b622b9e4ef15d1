import { type Genre, SUBCATEGORIES, type Subcategory, type Tone } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { isFactual } from './genreWords.ts'
import { oncePerWork } from './oncePerWork.ts'

/** Subcategories that say what a work is: "another whodunit". */
const FORMS: Partial<Record<Subcategory, string>> = {
	'adult-animation': 'animation for adults',
	aliens: 'tale of aliens',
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
	'true-story': 'story drawn from life',
	'urban-fantasy': 'urban fantasy',
	vampires: 'vampire story',
	whodunit: 'whodunit',
	zombies: 'zombie story'
}

// Only these themes are ever named. Raw keywords read badly, and some give the ending away.
const SAID_AS_THEY_ARE = `addiction, adoption, ageing, alienation, ambition, art,
	artificial intelligence, artists, assassins, astronauts, baseball, basketball, belonging, boxing,
	brothers, bullying, business, capitalism, censorship, chess, childhood, Christmas, civil rights,
	class, colonialism, community, con artists, conformity, corruption, courage, dance, dinosaurs,
	diplomacy, disability, divorce, dragons, duty, education, empire, evolution, exile, exploration,
	faith, fame, family secrets, fascism, fashion, fate, fatherhood, female friendship, feminism,
	first contact, first love, food, forbidden love, forgiveness, found family, free will, freedom,
	friendship, gambling, genius, greed, grief, guilt, Hollywood, honour, hubris, idealism, identity,
	imagination, immigration, immortality, isolation, jazz, jealousy, journalism, justice, kindness,
	language, leadership, loneliness, loyalty, marriage, martial arts, masculinity, memory,
	mental health, money, monsters, mortality, motherhood, musicians, nature, nuclear war, obsession,
	old age, paranoia, parenthood, philosophy, pirates, politics, poverty, power, prejudice,
	propaganda, psychology, racism, rebellion, redemption, regret, religion, revenge, revolution,
	rivalry, royalty, science, second chances, show business, siblings, sisters, slavery, solitude,
	sport, storytelling, surveillance, survival, technology, terrorism, time travel, trauma,
	travel, underdogs, wealth, witches`

const REWORDED = {
	'ancient world': 'the ancient world',
	'brother brother relationship': 'brothers',
	cia: 'the CIA',
	'cold war': 'the Cold War',
	conspiracy: 'conspiracy',
	'drug trade': 'the drug trade',
	'dysfunctional family': 'families at odds',
	'father and daughter': 'fathers and daughters',
	'father and son': 'fathers and sons',
	'father daughter relationship': 'fathers and daughters',
	'father son relationship': 'fathers and sons',
	frontier: 'the frontier',
	'high school': 'school life',
	hitman: 'hired killers',
	holocaust: 'the Holocaust',
	journalist: 'journalism',
	mafia: 'the Mafia',
	medical: 'medicine',
	medieval: 'the medieval world',
	'mother and daughter': 'mothers and daughters',
	'mother and son': 'mothers and sons',
	'mother daughter relationship': 'mothers and daughters',
	'mother son relationship': 'mothers and sons',
	mythology: 'myth',
	prison: 'life behind bars',
	robot: 'robots',
	seafaring: 'the sea',
	'sister sister relationship': 'sisters',
	'small town': 'small-town life',
	'star crossed': 'love against the odds',
	'vietnam war': 'the Vietnam War',
	'world war one': 'the First World War',
	'world war two': 'the Second World War'
}

const TOPICS = new Map([
	...SAID_AS_THEY_ARE.split(/,\s+/).map(topic => [topic.toLowerCase(), topic] as const),
	...Object.entries(REWORDED)
])

/** Given a genre, only the forms that are chiefly of it. */
export const formsOf = ({ subcategories }: CatalogueWork, genre?: Genre) =>
	subcategories
		.filter(id => !genre || SUBCATEGORIES[id].genres[0] === genre)
		.flatMap(id => FORMS[id] ?? [])

/** What a work is about, in words that can follow "about". */
export const topicsOf = ({ subcategories, keywords }: CatalogueWork) => {
	const topics = new Set<string>()
	for (const theme of [...subcategories, ...keywords]) {
		const topic = TOPICS.get(theme.toLowerCase().replaceAll('-', ' '))
		if (topic) topics.add(topic)
	}
	return [...topics]
}

/** Found in almost any story, if one looks. */
const BROAD = new Set(
	`ambition belonging childhood class community courage faith fate freedom friendship grief guilt
	identity justice kindness loneliness loyalty marriage memory money nature philosophy politics power
	psychology redemption religion science travel trauma`.split(/\s+/)
)

export const isBroad = (topic: string) => BROAD.has(topic)

/** An imported story's tags are loose, so its summary must bear out the broad ones. Those come last. */
export const sureTopicsOf = oncePerWork(work => {
	const isTrusted = work.pitch !== null || isFactual(work)
	return topicsOf(work)
		.filter(
			topic => isTrusted || !isBroad(topic) || work.summary.includes(topic.replace('ship', ''))
		)
		.sort((a, b) => Number(isBroad(a)) - Number(isBroad(b)))
})

/** One or two topics, and never two that would put "and" twice in a row. */
export const fewTopics = (topics: readonly string[]) => {
	const [first = '', second = ''] = topics
	const clash =
		`${first}${second}`.includes(' and ') || first.includes(second) || second.includes(first)
	return topics.slice(0, clash ? 1 : 2)
}

const UNTELLING: readonly Tone[] = ['exciting', 'funny', 'romantic', 'scary', 'sad', 'violent']

/** The first tone that suits a genre's name: nobody recommends "a funny comedy" or "a sad war film". */
export const tellingTone = (tones: readonly Tone[]) => tones.find(tone => !UNTELLING.includes(tone))

/** An import's tones are guessed from its genres, and would call any horror spoof dark, so it has none. */
export const tellingTones = ({ pitch, tones }: CatalogueWork) =>
	pitch ? tones.filter(tone => tellingTone([tone])) : []

/** "witty whodunit" or "dark, tense thriller", but not "dark dark comedy", nor five words in a row. */
export const qualified = (noun: string, tones: readonly Tone[]) => {
	const adjectives = tones.filter(tone => !noun.includes(tone)).slice(0, noun.includes(' ') ? 1 : 2)
	return `${adjectives.join(', ')} ${noun}`.trim()
}
