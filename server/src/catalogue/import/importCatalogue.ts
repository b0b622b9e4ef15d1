import { basename } from 'node:path'
import { recordOutcomes } from '../../availability/snapshotErrors.ts'
import type { Platform } from '../../platform/platform.ts'
import type { ProgressListener } from '../../platform/progress.ts'
import { Refusal } from '../../platform/refusal.ts'
import { mergeStaleWorks } from '../merge/mergeStale.ts'
import { importFile, type ImportRun } from './importFile.ts'
import { STAGES } from './layout.ts'
import { tercetLayout } from './layouts/tercet.ts'
import { linkWorks } from './linkWorks.ts'
import { readManifest, type SourceFile } from './manifest.ts'
import { withDataFile } from './readFile.ts'
import { createFileReport, describeError, type FileReport, type ImportReport } from './report.ts'

/** The part of the progress that reading takes. Merging takes the rest. */
const READING_SHARE = 0.7

export interface ImportOptions extends Pick<ImportRun, 'acceptShrink' | 'asStarter'> {
	/** Chooses among the files that the manifests list. */
	only?: (source: SourceFile) => boolean
	onProgress?: ProgressListener
}

/** A fault of the file goes in its report. Any other, such as a full disk, stops the import. */
const blame = (report: FileReport) => (error: unknown) => {
	const isUnreadable = error instanceof Error && 'path' in error
	if (!isUnreadable && !(error instanceof Refusal)) throw error
	report.error = describeError(error)
	return undefined
}

interface QueuedFile {
	source: SourceFile
	report: FileReport
	stage: number
}

const toOutcome = ({ source: { file, service, country = '' }, report: { error } }: QueuedFile) =>
	service ? { serviceId: service, country, error: error && `${basename(file)}: ${error}` } : []

/** Imports manifests and data files. A file that fails has an `error`, and the rest go on. */
export const importCatalogue = async (
	{ db, now }: Pick<Platform, 'db' | 'now'>,
	paths: string[],
	{ only = () => true, onProgress, ...options }: ImportOptions = {}
): Promise<ImportReport> => {
	const files: FileReport[] = []
	const queue: QueuedFile[] = []
	for (const path of paths) {
		const manifestReport = createFileReport(path)
		const listed = await readManifest(path).catch(blame(manifestReport))
		if (manifestReport.error) {
			files.push(manifestReport)
			continue
		}
		for (const source of (listed ?? [{ file: path }]).filter(only)) {
			const report = createFileReport(source.file, source.service)
			const layout = await withDataFile(source.file, table => table.layout).catch(blame(report))
			report.layout = layout?.name ?? null
			queue.push({ source, report, stage: STAGES.indexOf(layout?.stage ?? 'ids') })
		}
	}

	const run: ImportRun = { db, now, shelfNames: new Map(), seen: new Set(), ...options }
	queue.sort((a, b) => a.stage - b.stage)
	for (const [index, { source, report }] of queue.entries()) {
		const advance = (fraction: number) =>
			onProgress?.(((index + fraction) / queue.length) * READING_SHARE, source.file)
		if (!report.error) await importFile(run, source, report, advance).catch(blame(report))
		files.push(report)
	}

	const works = await mergeStaleWorks(db, fraction =>
		onProgress?.(READING_SHARE + fraction * (1 - READING_SHARE), 'merging')
	)
	// Even with nothing changed, since the import before may have been killed just here.
	if (files.some(({ layout, error }) => layout !== tercetLayout.name && !error)) {
		await linkWorks(db)
		await mergeStaleWorks(db)
	}
	await recordOutcomes(run, queue.flatMap(toOutcome))
	return { files, works }
}
