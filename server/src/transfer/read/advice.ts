import { basename } from 'node:path'
import { HISTORY_SOURCES, type HistorySource } from '@tercet/contract'
import { Refusal } from '../../platform/refusal.ts'

const ANY_FILE = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(
	Object.values(HISTORY_SOURCES).map(({ file }) => file)
)

/** Adds the file's name to a refusal, and the right file to bring. */
export const withAdvice = (error: unknown, path: string, source?: HistorySource) => {
	if (!(error instanceof Refusal) || error.code === 'too-large') return error
	const known = error.code === 'privacy-download' ? 'goodreads' : source
	const advice = known
		? `Bring ${HISTORY_SOURCES[known].file}, from ${HISTORY_SOURCES[known].where}.`
		: `Bring ${ANY_FILE}, as you downloaded it.`
	const detail = `${basename(path).slice(0, 80)}: ${error.message} ${advice}`
	return new Refusal(error.status, error.code.replaceAll('_', '-'), detail)
}
