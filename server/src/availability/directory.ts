import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { SHIPPED_DATA_DIR } from '../installation.ts'
import type { Database } from '../platform/database/connect.ts'
import { nameFromId, type ListedService, type ServiceDirectory } from './services.ts'

interface ShippedService {
	id: string
	name: string
	/** Country codes with spaces between. */
	countries: string
}

const readShippedServices = async () =>
	JSON.parse(await readFile(join(SHIPPED_DATA_DIR, 'services.json'), 'utf8')) as ShippedService[]

/** The services that ship, those the operator added, and any other that an offer names. */
export const readServiceDirectory = async (db: Database): Promise<ServiceDirectory> => {
	const shipped = await readShippedServices()
	const added = await db.selectFrom('services').selectAll().orderBy('id').execute()
	const counts = await db.selectFrom('offerCounts').selectAll().orderBy('serviceId').execute()
	const snapshots = await db.selectFrom('serviceSnapshots').selectAll().execute()

	const names = new Map([...added, ...shipped].map(({ id, name }) => [id, name]))
	const directory: ServiceDirectory = {}
	const entry = (id: string, country: string) => {
		const services = (directory[country] ??= [])
		const listed = services.find(service => service.id === id)
		if (listed) return listed
		const service: ListedService = {
			id,
			name: names.get(id) ?? nameFromId(id),
			logoUrl: null,
			country,
			films: 0,
			series: 0,
			asOf: null,
			snapshotAsOf: null
		}
		services.push(service)
		return service
	}

	for (const { id, countries } of shipped) {
		for (const country of countries.split(' ')) entry(id, country)
	}
	for (const service of added) Object.assign(entry(service.id, service.country), service)
	for (const { serviceId, country, type, asOf } of snapshots) {
		if (type === 'flatrate') Object.assign(entry(serviceId, country), { asOf, snapshotAsOf: asOf })
	}
	for (const { serviceId, country, type, medium, asOf, works } of counts) {
		const service = entry(serviceId, country)
		if (asOf > (service.asOf ?? '')) service.asOf = asOf
		if (type === 'flatrate') service[medium === 'film' ? 'films' : 'series'] += works
	}
	return directory
}
