import { finishedKind, type Clue, type InteractionKind, type Work } from '@tercet/contract'

export interface Mark {
	kind: InteractionKind
	/** Null where the file gives no date that can be true. */
	at: number | null
	/** Where a source says a thing twice, the higher rank is its own last word. */
	rank?: number
}

/** What a history says of one title. */
export interface Entry {
	clue: Clue
	marks: Mark[]
}

export interface MarkedWork {
	workId: string
	marks: Mark[]
}

/** One mark of each kind, and one opinion: the highest in rank, and of those the latest. */
const mergeMarks = (marks: Mark[]) => {
	const weakestFirst = marks.toSorted(
		(a, b) => (a.rank ?? 0) - (b.rank ?? 0) || (a.at ?? -Infinity) - (b.at ?? -Infinity) || 0
	)
	const subjectOf = ({ kind }: Mark) => (kind === 'dislike' ? 'like' : kind)
	return [...new Map(weakestFirst.map(mark => [subjectOf(mark), mark])).values()]
}

/** Joins the items that share a key into the first of them. */
export const mergeBy = <Item extends { marks: Mark[] }>(
	items: Iterable<Item>,
	keyOf: (item: Item) => string
) => {
	const merged = new Map<string, Item>()
	for (const item of items) {
		const key = keyOf(item)
		const first = merged.get(key) ?? { ...item, marks: [] }
		merged.set(key, { ...first, marks: mergeMarks([...first.marks, ...item.marks]) })
	}
	return [...merged.values()]
}

export const mergeByWork = (works: MarkedWork[]) => mergeBy(works, ({ workId }) => workId)

/** An export that was edited by hand may call a film read. */
export const marksFor = ({ medium }: Pick<Work, 'medium'>, marks: Mark[]): Mark[] =>
	marks.map(mark =>
		mark.kind === 'watched' || mark.kind === 'read' ? { ...mark, kind: finishedKind(medium) } : mark
	)
