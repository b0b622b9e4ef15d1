import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { preventLineBreaks } from './words'

const FRESH_DAYS = 90
const DEFAULT_PATTERN = preventLineBreaks('d MMM yyyy')

/** Formats a day or an instant from the API with a date-fns pattern. */
export const formatDate = (date: string, pattern = DEFAULT_PATTERN) =>
	format(parseISO(date), pattern)

/** "Mar 2023" once availability is old enough for its age to matter. */
export const monthIfStale = (day: string) =>
	differenceInCalendarDays(Date.now(), parseISO(day)) > FRESH_DAYS
		? formatDate(day, preventLineBreaks('MMM yyyy'))
		: null
