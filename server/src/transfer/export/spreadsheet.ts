import { InteractionKind, Clue, type ExportFile } from '@tercet/contract'
import Papa from 'papaparse'
import { present, year } from '../../catalogue/import/cells.ts'
import { defineLayout, said } from '../read/layout.ts'

const COLUMNS = ['Title', 'Year', 'Medium', 'Creators', 'Kind', 'At', 'External ids'] as const
const NAMING = 'Named by'

// Papa's own pattern misses a formula that spans lines or follows a space.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/

const unescape = (text: string) =>
	text.startsWith("'") && FORMULA.test(text.slice(1)) ? text.slice(1) : text

/** A row an interaction. The byte-order mark is what makes Excel read it as UTF-8. */
export const writeSpreadsheet = ({ history, waiting }: ExportFile) => {
	const entries: ExportFile['waiting'] = [...history, ...waiting]
	const data = entries.flatMap(({ work, interactions }) =>
		interactions.map(({ kind, at }) => [
			work.title,
			work.year,
			work.medium,
			work.creators?.join('; ') ?? '',
			kind,
			at,
			work.externalIds?.join('; ') ?? '',
			work.naming
		])
	)
	const table = Papa.unparse([[...COLUMNS, NAMING], ...data], {
		escapeFormulae: FORMULA,
		quotes: true
	})
	return `${Papa.BYTE_ORDER_MARK}${table}\r\n`
}

export const spreadsheetLayout = defineLayout({
	source: 'tercet',
	columns: COLUMNS,
	optionalColumns: [NAMING],
	read: cell => ({
		clue: Clue.parse({
			medium: present(cell('Medium').toLowerCase())[0],
			externalIds: present(...unescape(cell('External ids')).split('; ')),
			title: unescape(cell('Title')),
			year: year.parse(cell('Year')),
			creators: unescape(cell('Creators')).split(';'),
			naming: present(cell(NAMING))[0]
		}),
		says: said([InteractionKind.parse(cell('Kind').toLowerCase())], [cell('At')])
	})
})
