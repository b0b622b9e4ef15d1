import type { OfferType } from '@tercet/contract'
import type { Database } from '../platform/database/connect.ts'
import { Refusal } from '../platform/refusal.ts'

/** A service's whole catalogue on one date, by how many titles it lists in each country. */
export interface SnapshotOutline {
	serviceId: string
	type: OfferType
	asOf: string
	listing: string
	titles: Map<string, number>
}

interface Change {
	before: number
	after: number
}

const isSharpShrink = ({ before, after }: Change) => after < before / 2 && before - after > 2

const shrinkMessage = (where: string[], { before, after }: Change) => {
	const place = where.length > 5 ? `${where.length} countries` : where.join(', ')
	return `Titles in ${place} would fall from ${before} to ${after}, so the last data is kept. If the service really shrank, pass --accept-shrink.`
}

const total = (changes: Change[]) => ({
	before: changes.reduce((sum, { before }) => sum + before, 0),
	after: changes.reduce((sum, { after }) => sum + after, 0)
})

export const readSnapshots = (db: Database, { serviceId, type }: SnapshotOutline) =>
	db
		.selectFrom('serviceSnapshots')
		.selectAll()
		.where('serviceId', '=', serviceId)
		.where('type', '=', type)
		.execute()

/** The first snapshot of a country is measured against the single offers that it would replace. */
const countOlderOffers = async (db: Database, { serviceId, type, asOf }: SnapshotOutline) => {
	const rows = await db
		.selectFrom('offerCounts')
		.select(({ fn }) => ['country', fn.sum<number>('works').as('works')])
		.where('serviceId', '=', serviceId)
		.where('type', '=', type)
		.where('asOf', '<', asOf)
		.groupBy('country')
		.execute()
	return new Map(rows.map(({ country, works }) => [country, works]))
}

/** Decides in which countries a snapshot replaces what is held. Throws if it has shrunk overall. */
export const reviewSnapshot = async (
	db: Database,
	snapshot: SnapshotOutline,
	acceptShrink = false
) => {
	const held = new Map((await readSnapshots(db, snapshot)).map(row => [row.country, row]))
	const olderOffers = await countOlderOffers(db, snapshot)
	const current = [...snapshot.titles]
		.filter(([country]) => (held.get(country)?.asOf ?? '') <= snapshot.asOf)
		.map(([country, after]) => {
			const before = held.get(country)?.titles ?? olderOffers.get(country) ?? 0
			return { country, before, after }
		})
	const changes = current.filter(({ country }) => held.get(country)?.listing !== snapshot.listing)
	const countriesOf = (some: typeof changes) => some.map(({ country }) => country)

	if (!acceptShrink && isSharpShrink(total(current))) {
		throw new Refusal(409, 'sharp_shrink', shrinkMessage(countriesOf(current), total(current)))
	}
	const shrunken = acceptShrink ? [] : changes.filter(isSharpShrink)
	return {
		countries: countriesOf(changes.filter(change => !shrunken.includes(change))),
		isOutdated: current.length === 0,
		error: shrunken.length > 0 ? shrinkMessage(countriesOf(shrunken), total(shrunken)) : null
	}
}
