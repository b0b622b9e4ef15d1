import { relative } from 'node:path'
import type { CatalogueStatus } from '../availability/status.ts'
import {
	countRows,
	type FileReport,
	type ImportReport,
	type RowsByReason
} from '../catalogue/import/report.ts'
import { toDay } from '../platform/clock.ts'

const figure = (count: number) => count.toLocaleString('en')

export const shortPath = (path: string) => {
	const nearby = relative('.', path)
	return nearby && nearby.length < path.length ? nearby : path
}

const describeRows = (label: string, notes: RowsByReason) =>
	Array.from(notes, ([reason, { count, rows }]) => {
		const more = count > rows.length ? ` and ${figure(count - rows.length)} more` : ''
		return `  ${label} ${count === 1 ? 'row' : 'rows'} ${rows.join(', ')}${more}: ${reason}`
	})

const describeFile = (report: FileReport) => {
	const { layout, rows, added, merged, waiting, skipped, warnings, availability } = report
	const counts = [
		`${figure(rows)} read`,
		`${figure(added)} added`,
		`${figure(merged)} merged`,
		...(waiting > 0 ? [`${figure(waiting)} kept for works not yet known`] : []),
		`${figure(countRows(skipped))} skipped`
	]
	return [
		`${shortPath(report.file)} (${layout ?? ''})`,
		`  ${counts.join(', ')}`,
		...describeRows('Skipped', skipped),
		...describeRows('Partly read', warnings),
		...(availability ? [`  Availability: ${availability}`] : [])
	]
}

export const describeImport = ({ files, works }: ImportReport) => [
	...files.filter(({ layout }) => layout).flatMap(describeFile),
	`Works: ${figure(works.added)} added, ${figure(works.changed)} changed.`
]

export const describeFailures = ({ files }: ImportReport) =>
	files.flatMap(({ file, error }) => (error ? `${shortPath(file)}: ${error}` : []))

const alignColumns = (rows: (string | number)[][]) => {
	const show = (cell: string | number = '') => (typeof cell === 'number' ? figure(cell) : cell)
	const widths = rows[0]?.map((_, column) => Math.max(...rows.map(row => show(row[column]).length)))
	const pad = (cell: string | number, column: number) =>
		show(cell)[typeof cell === 'number' ? 'padStart' : 'padEnd'](widths?.[column] ?? 0)
	return rows.map(row => row.map(pad).join('  ').trimEnd())
}

export const describeStatus = ({ works, services, errors }: CatalogueStatus) => {
	const errorOf = (where: { serviceId: string; country: string }) =>
		errors.find(each => each.serviceId === where.serviceId && each.country === where.country)
	const describe = (failure?: CatalogueStatus['errors'][number]) =>
		failure ? `${toDay(failure.failedAt)}, ${failure.error}` : ''

	const shown = new Set(services.map(errorOf))
	const table = alignColumns([
		['Service', 'Country', 'Type', 'Films', 'Series', 'As of', 'Days old', 'Held', 'Last error'],
		...services.map(each => [
			...[
				each.serviceId,
				each.country,
				each.type,
				each.films,
				each.series,
				each.asOf,
				each.ageDays
			],
			each.isWhole ? 'whole' : 'in part',
			describe(errorOf(each))
		])
	])
	return [
		`Films: ${figure(works.film)}. Series: ${figure(works.series)}. Books: ${figure(works.book)}.`,
		'',
		...(services.length > 0 ? table : ['No availability is held.']),
		...errors
			.filter(failure => !shown.has(failure))
			.map(failure => {
				const subject = `${failure.serviceId} ${failure.country}`.trim() || 'the refresh'
				return `Last error of ${subject}: ${describe(failure)}`
			})
	]
}
