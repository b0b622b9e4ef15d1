import { createCodes } from './accounts/codes.ts'
import { createProfiles } from './accounts/profiles.ts'
import { createSignIns } from './accounts/signIns.ts'
import { refreshJob } from './availability/refreshJob.ts'
import { createBulletins } from './bulletin/bulletins.ts'
import { createEarlierBulletins } from './bulletin/earlier.ts'
import { bulletinJob } from './bulletin/job.ts'
import { openCatalogue } from './catalogue/catalogue.ts'
import { createEditorConsole } from './editorial/editorConsole.ts'
import { createWeeklyLists } from './editorial/lists/weeklyLists.ts'
import { createSchedule } from './editorial/schedule.ts'
import { createGames } from './game/games.ts'
import { createLanguage } from './language/language.ts'
import { openLearning } from './learning/learning.ts'
import { createMood } from './mood/mood.ts'
import type { Job } from './platform/jobs.ts'
import type { Platform } from './platform/platform.ts'
import { createRateLimits } from './platform/rateLimits.ts'
import { createReports } from './reports/reports.ts'
import { createSearch } from './search/search.ts'
import { createShares } from './sharing/shares.ts'
import { createDna } from './taste/dna/dna.ts'
import { createInteractions } from './taste/interactions.ts'
import { createRecommender } from './taste/recommender.ts'
import { createSavedLists } from './taste/savedLists.ts'
import { createTasteReader } from './taste/tasteReader.ts'
import { createArrivals } from './transfer/arrivals.ts'
import { createTransfers } from './transfer/transfers.ts'
import { createWizard } from './wizard/wizard.ts'

export type Features = Awaited<ReturnType<typeof openFeatures>>

/** The one place where features are built and handed what they use. */
export const openFeatures = async (platform: Platform) => {
	const catalogue = await openCatalogue(platform)
	const rateLimits = createRateLimits(platform)
	const codes = createCodes(platform, rateLimits)
	const signIns = createSignIns(platform, codes)
	const tastes = createTasteReader(platform.db)
	const interactions = createInteractions(platform, tastes)
	const learning = await openLearning(platform)
	const schedule = createSchedule(platform, catalogue)
	const recommender = createRecommender(tastes, catalogue, learning, schedule)
	const bulletins = createBulletins(platform, catalogue, recommender, schedule)
	const dna = createDna(platform, catalogue, recommender)
	const games = createGames(platform, catalogue, recommender)
	const language = createLanguage(platform, catalogue)
	const arrivals = createArrivals(platform, catalogue, recommender)
	const transfers = createTransfers(platform, arrivals)

	const jobs: Job[] = [
		catalogue.watch,
		bulletinJob(platform, catalogue, bulletins),
		// A process with no folder must not take this job's turn from one that has it.
		...(platform.settings.TERCET_CATALOGUE_DIR ? [refreshJob(platform)] : []),
		dna.job,
		games.sweep,
		interactions.sweep,
		...learning.jobs,
		rateLimits.sweep,
		signIns.sweep,
		...transfers.jobs
	]

	return {
		arrivals,
		bulletins,
		catalogue,
		codes,
		dna,
		earlierBulletins: createEarlierBulletins(platform, catalogue),
		editorConsole: createEditorConsole(platform, catalogue, recommender, schedule),
		games,
		interactions,
		language,
		matchMood: createMood(platform, { catalogue, language, rateLimits, recommender }),
		profiles: createProfiles(platform, catalogue),
		recommender,
		reports: createReports(platform, catalogue, bulletins, rateLimits),
		savedLists: createSavedLists(catalogue, recommender),
		shares: createShares(platform, catalogue),
		search: createSearch(platform, { catalogue, language, rateLimits, recommender }),
		signIns,
		transfers,
		weeklyLists: createWeeklyLists(platform, catalogue),
		wizard: createWizard(catalogue, recommender),
		jobs,
		close: async () => {
			await transfers.close()
			await language.close()
			await catalogue.close()
		}
	}
}
