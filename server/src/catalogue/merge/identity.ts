import type { Medium } from '@tercet/contract'
import { unique, uniqueBy } from '../../platform/lists.ts'
import { directorKey, idKey, serviceKey, titleKey, unbrandedKey } from '../keys.ts'
import { normalisePerson, withoutSubtitle } from '../names.ts'
import { describesWork, isCurated, type Statement } from './record.ts'

/** All that a work has been known by. It only grows, so whatever found it once still does. */
export interface Identity {
	medium: Medium
	externalIds: string[]
	titles: string[]
	/** A book's titles less the subtitle, and a series' less its brand. */
	shortTitles: string[]
	years: number[]
	runtimes: number[]
	creators: string[]
	cast: string[]
	serviceIds: string[]
	described: boolean
	curated: boolean
	inStarter: boolean
	exported: boolean
}

const SHORTEN: Partial<Record<Medium, (title: string) => string>> = {
	book: withoutSubtitle,
	// "Agatha Christie's Poirot", "Star Trek: Enterprise", "House M.D."
	series: title => title.replace(/^.+?(?:['’]s|:) |,? (?:[A-Z]\.){2,}$/, '')
}

export const identityOf = (statement: Statement): Identity => {
	const { medium, title, alternativeTitles = [], year, runtimeMin, offers = [] } = statement
	const titles = unique([...(title ? [title] : []), ...alternativeTitles].map(titleKey))
	const shorten = SHORTEN[medium]
	const shortTitles = shorten && title ? [titleKey(shorten(title))] : []
	return {
		medium,
		externalIds: uniqueBy(statement.externalIds, idKey),
		titles,
		shortTitles: shortTitles.filter(short => !titles.includes(short)),
		years: year ? [year] : [],
		runtimes: runtimeMin ? [runtimeMin] : [],
		creators: unique(statement.creators?.map(normalisePerson) ?? []),
		cast: unique(statement.cast?.map(normalisePerson) ?? []),
		serviceIds: unique(offers.map(({ serviceId }) => serviceId)),
		described: describesWork(statement),
		curated: isCurated(statement),
		inStarter: statement.origin === 'starter',
		exported: Boolean(statement.exportedIds)
	}
}

const union = <Item>(a: Item[], b: Item[]) => (b.length === 0 ? a : unique([...a, ...b]))

export const combineIdentities = (a: Identity, b: Identity): Identity => ({
	medium: a.medium,
	externalIds: uniqueBy([...a.externalIds, ...b.externalIds], idKey),
	titles: union(a.titles, b.titles),
	shortTitles: union(a.shortTitles, b.shortTitles),
	years: union(a.years, b.years),
	runtimes: union(a.runtimes, b.runtimes),
	creators: union(a.creators, b.creators),
	cast: union(a.cast, b.cast),
	serviceIds: union(a.serviceIds, b.serviceIds),
	described: a.described || b.described,
	curated: a.curated || b.curated,
	inStarter: a.inStarter || b.inStarter,
	exported: a.exported || b.exported
})

const sizeOf = ({ medium, ...parts }: Identity) =>
	Object.values(parts).reduce(
		(sum, part) => sum + (Array.isArray(part) ? part.length : Number(part)),
		0
	)

export const hasGrown = (identity: Identity, earlier?: Identity) =>
	!earlier || sizeOf(identity) > sizeOf(earlier)

/** The keys under which to look for its namesakes. */
export const titleKeysOf = ({ medium, titles, shortTitles }: Identity) => [
	...titles,
	...shortTitles,
	...(medium === 'series' ? titles.map(unbrandedKey) : [])
]

export const directorKeysOf = ({ medium, creators: [director], years: [year] }: Identity) =>
	medium === 'film' && director && year ? [directorKey(director, year)] : []

export const keysOf = (identity: Identity) => [
	...identity.externalIds.map(idKey),
	...identity.titles,
	...(identity.medium === 'series' ? identity.shortTitles.map(unbrandedKey) : identity.shortTitles),
	...directorKeysOf(identity),
	...identity.serviceIds.map(serviceKey)
]
