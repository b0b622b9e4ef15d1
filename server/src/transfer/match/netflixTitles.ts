import { COUNTRIES } from '@tercet/contract'
import { fold } from '../../catalogue/names.ts'

const SEASON_WORD =
	'season|series|serie|part[e]?|partie|volumen?|vol\\.|collection|coleccion|book|saison|temporada|seizoen|sezon|sezonul|staffel|teil|stagione|sasong|sesong|sæson|kausi|deel|livre|libro|livro|buch|сезон|シーズン|시즌'
const SEASON = new RegExp(
	fold(
		`^((${SEASON_WORD}) ?\\d+[a-z]?|\\d+\\.? ?(${SEASON_WORD})|limited series|mini-?s?seri(e|es|al)|mini dizi|第.+季)$`
	)
)
const EPISODE_NUMBER = / ?\((?:\p{L}+\.? ?\d+|\d+\.? ?\p{L}+)\)$/u
const UNNAMED_EPISODE = /^(pilot[eo]?|(episod\p{L}*|folge|aflevering|odcinek) \d+|\d+\. bolum)$/u
/** A season in a language that `SEASON_WORD` lacks, or an episode's "Chapter One". */
const NUMBERED_PART =
	/^(\p{L}[\p{L}\p{M}]* ?(\d\d?| (one|two|three|four|five|six|seven|eight|nine|ten))|\d\d?\.? ?\p{L}+)$/u
const MOST_PARTS_IN_A_NAME = 4

const COUNTRY_TAGS = new Map<string, string>([
	...COUNTRIES.map(({ code, name }) => [name.toUpperCase(), code] as const),
	['US', 'US'],
	['USA', 'US'],
	['UK', 'GB']
])

/** Netflix tells namesakes apart as "The Office (U.S.)" or "Dynasty (2017)". */
export const readTag = (name: string): { title: string; country?: string; year?: number } => {
	const [, title = '', tag = ''] = /^(.+) \(([^()]+)\)$/.exec(name) ?? []
	const country = COUNTRY_TAGS.get(tag.replaceAll('.', '').toUpperCase())
	if (country) return { title, country }
	return /^(19|20)\d\d$/.test(tag) ? { title, year: Number(tag) } : { title: name }
}

const splitParts = (text: string) => text.replace(EPISODE_NUMBER, '').split(/ ?: /)

/**
 * The "Homecoming" of "Show: Homecoming: Episode", which may name a season or a spin-off.
 * Undefined if only an episode, or a numbered season, follows `seriesName` in `text`.
 */
export const readSubseries = (text: string, seriesName: string) => {
	const [part = '', ...rest] = splitParts(text).slice(splitParts(seriesName).length)
	const folded = fold(part)
	const isSeason =
		SEASON.test(folded) ||
		NUMBERED_PART.test(folded) ||
		folded.replace(/ \d+$/, '') === fold(seriesName)
	const isSplitEpisode = rest.length === 1 && SEASON.test(fold(rest.join()))
	return rest.length === 0 || isSeason || isSplitEpisode ? undefined : part
}

/** The series that "Show: Season 1: Episode" could belong to, the longest name first. */
export const readEpisode = (text: string) => {
	const parts = splitParts(text)
	// A closing "Part 2" is half of an episode, or a film.
	const season = parts.slice(0, -1).findIndex((part, at) => at > 0 && SEASON.test(fold(part)))
	// All before a season is the name: "Star Trek: Discovery: Season 1" is never "Star Trek".
	const shortest = Math.max(season, 1)
	const names = parts
		.slice(0, MOST_PARTS_IN_A_NAME + 1)
		.map((_, length) => parts.slice(0, length).join(': '))
		.slice(shortest)
		.reverse()
	const isUnnamed = parts.length > 1 && UNNAMED_EPISODE.test(fold(parts.at(-1) ?? ''))
	const isEpisode = season > 0 || isUnnamed || EPISODE_NUMBER.test(text)
	return { names, isEpisode }
}
