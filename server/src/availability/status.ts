import { perMedium, type OfferType } from '@tercet/contract'
import { shelfOf } from '../catalogue/merge/offers.ts'
import { daysBetween, toDay } from '../platform/clock.ts'
import { groupBy } from '../platform/lists.ts'
import type { Platform } from '../platform/platform.ts'

export interface ServiceStatus {
	serviceId: string
	country: string
	type: OfferType
	films: number
	series: number
	asOf: string
	ageDays: number
	/** Whether a whole catalogue is held, or only single offers. */
	isWhole: boolean
}

export const readCatalogueStatus = async ({ db, now }: Pick<Platform, 'db' | 'now'>) => {
	const works = await db
		.selectFrom('works')
		.select(({ fn }) => ['medium', fn.countAll<number>().as('count')])
		.groupBy('medium')
		.execute()
	const snapshots = await db.selectFrom('serviceSnapshots').selectAll().execute()
	const counts = await db.selectFrom('offerCounts').selectAll().orderBy('asOf').execute()
	const errors = await db.selectFrom('snapshotErrors').selectAll().orderBy('serviceId').execute()

	const countsByShelf = groupBy(counts, shelfOf)
	// The last row of a shelf dates it: its snapshot, or else its newest offer.
	const shelves = new Map([...counts, ...snapshots].map(row => [shelfOf(row), row]))
	const services = [...shelves]
		.sort(([a], [b]) => a.localeCompare(b))
		.map(([shelf, row]): ServiceStatus => {
			const { serviceId, country, type, asOf } = row
			const { film, series } = perMedium(medium =>
				(countsByShelf.get(shelf) ?? []).reduce(
					(sum, each) => sum + (each.medium === medium ? each.works : 0),
					0
				)
			)
			const ageDays = daysBetween(asOf, toDay(now()))
			return {
				serviceId,
				country,
				type,
				films: film,
				series,
				asOf,
				ageDays,
				isWhole: 'listing' in row
			}
		})
	return {
		works: perMedium(medium => works.find(row => row.medium === medium)?.count ?? 0),
		services,
		errors
	}
}

export type CatalogueStatus = Awaited<ReturnType<typeof readCatalogueStatus>>
