import type { TimedInteraction } from './person.ts'

export type Verdict = 'liked' | 'seen' | 'disliked'

const VERDICTS = { like: 'liked', dislike: 'disliked', watched: 'seen', read: 'seen' } as const

/** One verdict for each work that someone has seen, newest first. Saving a work is not seeing it. */
export const historyOf = <Work>(
	interactions: readonly TimedInteraction[],
	find: (workId: string) => Work | undefined
) => {
	const history = new Map<Work, Verdict>()
	const newestFirst = interactions.toSorted((a, b) => b.at - a.at || (a.workId < b.workId ? 1 : -1))
	for (const { workId, kind } of newestFirst) {
		const work = find(workId)
		if (work === undefined || kind === 'watchlist') continue
		if ((history.get(work) ?? 'seen') === 'seen') history.set(work, VERDICTS[kind])
	}
	return history
}
