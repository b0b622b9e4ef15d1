import type { Tone } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { isFactual } from './genreWords.ts'
import { oncePerWork } from './oncePerWork.ts'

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
	`ambition belonging childhood class community courage duty faith fate freedom friendship grief guilt
	honour identity justice kindness loneliness loyalty marriage memory money nature philosophy politics power
	psychology redemption religion science travel trauma`.split(/\s+/)
)

export const isBroad = (topic: string) => BROAD.has(topic)

/** A book's keywords are readers' shelves, the most used first. The later ones are unreliable. */
const RELIABLE_SHELF_COUNT = 2

/** An imported story's tags are loose, so its summary must bear out the doubtful ones. Broad ones come last. */
export const sureTopicsOf = oncePerWork(work => {
	const isTrusted = work.pitch !== null || isFactual(work)
	const keywords = work.keywords.slice(0, work.medium === 'book' ? RELIABLE_SHELF_COUNT : undefined)
	const reliable = topicsOf({ ...work, keywords }).filter(topic => !isBroad(topic))
	return topicsOf(work)
		.filter(
			topic =>
				isTrusted || reliable.includes(topic) || work.summary.includes(topic.replace('ship', ''))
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
