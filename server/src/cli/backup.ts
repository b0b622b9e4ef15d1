import type { Command } from 'commander'
import { backUp } from '../backup/backup.ts'
import { restore } from '../backup/restore.ts'
import { configureForBulkWrites } from '../platform/database/connect.ts'
import { print } from './print.ts'
import { withPlatform } from './withPlatform.ts'

const report = (done: string, { people, works }: { people: number; works: number }) =>
	print(`${done} (people: ${people}, works: ${works}).`)

export const addBackupCommands = (program: Command) => {
	program
		.command('backup')
		.description('write a consistent copy of the database, even while it is in use')
		.argument('<file>')
		.action((file: string) =>
			withPlatform(async platform => report(`Backed up to ${file}`, await backUp(platform, file)))
		)

	program
		.command('restore')
		.description('fill an empty database, SQLite or PostgreSQL, from a backup')
		.argument('<file>')
		.option('--force', 'replace whatever the database holds')
		.action((file: string, options: { force?: true }) =>
			withPlatform(async platform => {
				await configureForBulkWrites(platform.db)
				report(`Restored ${file}`, await restore(platform, file, options))
			})
		)
}
