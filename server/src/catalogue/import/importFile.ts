import { basename } from 'node:path'
import { replaceSnapshot } from '../../availability/replaceSnapshot.ts'
import { reviewSnapshot } from '../../availability/snapshotReview.ts'
import { DAY, toDay } from '../../platform/clock.ts'
import type { Platform } from '../../platform/platform.ts'
import { Refusal } from '../../platform/refusal.ts'
import { isCurated, recordKey, type SourceRecord } from '../merge/record.ts'
import { RECORDS_PER_COMMIT, storeRecords } from '../merge/storeRecords.ts'
import type { Layout, Reading, ReadingContext } from './layout.ts'
import { tercetLayout } from './layouts/tercet.ts'
import { toListing } from './listing.ts'
import { isServiceFile, type ServiceFile, type SourceFile } from './manifest.ts'
import { readStatements, withDataFile } from './readFile.ts'
import type { FileReport } from './report.ts'

export interface ImportRun extends Pick<Platform, 'db' | 'now'> {
	shelfNames: ReadingContext['shelfNames']
	/** The published records read so far. One that two files of a date both hold is taken once. */
	seen: Set<string>
	acceptShrink?: boolean
	asStarter?: boolean
}

type Store = (readings: AsyncIterable<Reading> | Reading[]) => Promise<void>

/** A published layout has one publisher, whereas each file in our own format speaks for itself. */
const sourceName = ({ file, source }: SourceFile, layout: Layout) =>
	layout === tercetLayout ? `${layout.name}: ${source ?? basename(file)}` : layout.name

// A mistyped year would outrank every later source. One day of tolerance covers all time zones.
const isFutureDate = (run: ImportRun, asOf: string) => asOf > toDay(run.now() + DAY)

const findOfferError = (run: ImportRun, { offers = [] }: Reading) => {
	// The starter catalogue is loaded once, so a wrong system clock must not drop its rows.
	if (run.asStarter) return undefined
	const futureOffer = offers.find(({ asOf }) => isFutureDate(run, asOf))
	return futureOffer && `An offer’s date, ${futureOffer.asOf}, is in the future.`
}

const createStore =
	(run: ImportRun, name: string, asOf: string | null, report: FileReport): Store =>
	async readings => {
		const batch: SourceRecord[] = []
		const commit = async () => {
			for (const outcome of await storeRecords(run.db, name, batch.splice(0))) report[outcome] += 1
		}
		for await (const { listedIn, ...statement } of readings) {
			if (run.asStarter) statement.origin = 'starter'
			const key = recordKey(statement)
			const { size } = run.seen
			if (!isCurated(statement) && run.seen.add([name, key, asOf].join()).size === size) continue
			if (batch.push({ key, asOf, statement }) === RECORDS_PER_COMMIT) await commit()
		}
		await commit()
	}

const importSnapshot = async (
	run: ImportRun,
	source: ServiceFile,
	readings: Reading[],
	store: Store
) => {
	if (readings.length === 0 && !run.acceptShrink) {
		throw new Refusal(400, 'no_titles', 'It lists no titles, so the last data is kept.')
	}
	const { snapshot, records } = toListing(source, readings)
	const { countries, isOutdated, error } = await reviewSnapshot(run.db, snapshot, run.acceptShrink)
	await store(readings)
	if (countries.length === 0) {
		return { error, availability: isOutdated ? 'kept, since newer data is held' : 'unchanged' }
	}
	await replaceSnapshot(run.db, snapshot, records, countries)
	const where = countries.length > 5 ? `${countries.length} countries` : countries.join(', ')
	return { error, availability: `${source.service} in ${where}, as of ${source.asOf}` }
}

export const importFile = (
	run: ImportRun,
	source: SourceFile,
	report: FileReport,
	onProgress: (fraction: number) => void
) =>
	withDataFile(
		source.file,
		async table => {
			if (source.asOf && isFutureDate(run, source.asOf)) {
				throw new Refusal(400, 'future_date', `Its date, ${source.asOf}, is in the future.`)
			}
			const name = run.asStarter ? 'starter' : sourceName(source, table.layout)
			const store = createStore(run, name, source.asOf ?? null, report)
			const statements = readStatements(table, run.shelfNames, report, reading =>
				findOfferError(run, reading)
			)
			if (!isServiceFile(source)) {
				if (table.layout.stage === 'offers') {
					report.availability = 'not read, since no manifest names the service and date'
				}
				return store(statements)
			}

			// A service's catalogue is judged whole before any of it is stored.
			const readings: Reading[] = []
			for await (const reading of statements) readings.push(reading)
			if (table.isCutOff()) {
				throw new Refusal(
					400,
					'cut_off',
					'It ends in the middle of a row, so the last data is kept.'
				)
			}
			Object.assign(report, await importSnapshot(run, source, readings, store))
		},
		onProgress
	)
