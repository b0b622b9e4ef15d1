import { setImmediate as letRequestsRun } from 'node:timers/promises'
import { MEDIA, type Medium, type Placement } from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import { bulletinDateAt } from '../../bulletin/dates.ts'
import { readPicksBefore, recentAmong } from '../../bulletin/entryRows.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { addDays, daysBetween } from '../../platform/clock.ts'
import type { Platform } from '../../platform/platform.ts'
import type { Recommender } from '../../taste/recommender.ts'
import type { Schedule } from '../schedule.ts'
import { readAudience } from './audience.ts'
import { prospectOf, widestReaching, type Prospect } from './reach.ts'

const SUGGESTIONS = 10

/** A longer note is forecast as if it ran this long. */
const MOST_DAYS = 31

interface Subject {
	media: readonly Medium[]
	workId?: string
}

/** Tries notes on a sample of the real audience, with the ranking that makes their bulletins. */
export const createForecasts = (
	platform: Platform,
	catalogue: Catalogue,
	recommender: Recommender,
	schedule: Schedule
) => {
	const { db, now } = platform

	const firstUnmadeBulletin = (account: Account) => {
		const today = bulletinDateAt(now(), account)
		return account.bulletinDate === today ? addDays(today, 1) : today
	}

	const prospectFor = async (account: Account, placement: Placement, subject: Subject) => {
		const unmade = firstUnmadeBulletin(account)
		const date = unmade > placement.date ? unmade : placement.date
		const lastDate = placement.lastDate ?? placement.date
		const days = Math.min(daysBetween(date, lastDate) + 1, MOST_DAYS)
		if (days < 1) return undefined

		const { boosts } = await schedule.featuredFor(account, date, lastDate)
		const recentPicks = recentAmong(await readPicksBefore(db, account.id, date), date)
		const taste = await recommender.tasteFor(account, { boosts, recentPicks })
		return prospectOf(taste, { ...subject, days })
	}

	const survey = async (placement: Placement, subject: Subject) => {
		const { size, sample } = await readAudience(platform, placement.segment ?? {})
		const prospects: Prospect[] = []
		for (const account of sample) {
			const prospect = await prospectFor(account, placement, subject)
			if (prospect) prospects.push(prospect)
			await letRequestsRun()
		}
		const reachOf = (workId: string) => {
			const reached = prospects.filter(({ winners }) => winners.has(workId)).length
			return reached && Math.round((reached * size) / sample.length)
		}
		return { audience: size, prospects, reachOf }
	}

	return {
		async suggest(editor: Account, { medium, ...placement }: Placement & { medium?: Medium }) {
			const media = medium ? [medium] : MEDIA
			const { audience, prospects, reachOf } = await survey(placement, { media })
			const best = widestReaching(prospects, SUGGESTIONS).map(workId => ({
				workId,
				reach: reachOf(workId)
			}))
			return { audience, suggestions: await catalogue.attachWorks(best, editor) }
		},

		async estimate({ workId, ...placement }: Placement & { workId: string }) {
			const { id, medium } = await catalogue.readOne(workId)
			const { audience, reachOf } = await survey(placement, { media: [medium], workId: id })
			return { audience, reach: reachOf(id) }
		}
	}
}
