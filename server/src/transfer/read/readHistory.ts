import { basename } from 'node:path'
import { SkipReason, type SkippedRows } from '@tercet/contract'
import { decodeText } from '../../platform/files/text.ts'
import { groupBy, unique } from '../../platform/lists.ts'
import { Refusal } from '../../platform/refusal.ts'
import { mergeBy } from '../entry.ts'
import { withAdvice } from './advice.ts'
import { createUnpacker, isArchive, isAside, type UploadedFile } from './archive.ts'
import { isExport, readExport } from './readExport.ts'
import { readTable } from './readTable.ts'
import type { FileReading, HistoryRecord, ReadingContext } from './record.ts'

export const MOST_ROWS = 200_000
const MOST_EXAMPLES = 5
const MOST_PROFILES = 50

const unpackAll = async (uploads: UploadedFile[]) => {
	const unpack = createUnpacker()
	const files: UploadedFile[] = []
	for (const upload of uploads) {
		try {
			files.push(...(isArchive(upload) ? await unpack(upload) : [upload]))
		} catch (error) {
			throw withAdvice(error, upload.path)
		}
	}
	return files
}

const hasRows = (text: string) => /[\r\n]/.test(text.trim())

const readFiles = async (files: UploadedFile[], context: ReadingContext) => {
	let rows = 0
	const countRow = () => {
		if (++rows <= MOST_ROWS) return
		const limit = MOST_ROWS.toLocaleString('en')
		throw new Refusal(413, 'too-large', `An import can hold ${limit} rows. Bring it in parts.`)
	}
	const decoded = files.map(({ path, bytes }) => ({ path, text: decodeText(bytes) }))
	const filled = decoded.filter(({ text }) => isExport(text) || hasRows(text))
	const readings: FileReading[] = []
	// An empty file is an error only if the upload holds nothing else.
	for (const { path, text } of filled.length > 0 ? filled : decoded) {
		if (!isExport(text)) {
			readings.push(await readTable(path, text, context, countRow))
			continue
		}
		try {
			const reading = readExport(text)
			reading.records.forEach(countRow)
			readings.push(reading)
		} catch (error) {
			throw withAdvice(error, path, 'tercet')
		}
	}
	return readings
}

const chooseProfile = (profiles: string[], wanted?: string) => {
	if (!wanted || profiles.length === 0) return profiles.length === 1 ? profiles[0] : undefined
	const profile =
		profiles.find(name => name === wanted) ??
		profiles.find(name => name.toLowerCase() === wanted.toLowerCase())
	if (profile) return profile
	const detail = `The file has no profile called “${wanted}”. It has ${profiles.join(', ')}.`
	throw new Refusal(400, 'unknown-profile', detail)
}

const tallySkipped = (records: HistoryRecord[]): SkippedRows[] => {
	const byReason = groupBy(records, ({ skip }) => skip)
	return SkipReason.options.flatMap(reason => {
		const skipped = byReason.get(reason)
		if (!skipped) return []
		// What the rest of the household watched is not this person's to see.
		const titles = reason === 'other-profile' ? [] : skipped.map(({ clue }) => clue.title)
		const examples = unique(titles).filter(Boolean).slice(0, MOST_EXAMPLES)
		return { reason, count: skipped.length, examples }
	})
}

/** What the uploaded files say, title by title. It needs no catalogue. */
export const readHistory = async (uploads: UploadedFile[], context: ReadingContext) => {
	const wanted = uploads.filter(({ path }) => !isAside(path))
	const taken = wanted.length > 0 ? wanted : uploads
	const readings = await readFiles(await unpackAll(taken), context)
	const exported = readings.find(reading => reading.exported)?.exported
	const everyones = readings.flatMap(({ records }) => records)
	if (everyones.length === 0 && !exported) {
		const refusal = new Refusal(400, 'empty_file', 'The file is empty below its header.')
		throw withAdvice(refusal, taken[0]?.path ?? '', readings[0]?.source)
	}

	const profiles = unique(everyones.map(({ profile = '' }) => profile))
		.filter(Boolean)
		.slice(0, MOST_PROFILES)
	const profile = chooseProfile(profiles, context.profile)
	const records = everyones.map((record): HistoryRecord =>
		(record.profile ?? profile) === profile ? record : { ...record, skip: 'other-profile' }
	)
	const entries = records.flatMap(({ clue, marks, skip }) => (skip ? [] : { clue, marks }))

	return {
		sources: unique(readings.map(({ source }) => source)),
		profiles,
		profile: profile ?? null,
		dateOrder: readings.find(({ dateOrder }) => dateOrder)?.dateOrder ?? null,
		skipped: tallySkipped(records),
		ignoredFiles: uploads.filter(file => !taken.includes(file)).map(({ path }) => basename(path)),
		entries: mergeBy(entries, ({ clue }) => JSON.stringify(clue)),
		exported
	}
}
