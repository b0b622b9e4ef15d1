import type { Genre } from '@tercet/contract'
import { unique } from '../../../platform/lists.ts'
import { splitSeriesSuffix } from '../../names.ts'

const BUNDLE_OR_AID = new RegExp(
	[
		'#\\d+-\\d+|\\bbox(?:ed)? ?set\\b|\\bomnibus\\b|\\bbundle\\b|\\bsampler\\b|\\bgift set\\b|\\bcomplete (?:\\w+ )?(?:novels|works|series)\\b',
		'\\b(?:books?|vol(?:ume)?s?\\.?) \\d+ ?[-–] ?\\d+|\\b(?:two|three|four|five|\\d)[- ](?:\\w+ )?(?:novels|book (?:set|collection))\\b',
		'^[^:]*(?<!New York )\\b(?:trilogy|collection)(?:$| vol|:)',
		"\\b(?:cliffs?|spark|york|max)'?s? ?(?:notes|complete)|\\b(?:study|reader's|teacher's|literature|strategy|tribute|user|visual) guide\\b",
		'\\b(?:un)?official\\b.*\\b(?:guide|companion)\\b|\\bcompanion(?: to| &)|\\bmovie companion|\\b(?:colou?ring|sticker|activity|poster) book\\b',
		'\\b(?:workbook|calendar|for dummies|solutions manual|(?:holy|study) bible|readers,? level)\\b'
	].join('|'),
	'i'
)

const NUMBERED_VOLUME = /^(.+?),? Vol(?:\.|ume) ?(\d+)\b/

/** Box sets, study guides and the like can be found, but nobody wants one as the day's book. */
export const readBookTitle = (text: string) => {
	const { title, franchise, isCollection } = splitSeriesSuffix(text)
	const [, name, volume] = NUMBERED_VOLUME.exec(title) ?? []
	return {
		title,
		franchise: franchise ?? (name ? { name, position: Number(volume) } : null),
		recommendable: !isCollection && !BUNDLE_OR_AID.test(title)
	}
}

const SAYS_NOTHING =
	/^(?:an?|the) (?:[\w.'’-]+ ){0,4}(?:novel|mystery|thriller|memoir|play|romance|adventure)\b|\bedition\b|^(?:stories|poems|essays)$/i

export const joinSubtitle = (title: string, subtitle?: string) =>
	!subtitle || SAYS_NOTHING.test(subtitle) || subtitle.length > 80 ? title : `${title}: ${subtitle}`

const NOT_FOR_READING_THROUGH =
	/^(?:study aids|reference|computers|foreign language|games|crafts|education|medical|law$|technology|language arts|mathematics|gardening|house &|antiques)/i

const FACTUAL =
	/nonfiction|^(?:biography|history|literary criticism|philosophy|religion|science$|business|social science|performing arts|cooking|art$|body, mind|psychology|travel|self-help|political|family &|health|nature|music$|sports|true crime|photography|architecture|pets|design|authors)/i

const GENRES_IN_CATEGORY: [Genre, RegExp][] = [
	['young-adult', /young adult/i],
	['family', /juvenile|children/i],
	['biography', /biography/i],
	['comics', /comic|graphic novel/i],
	['poetry', /poetry/i],
	['history', /histor/i],
	['comedy', /humor/i],
	['mystery', /detective|mystery/i],
	['crime', /crime/i],
	['fantasy', /fantasy|imaginary place|fairy tales/i],
	['science-fiction', /science fiction|other planets/i],
	['horror', /horror/i],
	['adventure', /adventure/i],
	['drama', /drama|literary collections/i]
]

const GENRES_IN_BLURB: [Genre, RegExp][] = [
	[
		'science-fiction',
		/\b(?:science[- ]fiction|sci-fi|galaxy|galactic|starship|spaceship|aliens|interstellar|androids?|nebula|star (?:wars|trek))\b/i
	],
	['fantasy', /\b(?:fantasy|wizards?|sorcer\w+|dragons|elves|mages?|faerie)\b/i],
	[
		'horror',
		/\b(?:horror (?:tales|stories|novel|fiction)|of horror|vampires?|macabre|werewol\w+)\b/i
	],
	[
		'mystery',
		/\b(?:detective|sleuth|inspector|whodunit|private (?:eye|investigator)|homicide|murders?|murderer|poirot|marple)\b/i
	],
	[
		'thriller',
		/\b(?:thriller|suspense|terrorists?|assassin|spies|espionage|CIA|FBI|serial killer)\b/i
	],
	['romance', /\b(?:romance|love story|falls? in love)\b/i],
	['history', /\bhistorical (?:novel|fiction|saga|romance)\b/i],
	['comedy', /\b(?:hilarious|comic novel|satir\w+|farce|uproarious)\b/i]
]

const genresIn = (text: string, cues: [Genre, RegExp][]) =>
	cues.filter(([, cue]) => cue.test(text)).map(([genre]) => genre)

/** A shop's one category is mostly just "Fiction", which leaves the blurb to say what kind. */
export const readCategory = (category = '', blurb = '') => {
	const named = genresIn(category, GENRES_IN_CATEGORY)
	const isReference = NOT_FOR_READING_THROUGH.test(category)
	if (isReference || FACTUAL.test(category)) {
		return { genres: [...named, 'nonfiction' as const], isReference }
	}
	const genres = unique([...named, ...genresIn(blurb, GENRES_IN_BLURB)]).slice(0, 2)
	const isFiction = /fiction|stories/i.test(category) || /\bnovel\b/.test(blurb)
	return { genres: genres.length === 0 && isFiction ? ['drama' as const] : genres, isReference }
}
