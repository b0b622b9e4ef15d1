import { Day } from '@tercet/contract'
import { DateTime } from 'luxon'
import { z } from 'zod'

// Values as people type them into a manifest or into our own format.

const tidied = <Schema extends z.ZodType>(schema: Schema, tidy: (text: string) => unknown) =>
	z.preprocess<unknown, Schema, z.input<Schema>>(
		value => (typeof value === 'string' ? tidy(value.trim()) : value),
		schema
	)

export const inAnyCase = <Schema extends z.ZodType>(schema: Schema) =>
	tidied(schema, text => text.toLowerCase())

export const evenAsText = <Schema extends z.ZodType>(schema: Schema) =>
	tidied(schema, text => (/^-?\d+(\.\d\d?)?$/.test(text) ? Number(text) : text))

// 01/02/2024 is not among these: it could be either of two days.
const DATE_FORMATS = [
	'yyyy/M/d',
	'd MMM yyyy',
	'd MMMM yyyy',
	'd-MMM-yyyy',
	'MMM d, yyyy',
	'MMMM d, yyyy'
]

const readDate = (text: string) =>
	DATE_FORMATS.map(format =>
		DateTime.fromFormat(text, format, { locale: 'en-US' }).toISODate()
	).find(Boolean)

export const TypedDay = tidied(Day, text =>
	/^\d{4}-/.test(text) ? text : (readDate(text) ?? text)
)
