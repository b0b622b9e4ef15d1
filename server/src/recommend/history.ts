import type { TimedInteraction } from './person.ts'

export type Verdict = 'liked' | 'seen' | 'disliked'

const VERDICTS = { like: 'liked', dislike: 'disliked', watched: 'seen', read: 'seen' } as const

export const newestFirst = (a: TimedInteraction, b: TimedInteraction) =>
	b.at - a.at || Number(a.workId < b.workId) - Number(a.workId > b.workId)

/** One verdict for each work that someone has seen, newest first. Saving a work is not seeing it. */
export const historyOf = <Work>(
	interactions: readonly TimedInteraction[],
	find: (workId: string) => Work | undefined
) => {
	const history = new Map<Work, Verdict>()
	for (const { workId, kind } of interactions.toSorted(newestFirst)) {
		const work = find(workId)
		if (work === undefined || kind === 'watchlist') continue
		if ((history.get(work) ?? 'seen') === 'seen') history.set(work, VERDICTS[kind])
	}
	return history
}
