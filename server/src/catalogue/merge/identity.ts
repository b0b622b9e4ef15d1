import type { Medium } from '@tercet/contract'
import { unique, uniqueBy } from '../../platform/lists.ts'
import { directorKey, idKey, serviceKey, titleKey } from '../keys.ts'
import { normalisePerson, withoutSubtitle } from '../names.ts'
import { describesWork, isCurated, type Statement } from './record.ts'

/** All that a work has been known by. It only grows, so whatever found it once still does. */
export interface Identity {
	medium: Medium
	externalIds: string[]
	titles: string[]
	/** A book's titles with the subtitle cut off. */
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

export const identityOf = (statement: Statement): Identity => {
	const { medium, title, alternativeTitles = [], year, runtimeMin, offers = [] } = statement
	const titles = unique([...(title ? [title] : []), ...alternativeTitles].map(titleKey))
	const shortTitles = medium === 'book' && title ? [titleKey(withoutSubtitle(title))] : []
	return {
		medium,
		externalIds: statement.externalIds,
		titles,
		shortTitles: shortTitles.filter(short => !titles.includes(short)),
		years: year ? [year] : [],
		runtimes: runtimeMin ? [runtimeMin] : [],
		creators: statement.creators?.map(normalisePerson) ?? [],
		cast: statement.cast?.map(normalisePerson) ?? [],
		serviceIds: unique(offers.map(({ serviceId }) => serviceId)),
		described: describesWork(statement),
		curated: isCurated(statement),
		inStarter: statement.origin === 'starter',
		exported: Boolean(statement.exportedIds)
	}
}

export const combineIdentities = (a: Identity, b: Identity): Identity => ({
	medium: a.medium,
	externalIds: uniqueBy([...a.externalIds, ...b.externalIds], idKey),
	titles: unique([...a.titles, ...b.titles]),
	shortTitles: unique([...a.shortTitles, ...b.shortTitles]),
	years: unique([...a.years, ...b.years]),
	runtimes: unique([...a.runtimes, ...b.runtimes]),
	creators: unique([...a.creators, ...b.creators]),
	cast: unique([...a.cast, ...b.cast]),
	serviceIds: unique([...a.serviceIds, ...b.serviceIds]),
	described: a.described || b.described,
	curated: a.curated || b.curated,
	inStarter: a.inStarter || b.inStarter,
	exported: a.exported || b.exported
})

export const titleKeysOf = ({ titles, shortTitles }: Identity) => [...titles, ...shortTitles]

export const directorKeysOf = ({ medium, creators: [director], years: [year] }: Identity) =>
	medium === 'film' && director && year ? [directorKey(director, year)] : []

export const keysOf = (identity: Identity) => [
	...identity.externalIds.map(idKey),
	...titleKeysOf(identity),
	...directorKeysOf(identity),
	...identity.serviceIds.map(serviceKey)
]
