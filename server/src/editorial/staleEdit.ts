import { Refusal } from '../platform/refusal.ts'

/** Whether `row` is already the result of writing `columns` over `version`, as after a lost reply. */
export const isRetry = <Row extends { version: number }>(
	row: Row,
	version: number,
	columns: Partial<Row>
) => {
	const columnNames = Object.keys(columns) as (keyof Row)[]
	return row.version === version + 1 && columnNames.every(name => row[name] === columns[name])
}

export const staleEdit = (subject: 'list' | 'note') =>
	new Refusal(409, 'stale-edit', `Someone else changed this ${subject} while you had it open.`)
