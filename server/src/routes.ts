import { accountRoutes } from './accounts/routes.ts'
import { bulletinRoutes } from './bulletin/routes.ts'
import { catalogueRoutes } from './catalogue/routes.ts'
import { consoleRoutes } from './editorial/consoleRoutes.ts'
import { listRoutes } from './editorial/lists/routes.ts'
import type { Features } from './features.ts'
import { gameRoutes } from './game/routes.ts'
import { healthRoute } from './health.ts'
import { moodRoutes } from './mood/routes.ts'
import { createHttp } from './platform/http/createHttp.ts'
import { createRoute } from './platform/http/route.ts'
import type { Platform } from './platform/platform.ts'
import { reportRoutes } from './reports/routes.ts'
import { searchRoutes } from './search/routes.ts'
import { serveLinkPages } from './sharing/linkPages.ts'
import { sharingRoutes } from './sharing/routes.ts'
import { tasteRoutes } from './taste/routes.ts'
import { transferRoutes } from './transfer/routes.ts'
import { wizardRoutes } from './wizard/routes.ts'

export const createApi = async (platform: Platform, features: Features) => {
	const http = await createHttp(platform)
	const route = createRoute(http, features.signIns.authenticate)

	accountRoutes(route, features)
	bulletinRoutes(route, features)
	catalogueRoutes(route, features)
	consoleRoutes(route, features)
	gameRoutes(route, features)
	healthRoute(route, features, platform)
	listRoutes(route, features)
	moodRoutes(route, features)
	sharingRoutes(route, features)
	reportRoutes(route, features)
	searchRoutes(route, features)
	tasteRoutes(route, features)
	transferRoutes(route, features)
	wizardRoutes(route, features)
	serveLinkPages(http, features, platform)

	return http
}
