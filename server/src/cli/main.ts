import { Command } from 'commander'
import { VERSION } from '../installation.ts'
import { loadEnvFile } from '../platform/envFile.ts'
import { asOutage } from '../platform/outages.ts'
import { addBackupCommands } from './backup.ts'
import { addBulletinCommand } from './bulletin.ts'
import { addCatalogueCommands } from './catalogue.ts'
import { addIndexCommand } from './catalogueIndex.ts'
import { ignoreBrokenPipe } from './print.ts'
import { addReportCommands } from './reports.ts'
import { addEditorCommands } from './editor.ts'
import { addServeCommands } from './serve.ts'

const describe = (error: unknown): string => {
	if (error instanceof AggregateError) return error.errors.map(describe).join('\n')
	if (!(error instanceof Error)) return String(error)
	return error.cause ? `${error.message}\n${describe(error.cause)}` : error.message
}

const program = new Command('tercet')
	.description('One film, one series and one book, chosen for you every morning')
	.version(VERSION)

addServeCommands(program)
addIndexCommand(addCatalogueCommands(program))
addBulletinCommand(program)
addEditorCommands(program)
addReportCommands(program)
addBackupCommands(program)

process.stdout.on('error', ignoreBrokenPipe)

try {
	loadEnvFile()
	await program.parseAsync()
} catch (error) {
	const outage = asOutage(error)
	if (outage) console.error(outage.message)
	console.error(describe(error))
	process.exitCode = 1
}
