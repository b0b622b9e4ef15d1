import type { Learned } from './affinities.ts'
import { historyOf, type Verdict } from './history.ts'
import { addAt, numberIn, packLists } from './lists.ts'
import type { TimedInteraction } from './person.ts'

/** These bound the time and memory of training, and the size of its result. */
const LIMITS = { steps: 1_000_000, stepsPerPerson: 500, works: 10_000, linksPerWork: 80 }

/** A link that one person alone made would show their history to others. */
const PEOPLE_PER_LINK = 2

const PAIRING = {
	/** What any two works of one history count for, before its length is allowed for. */
	together: 3,
	/** What a work just before another counts for, where one just after counts 1. */
	before: 0.2,
	stepsToFade: 20,
	/** Added to every audience, so that a few people do not make a perfect match. */
	shrink: 3
}

const ENJOYMENT: Record<Verdict, number> = { liked: 1, seen: 0.35, disliked: 0 }

type Histories = Iterable<TimedInteraction[]> | AsyncIterable<TimedInteraction[]>

/** Every history, oldest step first, laid end to end. */
const readSteps = async (histories: Histories) => {
	const numbers = new Map<string, number>()
	const work = new Int32Array(LIMITS.steps)
	const enjoyment = new Float32Array(LIMITS.steps)
	const person = new Int32Array(LIMITS.steps)
	const starts = [0]
	const stepsAt: number[][] = []
	let step = 0
	for await (const interactions of histories) {
		const history = [...historyOf(interactions, id => id)]
			.filter(([, verdict]) => verdict !== 'disliked')
			.slice(0, LIMITS.stepsPerPerson)
		if (step + history.length > LIMITS.steps) break
		for (const [workId, verdict] of history.reverse()) {
			const number = numberIn(numbers, workId)
			work[step] = number
			enjoyment[step] = ENJOYMENT[verdict]
			person[step] = starts.length - 1
			const steps = (stepsAt[number] ??= [])
			steps.push(step++)
		}
		starts.push(step)
	}
	const historyAround = (at: number) => {
		const owner = person[at] ?? 0
		return { start: starts[owner] ?? 0, end: starts[owner + 1] ?? 0 }
	}
	const works = Array.from(numbers, ([id, number]) => ({
		id,
		number,
		steps: stepsAt[number] ?? []
	}))
		.filter(({ steps }) => steps.length >= PEOPLE_PER_LINK)
		.sort((a, b) => b.steps.length - a.steps.length)
		.slice(0, LIMITS.works)
	const positions = new Int32Array(numbers.size).fill(-1)
	for (const [position, { number }] of works.entries()) positions[number] = position
	const workAt = work.subarray(0, step).map(number => positions[number] ?? -1)
	return { works, workAt, enjoyment, historyAround }
}

/** How much a work counts as following another, by its distance plus `stepsPerPerson`. */
const nearnessTable = () =>
	Float64Array.from({ length: 2 * LIMITS.stepsPerPerson }, (_, position) => {
		const distance = position - LIMITS.stepsPerPerson
		return (distance > 0 ? 1 : PAIRING.before) * Math.exp(-Math.abs(distance) / PAIRING.stepsToFade)
	})

/**
 * Links each work to those that the same people enjoyed, most of all soon after it: item-to-item
 * cosine, with each pair in a history weighted by how close the two stand.
 */
export const train = async (histories: Histories): Promise<Learned> => {
	const { works, workAt, enjoyment, historyAround } = await readSteps(histories)
	const nearness = nearnessTable()
	const audiences = works.map(({ steps }) =>
		steps.reduce((sum, step) => sum + (enjoyment[step] ?? 0), PAIRING.shrink)
	)
	const discounts = audiences.map(audience => 1 / Math.sqrt(audience))
	const sums = new Float64Array(works.length)
	const people = new Int32Array(works.length)

	const links = works.map(({ steps }, source) => {
		const linked: number[] = []
		sums.fill(0)
		people.fill(0)
		for (const from of steps) {
			const { start, end } = historyAround(from)
			const together = PAIRING.together / Math.sqrt(end - start + 10)
			const weight = Math.sqrt(enjoyment[from] ?? 0)
			for (let to = start; to < end; to++) {
				const target = workAt[to] ?? -1
				if (target < 0 || to === from) continue
				const near = nearness[to - from + LIMITS.stepsPerPerson] ?? 0
				sums[target] = (sums[target] ?? 0) + weight * (enjoyment[to] ?? 0) * (together + near)
				people[target] = (people[target] ?? 0) + 1
				if (people[target] === PEOPLE_PER_LINK) linked.push(target)
			}
		}
		const scale = discounts[source] ?? 0
		const strengthOf = (target: number) => (sums[target] ?? 0) * (discounts[target] ?? 0) * scale
		const weakest = new Float64Array(linked.map(strengthOf)).sort().at(-LIMITS.linksPerWork) ?? 0
		const targets = linked.filter(each => strengthOf(each) >= weakest).slice(0, LIMITS.linksPerWork)
		return { targets, strengths: targets.map(strengthOf) }
	})

	// Later likes count more: the first are mostly of works that onboarding put forward.
	const votes = new Float32Array(works.length)
	for (const [step, position] of workAt.entries()) {
		if (position < 0 || enjoyment[step] !== ENJOYMENT.liked) continue
		const { start, end } = historyAround(step)
		addAt(votes, position, ((step - start + 1) / (end - start)) * Math.min(1, 60 / (end - start)))
	}

	return {
		workIds: works.map(work => work.id),
		links: packLists(links.map(link => link.targets)),
		strengths: new Float32Array(links.flatMap(link => link.strengths)),
		votes
	}
}
