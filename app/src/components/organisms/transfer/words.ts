import { HISTORY_SOURCES, type HistorySource, type SkipReason } from '@tercet/contract'

export const sourceNames = (sources: HistorySource[]) =>
	sources.map(source => HISTORY_SOURCES[source].name).join(' and ')

export const SKIP_REASONS: Record<SkipReason, string> = {
	unfinished: 'Books not finished or rated',
	'unknown-status': 'Books with no status that we know',
	episode: 'Single episodes',
	'unsupported-type': 'Games, podcasts and music videos',
	supplemental: 'Trailers and clips',
	'too-short': 'Played for under five minutes',
	'other-profile': 'From other profiles',
	unrated: 'With no rating',
	'no-title': 'Rows with no title',
	unreadable: 'Rows that could not be read'
}
