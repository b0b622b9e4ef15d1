import { endpoints } from '@tercet/contract'
import { sql } from 'kysely'
import type { Features } from './features.ts'
import { VERSION } from './installation.ts'
import type { Route } from './platform/http/route.ts'
import type { Platform } from './platform/platform.ts'

export const healthRoute = (route: Route, { catalogue, language }: Features, { db }: Platform) => {
	route(endpoints.getHealth, async () => {
		await sql`select 1`.execute(db)
		return {
			status: 'ok' as const,
			version: VERSION,
			works: catalogue.snapshot().index.ids.length,
			search: language.getMode()
		}
	})
}
