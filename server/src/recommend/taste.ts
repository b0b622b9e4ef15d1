import { type Medium, perMedium } from '@tercet/contract'
import { type Affinities, NO_AFFINITIES } from './affinities.ts'
import { historyOf, type Verdict } from './history.ts'
import { addOverBits, type ByBit, zeroByBit } from './masks.ts'
import type { Person } from './person.ts'
import { mediumOf, type WorkIndex } from './workIndex.ts'

interface MediumHistory {
	length: number
	/** The rows that they liked or lately saw, and those that they disliked, newest first. */
	enjoyed: number[]
	disliked: number[]
	/** As Culture DNA counts them. */
	genrePoints: ByBit
}

/** A person, read against one index. Make it once and rank with it as often as needed. */
export interface Taste {
	index: WorkIndex
	affinities: Affinities
	person: Person
	/** By row. */
	verdicts: Map<number, Verdict>
	histories: Record<Medium, MediumHistory>
}

const DNA_POINTS: Record<Verdict, number> = { liked: 2, seen: 1, disliked: -1 }

/** Any more, and tapping "Seen it" each day would soon bury someone's likes. */
const LATEST_VIEWINGS = 6

export const tasteOf = (index: WorkIndex, person: Person, affinities = NO_AFFINITIES): Taste => {
	const verdicts = historyOf(person.interactions, id => index.rowOf.get(id))
	const histories = perMedium((): MediumHistory => ({
		length: 0,
		enjoyed: [],
		disliked: [],
		genrePoints: zeroByBit()
	}))
	const viewings = perMedium(() => 0)
	for (const [row, verdict] of verdicts) {
		const medium = mediumOf(index, row)
		const history = histories[medium]
		history.length++
		if (verdict === 'disliked') history.disliked.push(row)
		else if (verdict === 'liked' || viewings[medium]++ < LATEST_VIEWINGS) history.enjoyed.push(row)
		addOverBits(history.genrePoints, index.genres[row] ?? 0, DNA_POINTS[verdict])
	}
	return { index, affinities, person, verdicts, histories }
}
