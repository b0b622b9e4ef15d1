import type { StreamingService } from '@tercet/contract'

export interface ListedService extends StreamingService {
	/** The date of the newest data held for it there, or null if there is none. */
	asOf: string | null
	/** The date of its whole catalogue there, or null if only single offers are known. */
	snapshotAsOf: string | null
}

/** Services by country. */
export type ServiceDirectory = Record<string, ListedService[]>

/** The name of a service that only an imported offer mentions. */
export const nameFromId = (id: string) =>
	id.replaceAll('-', ' ').replace(/\b[a-z]/g, letter => letter.toUpperCase())

/** A country's services, the biggest first. */
export const servicesIn = (directory: ServiceDirectory, country: string): StreamingService[] =>
	(directory[country] ?? [])
		.map(({ asOf, snapshotAsOf, ...service }) => service)
		.sort((a, b) => b.films + b.series - (a.films + a.series))
