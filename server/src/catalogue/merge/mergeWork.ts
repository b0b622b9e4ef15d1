import { isDeepStrictEqual } from 'node:util'
import { schemeOf } from '../names.ts'
import type { StoredWork } from '../work.ts'
import { isStated, mergeFacts } from './facts.ts'
import type { Candidate } from './matcher.ts'
import { mergeOffers, type SnapshotsByShelf } from './offers.ts'
import { describesWork, isCurated, ORIGINS, type DatedStatement, type Facts } from './record.ts'

const BEST_KNOWN_SCHEMES = ['imdb', 'goodreads', 'tmdb', 'isbn']

const byTrust = (a: DatedStatement, b: DatedStatement) =>
	ORIGINS.indexOf(a.origin) - ORIGINS.indexOf(b.origin) ||
	(a.asOf && b.asOf ? b.asOf.localeCompare(a.asOf) : 0) ||
	b.turn - a.turn

const isCorrection = ({ origin }: DatedStatement) => origin === 'editor'

/** A correction stands until the value that it would hide comes from a source of a later date. */
const correctFacts = (statements: DatedStatement[]) => {
	const sources = statements.filter(statement => !isCorrection(statement))
	const corrections = statements.filter(isCorrection)
	const merged = mergeFacts([...sources, ...corrections.filter(describesWork)])
	const facts = { ...merged }
	for (const correction of corrections.toReversed()) {
		const later = mergeFacts(sources.filter(({ asOf }) => (asOf ?? '') > (correction.asOf ?? '')))
		for (const field of Object.keys(merged) as (keyof Facts)[]) {
			const isOverruled = isStated(later[field]) && isDeepStrictEqual(later[field], merged[field])
			if (field in correction && !isOverruled) Object.assign(facts, { [field]: correction[field] })
		}
	}
	return facts
}

const chooseExternalId = ({ id, identity }: Candidate, statements: DatedStatement[]) =>
	[
		...statements.filter(isCurated).flatMap(({ externalIds }) => externalIds),
		...BEST_KNOWN_SCHEMES.flatMap(scheme =>
			identity.externalIds.filter(externalId => schemeOf(externalId) === scheme)
		),
		...identity.externalIds
	][0] ?? `tercet:${id}`

/** A work is this function of its records and of the snapshots in force, and of nothing else. */
export const mergeWork = (
	work: Candidate,
	records: DatedStatement[],
	snapshots: SnapshotsByShelf
): StoredWork => {
	const statements = records.toSorted(byTrust)
	const { medium, externalIds } = work.identity
	const externalId = chooseExternalId(work, statements)
	const facts = correctFacts(statements)
	return {
		id: work.id,
		medium,
		externalId,
		externalIds: [externalId, ...externalIds.filter(other => other !== externalId).sort()],
		...facts,
		recommendable: facts.recommendable && facts.summary !== '' && facts.genres.length > 0,
		offers: medium === 'book' ? [] : mergeOffers(statements, snapshots)
	}
}
