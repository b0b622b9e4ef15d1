import { hash } from 'node:crypto'
import type { SnapshotOutline } from '../../availability/snapshotReview.ts'
import { groupBy, unique } from '../../platform/lists.ts'
import { Refusal } from '../../platform/refusal.ts'
import { ownIdOf, recordKey, type SourceRecord } from '../merge/record.ts'
import type { Reading } from './layout.ts'
import type { ServiceFile } from './manifest.ts'

const countriesOf = ({ listedIn, offers = [] }: Reading, source: ServiceFile) => {
	const { service, country, skipCountries } = source
	if (country) return !listedIn || listedIn.includes(country) ? [country] : []
	const named =
		listedIn ?? offers.flatMap(offer => (offer.serviceId === service ? offer.countries : []))
	return named.filter(code => !skipCountries?.includes(code))
}

/** Turns the rows of a service's file into records that say only "this was there on that date". */
export const toListing = (source: ServiceFile, readings: Reading[]) => {
	const { service: serviceId, type = 'flatrate', asOf } = source
	const titles = new Map<string, number>(source.country ? [[source.country, 0]] : [])
	const records: SourceRecord[] = []
	for (const [key, rows] of groupBy(readings, recordKey)) {
		const [row] = rows
		const countries = unique(rows.flatMap(each => countriesOf(each, source)))
		if (!row || row.medium === 'book' || countries.length === 0) continue
		for (const country of countries) titles.set(country, (titles.get(country) ?? 0) + 1)
		const id = ownIdOf(row)
		records.push({
			key,
			asOf,
			statement: {
				origin: 'listing',
				supplement: true,
				medium: row.medium,
				...(id ? { externalIds: [id] } : { externalIds: [], title: row.title, year: row.year }),
				offers: [{ serviceId, type, asOf, basis: source.source, countries }]
			}
		})
	}
	if (titles.size === 0) {
		throw new Refusal(400, 'no_country', 'Neither the manifest nor any row names a country.')
	}
	const listing = `listing ${hash('sha256', JSON.stringify([asOf, records])).slice(0, 16)}`
	const snapshot: SnapshotOutline = { serviceId, type, asOf, listing, titles }
	return { snapshot, records }
}
