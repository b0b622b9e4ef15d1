import type { Person } from './person.ts'
import type { WorkIndex } from './workIndex.ts'

export interface Taste {
	index: WorkIndex
	person: Person
	seen: number[]
	liked: number[]
}

export const tasteOf = (index: WorkIndex, person: Person): Taste => {
	const rows = (wanted: (kind: string) => boolean) =>
		person.interactions
			.filter(({ kind }) => wanted(kind))
			.sort((a, b) => b.at - a.at)
			.flatMap(({ workId }) => index.rowOf.get(workId) ?? [])
	return {
		index,
		person,
		seen: rows(kind => kind !== 'watchlist'),
		liked: rows(kind => kind === 'like').slice(0, 20)
	}
}
