import type { Command } from 'commander'
import { addService } from '../availability/addService.ts'
import { refreshAvailability } from '../availability/refresh.ts'
import { readCatalogueStatus } from '../availability/status.ts'
import { exportCatalogue } from '../catalogue/exportCatalogue.ts'
import { importCatalogue, type ImportOptions } from '../catalogue/import/importCatalogue.ts'
import type { ImportReport } from '../catalogue/import/report.ts'
import { loadSnapshot } from '../catalogue/snapshot.ts'
import { catalogueVersion } from '../catalogue/works.ts'
import { configureForBulkWrites } from '../platform/database/connect.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import { describeFailures, describeImport, describeStatus, shortPath } from './catalogueOutput.ts'
import { print, printJson } from './print.ts'
import { withProgressBar } from './progressBar.ts'
import { withPlatform } from './withPlatform.ts'

const ACCEPT_SHRINK = [
	'--accept-shrink',
	'let a service lose more than half of its titles'
] as const

const runImport = (
	{ acceptShrink }: ImportOptions,
	task: (platform: Platform, options: ImportOptions) => Promise<ImportReport>
) =>
	withPlatform(async platform => {
		const { db } = platform
		await configureForBulkWrites(db)
		const report = await withProgressBar(updateBar =>
			task(platform, {
				acceptShrink,
				onProgress: (fraction, step) => updateBar(fraction, shortPath(step).slice(-32))
			})
		)
		for (const line of describeImport(report)) print(line)
		// Left on disk, so that the next start answers at once.
		if (report.works.added + report.works.changed > 0)
			await loadSnapshot(platform, await catalogueVersion(db))
		const failures = describeFailures(report)
		if (failures.length > 0) throw new Refusal(400, 'import_failed', failures.join('\n'))
	})

export const addCatalogueCommands = (program: Command) => {
	const catalogue = program.command('catalogue').description('manage works and their availability')

	catalogue
		.command('import')
		.description('import manifests, files in our own format, or data files in a known layout')
		.argument('<paths...>')
		.option(...ACCEPT_SHRINK)
		.action((paths: string[], flags: ImportOptions) =>
			runImport(flags, (platform, options) => importCatalogue(platform, paths, options))
		)

	catalogue
		.command('export')
		.description('write every work as JSON Lines, gzipped if the name ends in .gz')
		.argument('<file>')
		.action((file: string) =>
			withPlatform(async ({ db }) => {
				print(`Works written to ${file}: ${await exportCatalogue(db, file)}.`)
			})
		)

	catalogue
		.command('refresh')
		.description('re-read availability from the manifests in TERCET_CATALOGUE_DIR')
		.option(...ACCEPT_SHRINK)
		.action((flags: ImportOptions) => runImport(flags, refreshAvailability))

	catalogue
		.command('status')
		.description('show counts, age and last error by service and country')
		.option('--json', 'print JSON')
		.action(({ json }: { json?: boolean }) =>
			withPlatform(async platform => {
				const status = await readCatalogueStatus(platform)
				if (json) printJson(status)
				else for (const line of describeStatus(status)) print(line)
			})
		)

	catalogue
		.command('add-service')
		.description('add a streaming service, or give a listed one a name or a logo')
		.argument('<id>', 'lower case with hyphens, as manifests name it')
		.argument('<name>')
		.requiredOption('--countries <codes...>', 'where it is offered, such as GB IE')
		.option('--logo-url <address>', 'an https:// address of its logo')
		.action((id: string, name: string, flags: { countries: string[]; logoUrl?: string }) =>
			withPlatform(async ({ db }) => {
				await addService(db, { id, name, ...flags })
				print(`${id} is listed in ${flags.countries.join(', ').toUpperCase()}.`)
			})
		)

	return catalogue
}
