import { randomUUID } from 'node:crypto'
import type { Medium } from '@tercet/contract'
import { toDay } from '../platform/clock.ts'
import { unique } from '../platform/lists.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import { withCatalogueLock } from './changes.ts'
import { mergeWorks } from './merge/mergeStale.ts'
import type { Facts, SourceRecord, Statement } from './merge/record.ts'
import { readRecords } from './merge/recordQueries.ts'
import { storeRecords } from './merge/storeRecords.ts'
import { groupOffers, type CatalogueWork, type WorkOffer } from './work.ts'
import { shelfOf } from './merge/offers.ts'
import { readWorks } from './works.ts'

const SOURCE = 'editors'

export interface Correction {
	workId: string
	/** Only the fields given change, and null empties one. `{ retired: true }` retires the work. */
	facts?: Partial<Facts>
	offer?: Pick<WorkOffer, 'country' | 'serviceId' | 'type'> & { on: boolean }
}

export interface NewWork extends Partial<Facts> {
	medium: Medium
	title: string
	externalIds?: string[]
}

type Context = Pick<Platform, 'db' | 'now'>

/** Each fact and offer is a record of its own, so that each keeps its own date. */
const toRecords = (
	{ facts = {}, offer }: Correction,
	{ id, medium }: CatalogueWork,
	asOf: string
) => {
	const record = (subject: string, stated: Partial<Statement>): SourceRecord => ({
		key: `${id} ${subject}`,
		workId: id,
		asOf,
		statement: { ...stated, origin: 'editor', supplement: true, medium, externalIds: [] }
	})
	const stated: Record<string, unknown> = {
		...(facts.summary && { recommendable: true }),
		...facts
	}
	const records = Object.entries(stated)
		.filter(([, value]) => value !== undefined)
		.map(([field, value]) => record(field, { [field]: value }))
	if (!offer) return records
	const offers = groupOffers([{ ...offer, asOf, basis: 'editor' }])
	return [...records, record(shelfOf(offer), offer.on ? { offers } : { endedOffers: offers })]
}

/** Gives the ids of the works that the records went to. */
const storeAndMerge = async (db: Context['db'], records: SourceRecord[]) => {
	await storeRecords(db, SOURCE, records)
	const stored = await readRecords(
		db,
		SOURCE,
		records.map(({ key }) => key)
	)
	const ids = unique([...stored.values()].map(({ workId }) => workId))
	await mergeWorks(db, ids)
	return ids
}

/** Applies all or none, dated today. Each stands until a source of a later date says otherwise. */
export const applyCorrections = ({ db, now }: Context, corrections: Correction[]) =>
	withCatalogueLock(db, async transaction => {
		const works = await readWorks(
			transaction,
			corrections.map(({ workId }) => workId)
		)
		const records = corrections.flatMap(correction => {
			const work = works.get(correction.workId)
			if (!work) throw new Refusal(404, 'unknown-work', 'That work is not in the catalogue.')
			return toRecords(correction, work, toDay(now()))
		})
		await storeAndMerge(transaction, records)
	})

/** Adds a missing work and gives its id. If it proves to be there already, that work is corrected. */
export const addWork = ({ db, now }: Context, { externalIds = [], ...work }: NewWork) =>
	withCatalogueLock(db, async transaction => {
		const statement: Statement = { ...work, origin: 'editor', externalIds }
		const record = { key: randomUUID(), asOf: toDay(now()), statement }
		const [id] = await storeAndMerge(transaction, [record])
		if (!id) throw new Error('A stored record has no work.')
		return id
	})
