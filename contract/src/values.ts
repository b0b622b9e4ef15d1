import { z } from 'zod'

export const Id = z.string().regex(/^[\w:.-]{1,80}$/, 'That is not a valid id.')

export const Day = z.iso.date('Write the date as YYYY-MM-DD.')

export const Instant = z.iso.datetime({ offset: true, error: 'Write the time in ISO 8601.' })

export const Cursor = z.string().max(400)

export const pageOf = <Item extends z.ZodType>(item: Item) =>
	z.object({ items: z.array(item), next: Cursor.nullable() })
