import { COUNTRIES } from '@tercet/contract'
import JSON5 from 'json5'
import { z } from 'zod'
import { readSerialDate } from '../../platform/files/serialDate.ts'
import { normaliseIsbn } from '../names.ts'
import { cleanSummary, plainText } from './clean/text.ts'

const EMPTY = /^(?:|n\/a|#n\/a|nan|null|-)$/i
const LONGEST_CELL = 50_000

/** An empty cell reads as nothing. `read` gives null for text that it cannot make sense of. */
const cell = <Value>(expected: string, read: (text: string) => Value | null) =>
	z.transform((raw: unknown, context) => {
		const text = typeof raw === 'string' ? raw : JSON.stringify(raw ?? null)
		if (EMPTY.test(text)) return undefined
		const value = text.length > LONGEST_CELL ? null : read(text)
		if (value === null)
			context.issues.push({ code: 'custom', input: raw, message: `expected ${expected}` })
		return value ?? undefined
	})

export const needed = <Value>(optional: z.ZodType<Value | undefined>) =>
	optional.pipe(z.custom<Value>(Boolean, 'is empty'))

// U+FFFD is what the bytes of another encoding turn into.
const readName = (text: string) =>
	text.includes('\uFFFD') || text.length > 400 ? null : plainText(text)

export const name = cell('a name of up to 400 characters, saved as UTF-8', readName)

export const summary = cell('a shorter text', cleanSummary)

const readWholeNumber = (written: string) => {
	const text = written.normalize('NFKC')
	if (/^\d{1,15}$/.test(text)) return Number(text)
	if (/^\d(\.\d+)?e\+?0?\d$/i.test(text)) return Math.round(Number(text))
	const digits = /^(\d{1,3}(?:[,.\s'’]\d{3})+|-?\d{1,15})(?:[.,]0{1,2})?(?: ?min)?$/.exec(text)?.[1]
	return digits ? Math.max(Number(digits.replace(/[^\d-]/g, '')), 0) : null
}

/** Also as spreadsheets save it: `1997.0`, `1,200`, `1 200`. */
export const count = cell('a whole number', readWholeNumber)

export const ratingOutOf = (top: number) =>
	cell(`a rating from 0 to ${top}`, text => {
		const rating = Number(text.normalize('NFKC').replace(',', '.'))
		return rating >= 0 && rating <= top ? Math.round((rating * 1000) / top) / 100 : null
	})

/** A year alone, or the first in a date or a span, where the order of day and month is no matter. */
const readYear = (text: string) => {
	const found = readWholeNumber(text) ?? Number(/(?<!\d)\d{4}(?!\d)/.exec(text)?.[0])
	if (Number.isNaN(found) || found > 2200) return null
	return text.startsWith('-') ? parseInt(text) : found
}

export const year = cell('a year of four digits', readYear)

export const yearOfDate = cell('a date with a year of four digits', text => {
	const serial = readSerialDate(text)
	return serial === undefined ? readYear(text) : new Date(serial).getUTCFullYear()
})

const Literal = z.array(z.string().or(z.object({ name: z.string() }).transform(item => item.name)))

const parseLiteral = (text: string): unknown => {
	try {
		return JSON5.parse(text)
	} catch {
		return null
	}
}

const readList = (text: string, separator: RegExp) => {
	const items = text.startsWith('[')
		? Literal.safeParse(parseLiteral(text)).data
		: text.split(separator)
	const names = items?.map(readName)
	return names?.every(item => item !== null) ? names.filter(Boolean) : null
}

/** A JSON or Python list of names, or of objects with a name, or names with commas between. */
export const list = cell('a list, saved as UTF-8', text => readList(text, /;|,(?! ?[JS]r\b)/))

const COUNTRY_CODES = new Set(COUNTRIES.map(({ code }) => code))

export const countries = cell('country codes', text =>
	(text.toUpperCase().match(/(?<=^|[,;"'] ?)[A-Z]{2}(?=$|[,;"'])/g) ?? []).filter(code =>
		COUNTRY_CODES.has(code)
	)
)

export const medium = cell('a film or a series', text => {
	if (/^(?:movie|film)$/i.test(text)) return 'film' as const
	return /^(?:show|tv|series)$/i.test(text) ? ('series' as const) : null
})

export const imdbId = cell('an IMDb id', text => {
	const number = readWholeNumber(text.replace(/^tt/i, ''))
	return number ? `imdb:tt${String(number).padStart(7, '0')}` : null
})

export const numberedId = (scheme: string) => needed(count).transform(id => `${scheme}:${id}`)

/** Shops put their own numbers in this column too, so one that is no ISBN is passed over. */
export const isbnId = cell('an ISBN', text => {
	const isbn = normaliseIsbn(text)
	return isbn ? `isbn:${isbn}` : undefined
})

export const present = (...values: (string | undefined)[]) =>
	values.filter((value): value is string => Boolean(value))
