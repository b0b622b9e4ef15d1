import type { CatalogueWork } from '../../catalogue/work.ts'
import { adaptedStory, leadingCast, mainCreators, nameKey, ownStory } from '../kinship.ts'
import { numberIn } from '../lists.ts'
import { type Holder, indexTraits } from './traits.ts'

const TIE_WEIGHTS = { story: 4, franchise: 3, creator: 1, cast: 0.2 }

/** Ties are the hard facts that two works share: a story, a franchise, a creator or a star. */
export const createTieReader = () => {
	const numbers = new Map<string, number>()
	const weights: number[] = []

	const tie = (kind: keyof typeof TIE_WEIGHTS) => (key: string) => {
		const number = numberIn(numbers, `${kind} ${key}`)
		weights[number] = TIE_WEIGHTS[kind]
		return number
	}

	const read = (work: CatalogueWork) => [
		...new Set([
			...[ownStory(work), adaptedStory(work)].filter(key => key !== null).map(tie('story')),
			...(work.franchise ? [nameKey(work.franchise.name)] : []).map(tie('franchise')),
			...mainCreators(work).map(nameKey).map(tie('creator')),
			...leadingCast(work).map(nameKey).map(tie('cast'))
		])
	]

	const index = (works: readonly (Holder & { ties: number[] })[]) =>
		indexTraits(
			works,
			{ lists: works.map(work => work.ties), traitCount: numbers.size },
			number => weights[number] ?? 0
		)

	return { read, index }
}
