import { GENRE_IDS, MEDIA, type Medium } from '@tercet/contract'
import type { WorkLine } from '@tercet/server/catalogue/import/layouts/tercet.ts'

const LENGTHS = {
	film: { runtimeMin: 100 },
	series: { seasons: 2, episodeMin: 45 },
	book: { pages: 300 }
}

export const offer = (serviceId: string, more = {}) => ({
	country: 'US',
	serviceId,
	type: 'flatrate' as const,
	asOf: '2027-01-01',
	...more
})

/** An invented work in our own file format. */
export const inventWork = (
	medium: Medium,
	title: string,
	more: Partial<WorkLine> = {}
): WorkLine => ({
	medium,
	title,
	externalId: `test:${medium}-${title.toLowerCase().replaceAll(' ', '-')}`,
	year: 2010,
	genres: ['drama'],
	summary: `In ${title}, a stranger comes to a harbour town and unsettles everyone who lives there.`,
	rating: 7,
	ratingCount: 1000,
	...LENGTHS[medium],
	...more
})

/** `count` invented works of each medium, going round the genres. */
export const inventWorks = (
	count: number,
	more: (position: number, medium: Medium) => Partial<WorkLine> = () => ({})
) =>
	MEDIA.flatMap(medium =>
		Array.from({ length: count }, (_, position) =>
			inventWork(medium, `Invented ${medium} no${position}`, {
				genres: GENRE_IDS.slice(position % GENRE_IDS.length).slice(0, 2),
				...more(position, medium)
			})
		)
	)
