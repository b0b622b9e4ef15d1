import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks'
import { parseISO } from 'date-fns/parseISO'
import { formatDate } from './dates'

const NEAR_WEEKS = new Map([
	[-1, 'Last week'],
	[0, 'This week'],
	[1, 'Next week']
])

/** Further off than this, a date without its year could be misread. */
const HALF_A_YEAR = 26

/** "This week", or "Week of 21 December". */
export const weekLabel = (weekStart: string) => {
	const weeks = differenceInCalendarISOWeeks(parseISO(weekStart), Date.now())
	const pattern = Math.abs(weeks) < HALF_A_YEAR ? 'd MMMM' : 'd MMMM yyyy'
	return NEAR_WEEKS.get(weeks) ?? `Week of ${formatDate(weekStart, pattern)}`
}
