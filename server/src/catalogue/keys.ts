import { normaliseIsbn, normaliseTitle, schemeOf } from './names.ts'

// What a work can be found under in `workKeys`.

export const idKey = (externalId: string) => {
	const isbn = schemeOf(externalId) === 'isbn' && normaliseIsbn(externalId.slice('isbn:'.length))
	return isbn ? `id:isbn:${isbn}` : `id:${externalId}`
}

export const titleKey = (title: string) => `title:${normaliseTitle(title)}`

/** Kept apart from titles, so that no lookup of "Anatomy" finds "Grey's Anatomy". */
export const unbrandedKey = (key: string) => `unbranded:${key}`

export const directorKey = (director: string, year: number) => `director:${director}:${year}`

export const serviceKey = (serviceId: string) => `service:${serviceId}`
