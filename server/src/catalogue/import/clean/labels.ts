import { GENRE_IDS, type Genre } from '@tercet/contract'
import { groupBy, unique } from '../../../platform/lists.ts'

/** What sources call each genre, beside its own id. */
const OTHER_NAMES: Partial<Record<Genre, string[]>> = {
	action: ['action & adventure', 'martial arts', 'superhero', 'disaster'],
	adventure: ['action & adventure'],
	animation: ['animated', 'anime'],
	comedy: ['satire', 'panel show'],
	crime: ['noir', 'film-noir'],
	documentary: ['documentation'],
	drama: ['soap'],
	family: ['children', 'kids'],
	history: ['historical'],
	horror: ['slasher'],
	music: ['musical'],
	reality: ['reality-tv', 'game show', 'game-show'],
	'science-fiction': ['scifi', 'sci-fi', 'science fiction'],
	thriller: ['suspense', 'spy', 'espionage']
}

const NAMES = groupBy(
	GENRE_IDS.flatMap(genre => [genre, ...(OTHER_NAMES[genre] ?? [])].map(name => ({ name, genre }))),
	({ name }) => name
)

/** Names above that say more than their genre does, and so stay as keywords. */
const NARROWER = new Set([
	...['anime', 'disaster', 'espionage', 'film-noir', 'game show', 'martial arts', 'musical'],
	...['noir', 'satire', 'slasher', 'spy', 'superhero']
])

const NOT_A_THEME = new RegExp(
	[
		'stinger$|nudity|^based on (?!true)|\\b(?:director|movie|cinema)$|^(?:independent|cult|silent|short) film$',
		'^(?:3d|imax|cgi|sequel|prequel|remake|reboot|spin off|short|silent|independent|foreign|european)$',
		'^(?:live action|performance|scripted|adult|miniseries|black and white|pre-code|video nasty|sex|sci-fi & fantasy)$',
		'in title$|unsimulated'
	].join('|')
)

export const cleanKeywords = (keywords: string[]) =>
	unique(keywords.map(keyword => keyword.toLowerCase())).filter(
		keyword => !NOT_A_THEME.test(keyword) && (!NAMES.has(keyword) || NARROWER.has(keyword))
	)

/** Sorts a source's own labels into our genres, and keywords for the rest. */
export const readLabels = (labels: string[], keywords: string[] = []) => ({
	genres: unique(
		labels.flatMap(label => NAMES.get(label.toLowerCase()) ?? []).map(({ genre }) => genre)
	),
	keywords: cleanKeywords([...keywords, ...labels])
})
