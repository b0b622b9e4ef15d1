import { Country, ServiceId, typedText } from '@tercet/contract'
import { z } from 'zod'
import { renewCatalogueVersion, withCatalogueLock } from '../catalogue/changes.ts'
import { describeError } from '../catalogue/import/report.ts'
import type { Database } from '../platform/database/connect.ts'
import { unique } from '../platform/lists.ts'
import { Refusal } from '../platform/refusal.ts'

const NewService = z.object({
	id: ServiceId,
	name: typedText({ min: 1, max: 40 }),
	countries: z.array(Country).min(1),
	logoUrl: z.url({ protocol: /^https$/, error: 'Give an https:// address.' }).optional()
})

/** Lists a service in some countries, or gives one that is listed another name or a logo there. */
export const addService = async (db: Database, service: z.input<typeof NewService>) => {
	const { data, error } = NewService.safeParse(service)
	if (error) throw new Refusal(400, 'invalid_service', describeError(error))
	const { id, name, countries, logoUrl = null } = data
	await withCatalogueLock(db, async transaction => {
		const held = await transaction.selectFrom('services').selectAll().where('id', '=', id).execute()
		const unchanged = held.filter(row => row.name === name && row.logoUrl === logoUrl)
		const changed = unique(countries).filter(code => !unchanged.some(row => row.country === code))
		if (changed.length === 0) return
		await transaction
			.insertInto('services')
			.values(changed.map(country => ({ id, country, name, logoUrl })))
			.onConflict(conflict => conflict.columns(['id', 'country']).doUpdateSet({ name, logoUrl }))
			.execute()
		await renewCatalogueVersion(transaction)
	})
}
