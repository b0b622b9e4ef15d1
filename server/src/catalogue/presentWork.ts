import type { Work } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import { availabilityOf } from '../availability/availability.ts'
import type { ServiceDirectory } from '../availability/services.ts'
import type { CatalogueWork } from './work.ts'

export type Viewer = Pick<Account, 'country' | 'droppedOffers'>

const KEYWORDS_SHOWN = 12
const CAST_SHOWN = 4

export const presentWork = (
	work: CatalogueWork,
	viewer: Viewer | undefined,
	directory: ServiceDirectory
): Work => ({
	id: work.id,
	medium: work.medium,
	externalId: work.externalId,
	title: work.title,
	year: work.year,
	runtimeMin: work.runtimeMin,
	seasons: work.seasons,
	episodeMin: work.episodeMin,
	pages: work.pages,
	genres: work.genres,
	subcategories: work.subcategories,
	tones: work.tones,
	keywords: work.keywords.slice(0, KEYWORDS_SHOWN),
	creators: work.creators,
	cast: work.cast.slice(0, CAST_SHOWN),
	franchise: work.franchise,
	summary: work.summary,
	posterUrl: work.posterUrl,
	availability: availabilityOf(work, viewer, directory)
})
