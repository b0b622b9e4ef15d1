import { endpoints } from '@tercet/contract'
import { sql } from 'kysely'
import type { Features } from './features.ts'
import { VERSION } from './installation.ts'
import type { Route } from './platform/http/route.ts'
import type { Platform } from './platform/platform.ts'
import { Refusal } from './platform/refusal.ts'

export const healthRoute = (route: Route, { catalogue, language }: Features, { db }: Platform) => {
	route(endpoints.getHealth, async () => {
		await sql`select 1`.execute(db).catch(() => {
			throw new Refusal(503, 'database-unavailable', 'The database cannot be reached.')
		})
		return {
			status: 'ok' as const,
			version: VERSION,
			works: catalogue.snapshot().index.ids.length,
			search: language.mode(),
			embedded: language.embeddedShare()
		}
	})
}
