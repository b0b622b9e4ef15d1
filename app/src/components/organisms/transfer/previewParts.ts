import type { ImportPreview, UnmatchedTitle } from '@tercet/contract'
import { counted } from '@/utils'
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
			hint: 'Each title keeps its date. Anything newer in Tercet stays as it is.',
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

/** What applying would do, in the words of its button. Nothing if it would do nothing. */
export const actionOf = ({ counts, restoresProfile }: ImportPreview, answered: number) => {
	const fresh = counts.matched - counts.known + answered
	if (fresh > 0) return `Import ${counted(fresh, 'title')}`
	if (restoresProfile) return 'Import'
	return counts.missing > 0 ? `Keep ${counted(counts.missing, 'title')} for later` : undefined
}
