import { EXPORT_FORMAT, ExportFile } from '@tercet/contract'
import { parseInstant } from '../../platform/clock.ts'
import { Refusal } from '../../platform/refusal.ts'
import type { FileReading } from './record.ts'

export const isExport = (text: string) => /^\s*\{/.test(text) && text.includes(`"${EXPORT_FORMAT}"`)

const parseJson = (text: string): unknown => {
	try {
		return JSON.parse(text)
	} catch {
		throw new Refusal(400, 'unreadable_file', 'The file is damaged or cut off.')
	}
}

export const readExport = (text: string): FileReading => {
	const { data: exported, error } = ExportFile.safeParse(parseJson(text))
	if (error) {
		const place = error.issues[0]?.path.join('.')
		const detail =
			place === 'version'
				? 'It comes from a newer Tercet than this server runs.'
				: `The file is damaged at ${place}.`
		throw new Refusal(400, 'unreadable_file', detail)
	}
	const records = [...exported.history, ...exported.waiting].map(({ work, interactions }) => ({
		clue: work,
		marks: interactions.map(({ kind, at }) => ({ kind, at: parseInstant(at) }))
	}))
	return { source: 'tercet', records, exported }
}
