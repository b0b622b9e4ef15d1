import type { ImportPreview, UnmatchedTitle } from '@tercet/contract'
import type { PreviewItem } from './PreviewRow'

interface Part {
	label: string
	hint: string
	/** How many there are, which can be more than are listed. */
	count: number
	items: PreviewItem[]
}

/** What became of the file's rows, beginning with those that need an answer. */
export const partsOf = ({ counts, matched, unmatched, skipped }: ImportPreview): Part[] => {
	const withReason = (wanted: UnmatchedTitle['reason']) =>
		unmatched.filter(({ reason }) => reason === wanted)
	return [
		{
			label: 'Unsure',
			hint: 'We would rather ask than guess. Tick the one you mean, or leave it out.',
			count: counts.ambiguous,
			items: withReason('ambiguous')
		},
		{
			label: 'Matched',
			hint: 'Each keeps its date. A newer choice that you made here stands.',
			count: counts.matched,
			items: matched
		},
		{
			label: 'Missing',
			hint: 'Not in the catalogue yet. We keep these, and add each one when it arrives.',
			count: counts.missing,
			items: withReason('not-in-catalogue')
		},
		{
			label: 'Skipped',
			hint: 'These rows are left out.',
			count: skipped.reduce((total, { count }) => total + count, 0),
			items: skipped
		}
	].filter(({ count }) => count > 0)
}
