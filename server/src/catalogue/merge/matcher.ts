import { hash } from 'node:crypto'
import { unique } from '../../platform/lists.ts'
import { idKey } from '../keys.ts'
import {
	combineIdentities,
	directorKeysOf,
	keysOf,
	titleKeysOf,
	type Identity
} from './identity.ts'
import { areOtherBooks, differIn, likenessByDirector, likenessByTitle } from './likeness.ts'
import type { SourceRecord } from './record.ts'

export interface Candidate {
	id: string
	identity: Identity
}

export interface Arrival extends SourceRecord {
	identity: Identity
}

/** A title that more works share tells them apart no better, and comparing them all is quadratic. */
export const MOST_NAMESAKES = 200

const toWorkId = (seed: string) => hash('sha256', seed).slice(0, 16)

/** Made from the outside id, so that two servers tend to give a work the same one. */
export const proposedId = ({ key, statement }: SourceRecord) =>
	statement.exportedIds?.[0] ?? toWorkId(`${statement.medium} ${statement.externalIds[0] ?? key}`)

/** The keys under which a record's work may already be known. */
export const searchKeysOf = ({ identity, statement }: Arrival) => [
	...identity.externalIds.map(idKey),
	...titleKeysOf(identity),
	...(statement.untranslated ? directorKeysOf(identity) : [])
]

/** The one best candidate. A tie gives none, because a wrong merge is worse than a double. */
const clearBest = (candidates: Candidate[], likeness: (other: Identity) => number) => {
	const [best, next] = candidates
		.map(candidate => ({ candidate, score: likeness(candidate.identity) }))
		.sort((a, b) => b.score - a.score)
	return best && best.score > (next?.score ?? 0) ? best.candidate : undefined
}

const combineAll = (works: Candidate[], identity: Identity) =>
	[...works.map(work => work.identity), identity].reduce(combineIdentities)

/** Gives records their works, in memory: by id first, then by title, year and people. */
export const createMatcher = (known: Candidate[], aliases: Map<string, string>) => {
	const works = new Map<string, Candidate>()
	const idsByKey = new Map<string, Set<string>>()
	/** From each work that proved to be another, to that other. */
	const absorbed = new Map<string, string>()

	const remember = (work: Candidate) => {
		works.set(work.id, work)
		for (const key of keysOf(work.identity)) {
			idsByKey.set(key, (idsByKey.get(key) ?? new Set<string>()).add(work.id))
		}
	}
	known.forEach(remember)

	const currentId = (id: string): string => {
		const next = absorbed.get(id) ?? aliases.get(id)
		return next ? currentId(next) : id
	}

	const find = (keys: string[], { medium }: Identity) =>
		unique(
			keys
				.flatMap(key => idsByKey.get(key) ?? [])
				.flatMap(ids => (ids.size > MOST_NAMESAKES ? [] : [...ids]))
		)
			.flatMap(id => works.get(id) ?? [])
			.filter(({ identity }) => identity.medium === medium)

	const matchById = ({ workId, identity }: Arrival) => {
		const home = workId ? works.get(currentId(workId)) : undefined
		const matches = home ? [home] : []
		const disputed = new Set<string>()
		for (const work of find(identity.externalIds.map(idKey), identity)) {
			if (work === home) continue
			// One wrong cross-reference must not fold two works into one.
			const clashes = matches.some(match => differIn('imdb', match.identity, work.identity))
			if (clashes || areOtherBooks(identity, work.identity)) {
				for (const id of work.identity.externalIds) disputed.add(id)
			} else matches.push(work)
		}
		const externalIds = identity.externalIds.filter(id => !disputed.has(id))
		return { matches, identity: { ...identity, externalIds } }
	}

	const matchByLikeness = ({ identity, statement }: Arrival, matches: Candidate[]) => {
		const isCorrection = statement.origin === 'editor' && statement.supplement
		if (identity.titles.length === 0 || isCorrection) return undefined
		const whole = combineAll(matches, identity)
		const others = (keys: string[]) => find(keys, identity).filter(work => !matches.includes(work))
		const byTitle = clearBest(others(titleKeysOf(identity)), other => likenessByTitle(whole, other))
		if (byTitle || !statement.untranslated) return byTitle
		return clearBest(others(directorKeysOf(identity)), other => likenessByDirector(whole, other))
	}

	const isTaken = (id: string) => works.has(id) || absorbed.has(id) || aliases.has(id)

	const freeId = (id: string, key: string): string =>
		isTaken(id) ? freeId(toWorkId(`${id} ${key}`), key) : id

	const place = (arrival: Arrival) => {
		const { matches, identity } = matchById(arrival)
		const alike = matchByLikeness(arrival, matches)
		if (alike) matches.push(alike)

		const described = matches.find(match => match.identity.described)
		const id = (described ?? matches[0])?.id ?? freeId(proposedId(arrival), arrival.key)
		for (const match of matches.filter(other => other.id !== id)) {
			works.delete(match.id)
			absorbed.set(match.id, id)
		}
		remember({ id, identity: combineAll(matches, identity) })
		return { workId: id, wasKnown: Boolean(described) }
	}

	return { place, currentId, isTaken, works, absorbed }
}
