import { ReportState, type ProblemReport } from '@tercet/contract'
import { Argument, Option, type Command } from 'commander'
import type { Database } from '../platform/database/connect.ts'
import { listReports, setReportState } from '../reports/triage.ts'
import { print, printJson } from './print.ts'
import { withPlatform } from './withPlatform.ts'

const readAll = async (db: Database, state?: ReportState) => {
	const reports: ProblemReport[] = []
	let cursor: string | undefined
	do {
		const { items, next } = await listReports(db, { state, cursor })
		reports.push(...items)
		cursor = next ?? undefined
	} while (cursor)
	return reports
}

const printReport = (report: ProblemReport) => {
	const { id, state, category, createdAt, reporter, appVersion, screen, work, text } = report
	print([id, state, category, createdAt].join(' · '))
	print(`  ${[reporter.email, `version ${appVersion}`, screen].filter(Boolean).join(' · ')}`)
	if (work) print(`  About ${work.title} (${work.id})`)
	for (const line of text.split(/\r?\n/)) print(`  > ${line}`)
	print()
}

export const addReportCommands = (program: Command) => {
	const reports = program.command('reports').description('read and answer problem reports')

	reports
		.command('list', { isDefault: true })
		.description('list them, newest first')
		.addOption(
			new Option('--state <state>', 'only those in this state').choices(ReportState.options)
		)
		.option('--json', 'print JSON')
		.action(({ state, json }: { state?: ReportState; json?: true }) =>
			withPlatform(async ({ db }) => {
				const found = await readAll(db, state)
				if (json) printJson(found)
				else if (found.length === 0) print('No reports.')
				else found.forEach(printReport)
			})
		)

	reports
		.command('set')
		.description('change the state of one')
		.argument('<id>')
		.addArgument(new Argument('<state>').choices(ReportState.options))
		.action((id: string, state: ReportState) =>
			withPlatform(async ({ db }) => {
				await setReportState(db, id, state)
				print(`${id} is now ${state}.`)
			})
		)
}
