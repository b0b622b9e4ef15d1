import { basename } from 'node:path'
import { setImmediate as letOthersRun } from 'node:timers/promises'
import type { Platform } from '../../platform/platform.ts'
import { recordKey, type Statement } from '../merge/record.ts'
import { storeRecords } from '../merge/storeRecords.ts'
import type { Layout, Reading, ReadingContext } from './layout.ts'
import { tercetLayout } from './layouts/tercet.ts'
import type { SourceFile } from './manifest.ts'
import { readStatements, withDataFile } from './readFile.ts'
import type { FileReport } from './report.ts'

const RECORDS_PER_COMMIT = 500

export interface ImportRun
	extends Pick<Platform, 'db' | 'now'>, Pick<ReadingContext, 'shelfNames'> {
	acceptShrink?: boolean
	asStarter?: boolean
}

/** A published layout has one publisher, whereas each file in our own format speaks for itself. */
const sourceName = ({ file, source }: SourceFile, layout: Layout) =>
	layout === tercetLayout ? `${layout.name}: ${source ?? basename(file)}` : layout.name

export const importFile = (
	run: ImportRun,
	source: SourceFile,
	report: FileReport,
	onProgress: (fraction: number) => void
) =>
	withDataFile(source.file, async (table, fractionRead) => {
		const name = run.asStarter ? 'starter' : sourceName(source, table.layout)

		const storeBatch = async (readings: Reading[]) => {
			const records = readings.map(({ listedIn, ...stated }) => {
				const statement: Statement = run.asStarter ? { ...stated, origin: 'starter' } : stated
				return { key: recordKey(statement), asOf: source.asOf ?? null, statement }
			})
			for (const { outcome } of await storeRecords(run.db, name, records)) report[outcome] += 1
			onProgress(fractionRead())
			await letOthersRun()
		}

		const store = async (readings: AsyncIterable<Reading> | Reading[]) => {
			const batch: Reading[] = []
			for await (const reading of readings) {
				if (batch.push(reading) === RECORDS_PER_COMMIT) await storeBatch(batch.splice(0))
			}
			await storeBatch(batch)
		}

		await store(readStatements(table, run.shelfNames, report))
	})
