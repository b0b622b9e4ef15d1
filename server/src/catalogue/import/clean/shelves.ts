import { GENRE_IDS, type Genre } from '@tercet/contract'
import { unique } from '../../../platform/lists.ts'

// Most shelves say who owns a book or when they read it, so only those named here are read.

const words = (text: string) => text.trim().split(/\s+/)

const GENRE_SHELVES: Partial<Record<Genre, string[]>> = {
	adventure: words('adventure action-adventure'),
	biography: words('biography memoir memoirs autobiography biographies'),
	classics: words('classics clàssics classic'),
	comedy: words('humor humour comedy funny satire'),
	comics: words('graphic-novels comics cómics graphic-novel manga'),
	crime: words('crime crime-fiction true-crime detective noir'),
	drama: words(
		'literary-fiction literature contemporary-fiction general-fiction literary drama plays'
	),
	family: words('childrens children children-s children-s-books kids picture-books middle-grade'),
	fantasy: words('fantasy urban-fantasy paranormal magical-realism'),
	history: words('historical-fiction historical history historical-romance'),
	horror: words('horror'),
	music: words('music'),
	mystery: words('mystery mysteries'),
	nonfiction: words('non-fiction nonfiction'),
	poetry: words('poetry poems'),
	romance: words('romance contemporary-romance paranormal-romance historical-romance chick-lit'),
	'science-fiction': words('science-fiction sci-fi scifi dystopia dystopian'),
	thriller: words('thriller suspense thrillers espionage'),
	war: words('war wwii world-war-ii ww2 military-history'),
	western: words('western westerns'),
	'young-adult': words('young-adult ya teen')
}

/** Shelves that make good keywords. Those after a slash are other spellings. */
const THEMES = words(`
	abuse addiction africa african-american aliens alternate-history american-history ancient-history
	angels animals anthropology art arthurian australia biology buddhism business cats china
	christianity/christian christmas civil-rights civil-war cold-war college coming-of-age cooking
	cosy-mystery/cozy-mystery/cozy-mysteries courtroom/legal-thriller/legal cyberpunk death demons
	detective dogs dragons drugs dystopia/dystopian economics education enemies-to-lovers environment
	epic-fantasy/high-fantasy erotica espionage/spy essays evolution existentialism fairies/fae/faeries
	fairy-tale/fairy-tales/fairytales family-saga feminism finance food france friendship ghosts gothic
	grief health high-school holocaust immigration india ireland italy japan leadership lgbt/lgbtq/queer
	love-triangle mafia magic magical-realism manga medicine/medical medieval
	memoir/memoirs/autobiography mental-illness middle-east mythology nature neuroscience new-york noir
	parenting philosophy physics picture-book/picture-books pirates police-procedural politics
	post-apocalyptic psychological-thriller psychology race regency religion retelling/retellings
	road-trip robots royalty russia satire science self-help serial-killer/serial-killers
	shapeshifters/shifters short-stories slavery small-town sociology space space-opera spirituality
	sport/sports steampunk superhero/superheroes supernatural/paranormal survival technology time-travel
	travel true-crime tudors/tudor urban-fantasy vampires/vampire victorian vietnam werewolves witches
	world-war-i/wwi/ww1 world-war-ii/wwii/ww2 writing zombies
`)

const KEYWORD_BY_SHELF = new Map(
	THEMES.map(theme => theme.split('/')).flatMap(shelves =>
		shelves.map(shelf => [shelf, (shelves[0] ?? shelf).replaceAll('-', ' ')] as const)
	)
)

const READ_SHELVES = new Set([
	'fiction',
	...Object.values(GENRE_SHELVES).flat(),
	...KEYWORD_BY_SHELF.keys()
])

export const isMeaningfulShelf = (name: string) => READ_SHELVES.has(name)

const FACTUAL_ONLY = words('nonfiction biography')
const FICTION_ONLY = words('drama fantasy horror mystery romance science-fiction thriller western')

const SHARE_FOR_GENRE = 0.22
const SHARE_FOR_KEYWORD = 0.04

/** Takes how many readers put a book on each shelf. Shares are of its leading genre's readers. */
export const readShelves = (readers: Map<string, number>) => {
	const readersOf = (shelves: string[] = []) =>
		shelves.reduce((sum, shelf) => sum + (readers.get(shelf) ?? 0), 0)

	const isFactual = readersOf(GENRE_SHELVES.nonfiction) > readersOf(['fiction', 'fantasy'])
	const ranked = GENRE_IDS.filter(id => !(isFactual ? FICTION_ONLY : FACTUAL_ONLY).includes(id))
		.map(genre => ({ genre, count: readersOf(GENRE_SHELVES[genre]) }))
		.sort((a, b) => b.count - a.count)
	const leading = Math.max(ranked[0]?.count ?? 0, readersOf(['fiction']) / 4, 1)
	const genres = ranked
		.filter(({ count }) => count >= leading * SHARE_FOR_GENRE)
		.map(({ genre }) => genre)

	// On a classic, this shelf says where it was read.
	const isMisleading = (shelf: string) => shelf === 'high-school' && genres[0] !== 'young-adult'
	const keywords = [...readers]
		.filter(
			([shelf, count]) => count >= Math.max(3, leading * SHARE_FOR_KEYWORD) && !isMisleading(shelf)
		)
		.sort(([, a], [, b]) => b - a)
		.flatMap(([shelf]) => KEYWORD_BY_SHELF.get(shelf) ?? [])
	return { genres, keywords: unique(keywords) }
}
