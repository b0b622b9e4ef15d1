import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Platform } from '../platform/platform.ts'
import type { Recommender } from '../taste/recommender.ts'
import { createCorrectionDesk } from './corrections/correctionDesk.ts'
import { createFortnight } from './fortnight.ts'
import { createListDesk } from './lists/listDesk.ts'
import { createForecasts } from './notes/forecasts.ts'
import { createNoteDesk } from './notes/noteDesk.ts'
import { createReportDesk } from './reportDesk.ts'
import type { Schedule } from './schedule.ts'

/** All that an editor can do. The contract's `access: 'editor'` guards each route to it. */
export const createEditorConsole = (
	platform: Platform,
	catalogue: Catalogue,
	recommender: Recommender,
	schedule: Schedule
) => {
	const notes = createNoteDesk(platform, catalogue)
	const lists = createListDesk(platform, catalogue)
	return {
		notes,
		lists,
		fortnight: createFortnight(platform, catalogue, notes, lists),
		forecasts: createForecasts(platform, catalogue, recommender, schedule),
		corrections: createCorrectionDesk(platform, catalogue),
		reports: createReportDesk(platform, catalogue)
	}
}
