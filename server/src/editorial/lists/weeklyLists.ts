import { WeekStart, type CuratedList } from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { cutPage, readCursor } from '../../platform/cursor.ts'
import { unique } from '../../platform/lists.ts'
import type { Platform } from '../../platform/platform.ts'
import { addWeeks, localDayAt, mondayOf } from '../weeks.ts'
import { presentList } from './listedWorks.ts'
import { unknownList } from './listRows.ts'
import { weekOfShippedList } from './shippedLists.ts'
import { readWeek } from './week.ts'

const WEEKS_A_PAGE = 4

/** Further back only editors' lists are shown, or the archive would give away the whole rotation. */
const SHIPPED_WEEKS_SHOWN = 8

/** Lists as viewers see them: published, and only once their week has begun where the viewer is. */
export const createWeeklyLists = ({ db, now }: Platform, catalogue: Catalogue) => {
	const thisWeek = (viewer: Account) => mondayOf(localDayAt(now(), viewer))

	const listsOf = async (weekStart: string, viewer: Account): Promise<CuratedList[]> =>
		Promise.all((await readWeek(db, weekStart)).map(list => presentList(catalogue, list, viewer)))

	const publishedWeeks = () =>
		db.selectFrom('curatedLists').select('weekStart').distinct().where('state', '=', 'published')

	return {
		current: async (viewer: Account) => ({ lists: await listsOf(thisWeek(viewer), viewer) }),

		async past(viewer: Account, cursor?: string) {
			const current = thisWeek(viewer)
			const asked = readCursor(cursor, WeekStart) ?? current
			const before = asked < current ? asked : current
			const published = await publishedWeeks()
				.where('weekStart', '<', before)
				.orderBy('weekStart', 'desc')
				.limit(WEEKS_A_PAGE + 1)
				.execute()
			const recent = Array.from({ length: SHIPPED_WEEKS_SHOWN }, (_, ago) =>
				addWeeks(current, -1 - ago)
			).filter(week => week < before)
			const weeks = unique([...recent, ...published.map(({ weekStart }) => weekStart)])
			const { page, next } = cutPage(weeks.sort().reverse(), WEEKS_A_PAGE, week => week)
			const lists = await Promise.all(page.map(week => listsOf(week, viewer)))
			return { items: lists.flat(), next }
		},

		async read(viewer: Account, id: string) {
			const weekStart =
				weekOfShippedList(id) ??
				(await publishedWeeks().where('id', '=', id).executeTakeFirst())?.weekStart
			const hasBegun = weekStart !== undefined && weekStart <= thisWeek(viewer)
			const list = hasBegun && (await readWeek(db, weekStart)).find(each => each.id === id)
			if (!list) throw unknownList()
			return presentList(catalogue, list, viewer)
		}
	}
}
