import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { importCatalogue, type ImportOptions } from '../catalogue/import/importCatalogue.ts'
import { isServiceFile, type SourceFile } from '../catalogue/import/manifest.ts'
import { daysBetween, toDay } from '../platform/clock.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import { recordOutcomes } from './snapshotErrors.ts'
import type { AvailabilityTables } from './tables.ts'

const FRESH_DAYS = 7

interface RefreshOptions extends Pick<ImportOptions, 'acceptShrink' | 'onProgress'> {
	/** Passes over a file whose data is held already and is at most a week old. */
	onlyStale?: boolean
}

const findManifests = async (folder: string) => {
	const names = await readdir(folder, { recursive: true }).catch(() => [])
	return names
		.filter(name => /\.json$/i.test(name))
		.sort()
		.map(name => join(folder, name))
}

const isFresh = (
	source: SourceFile,
	held: AvailabilityTables['serviceSnapshots'][],
	today: string
) => {
	const { service, country, type = 'flatrate', asOf } = source
	return held.some(
		snapshot =>
			snapshot.serviceId === service &&
			snapshot.type === type &&
			snapshot.country === (country ?? snapshot.country) &&
			!source.skipCountries?.includes(snapshot.country) &&
			snapshot.asOf === asOf &&
			daysBetween(snapshot.asOf, today) <= FRESH_DAYS
	)
}

/** Re-reads the availability that the manifests in the operator's folder list. */
export const refreshAvailability = async (
	platform: Pick<Platform, 'db' | 'now' | 'settings'>,
	{ onlyStale, ...options }: RefreshOptions = {}
) => {
	const { db, now, settings } = platform
	const folder = settings.TERCET_CATALOGUE_DIR
	if (!folder) {
		throw new Refusal(400, 'no_folder', 'Set TERCET_CATALOGUE_DIR to the folder of your manifests.')
	}
	const recordFolderError = (error: string | null) =>
		recordOutcomes(platform, [{ serviceId: '', country: '', error }])

	const manifests = await findManifests(folder)
	if (manifests.length === 0) {
		const detail = `${folder} is missing, cannot be read or holds no manifest.`
		await recordFolderError(detail)
		throw new Refusal(400, 'no_manifest', detail)
	}

	const held = onlyStale ? await db.selectFrom('serviceSnapshots').selectAll().execute() : []
	// Our own format carries its offers in its lines, with no service in the manifest.
	const only = (source: SourceFile) =>
		isServiceFile(source)
			? !isFresh(source, held, toDay(now()))
			: /\.jsonl(\.gz)?$/i.test(source.file)
	const report = await importCatalogue(platform, manifests, { ...options, only })
	const failed = report.files.find(({ error, serviceId }) => error && !serviceId)
	await recordFolderError(failed ? `${failed.file}: ${failed.error ?? ''}` : null)
	return report
}
