import { distance } from 'fastest-levenshtein'
import { schemeOf } from '../names.ts'
import { titleKeysOf, type Identity } from './identity.ts'

/** One work has many of these, so two that differ prove nothing. */
const EDITION_SCHEMES = ['isbn', 'goodreads-book']

const share = <Item>(a: Item[], b: Item[]) => a.some(item => b.includes(item))

const smallestGap = (a: number[], b: number[]) =>
	Math.min(...a.flatMap(one => b.map(other => Math.abs(one - other))))

/** Both have an id of this scheme, and none in common. */
export const differIn = (scheme: string, a: Identity, b: Identity) => {
	const idsOf = ({ externalIds }: Identity) => externalIds.filter(id => schemeOf(id) === scheme)
	const [ours, theirs] = [idsOf(a), idsOf(b)]
	return ours.length > 0 && theirs.length > 0 && !share(ours, theirs)
}

const knownToDiffer = (a: Identity, b: Identity) =>
	(a.exported && b.exported) ||
	a.externalIds
		.map(schemeOf)
		.some(scheme => !EDITION_SCHEMES.includes(scheme) && differIn(scheme, a, b))

// Long names survive a letter's difference in transliteration: Dostoevsky, Dostoyevsky.
const samePerson = (a: string, b: string) => a === b || (a.length > 8 && distance(a, b) <= 1)

const comparePeople = (a: string[], b: string[]) => {
	if (a.length === 0 || b.length === 0) return 'unknown'
	return a.some(one => b.some(other => samePerson(one, other))) ? 'shared' : 'different'
}

const oneIsShortFor = (a: Identity, b: Identity) =>
	share(a.titles, b.shortTitles) || share(a.shortTitles, b.titles)

/** Sources misprint ISBNs, so one does not join books of another title and another author. */
export const areOtherBooks = (a: Identity, b: Identity) =>
	a.medium === 'book' &&
	a.externalIds.every(id => schemeOf(id) === 'isbn') &&
	!(a.curated && b.curated) &&
	comparePeople(a.creators, b.creators) === 'different' &&
	!share(titleKeysOf(a), titleKeysOf(b))

// The years of editions say nothing. Two subtitles under one title are two books of a series.
const bookLikeness = (a: Identity, b: Identity) => {
	if (a.curated && b.curated)
		return Number(share(a.titles, b.titles) && share(a.creators, b.creators))
	if (comparePeople(a.creators, b.creators) !== 'shared') return 0
	if (share(a.titles, b.titles)) return 2
	return Number(oneIsShortFor(a, b))
}

// Sources date a work by its festival, home or American release, so the years may differ a little.
const screenLikeness = (a: Identity, b: Identity) => {
	const creators = comparePeople(a.creators, b.creators)
	const cast = comparePeople(a.cast, b.cast)
	const yearsApart = smallestGap(a.years, b.years)
	if (!share(a.titles, b.titles)) {
		return Number(oneIsShortFor(a, b) && cast === 'shared' && yearsApart === 0)
	}
	if (creators === 'shared' || cast === 'shared') {
		if (yearsApart === Infinity) return 1
		return yearsApart <= 2 ? 6 - yearsApart : 0
	}
	const areBothCurated = a.curated && b.curated
	// Sources disagree on the order of East Asian names, so the same year and length outweigh them.
	if (creators === 'different') {
		return Number(!areBothCurated && yearsApart === 0 && smallestGap(a.runtimes, b.runtimes) <= 1)
	}
	if (yearsApart === 0) return cast === 'different' ? 2 : 3
	const mayBeMisdated = a.described && b.described && !areBothCurated
	return Number(yearsApart === 1 && cast === 'unknown' && mayBeMisdated)
}

const isOnJustWatch = ({ externalIds }: Identity) =>
	externalIds.some(id => schemeOf(id) === 'justwatch')

/** JustWatch gives some well-known series a wrong IMDb id, which would double a starter work. */
const isMisnumberedSeries = (listed: Identity, starter: Identity) =>
	listed.medium === 'series' &&
	starter.inStarter &&
	!listed.curated &&
	isOnJustWatch(listed) &&
	!isOnJustWatch(starter) &&
	share(listed.years, starter.years) &&
	comparePeople(listed.cast, starter.cast) !== 'different'

/** How surely two that share a title are one work. Zero says they are not. */
export const likenessByTitle = (a: Identity, b: Identity) => {
	if (knownToDiffer(a, b) && !isMisnumberedSeries(a, b) && !isMisnumberedSeries(b, a)) return 0
	return a.medium === 'book' ? bookLikeness(a, b) : screenLikeness(a, b)
}

/** The same for two films that share only a director and a year. */
export const likenessByDirector = (a: Identity, b: Identity) => {
	if (knownToDiffer(a, b) || comparePeople(a.cast, b.cast) === 'different') return 0
	const sharedCast = a.cast.filter(person => b.cast.includes(person)).length
	return Number(smallestGap(a.runtimes, b.runtimes) <= 4) + Number(sharedCast >= 2)
}
