import { z } from 'zod'

export const MEDIA = ['film', 'series', 'book'] as const

export const Medium = z.enum(MEDIA)
export type Medium = z.infer<typeof Medium>

export const MEDIUM_NAMES = {
	film: { label: 'Film', pluralLabel: 'Films', one: 'film', many: 'films' },
	series: { label: 'Series', pluralLabel: 'Series', one: 'series', many: 'series' },
	book: { label: 'Book', pluralLabel: 'Books', one: 'book', many: 'books' }
} as const

export const perMedium = <T>(make: (medium: Medium) => T): Record<Medium, T> => ({
	film: make('film'),
	series: make('series'),
	book: make('book')
})
