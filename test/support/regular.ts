import type { Profile } from './client.ts'
import { markAll, worksOf } from './interactions.ts'
import type { TestServer } from './server.ts'

const DAY = 86_400_000
const FAVOURITES = ['crime', 'mystery', 'science-fiction', 'thriller'] as const
/** How many works they finished in each month, counting back from this one. */
const MONTHS = [5, 14, 9, 6, 11, 4]

/** Someone with a taste, three services and half a year of history in the starter catalogue. */
export const signInRegular = async (server: TestServer, profile?: Profile) => {
	const genres = [...FAVOURITES]
	const person = await server.signIn({
		displayName: 'Ana',
		favouriteGenres: { film: genres, series: genres, book: genres },
		serviceIds: ['netflix', 'prime-video', 'hbo-max'],
		...profile
	})
	const works = (await worksOf(server))
		.filter(work => work.genres.some(genre => FAVOURITES.some(loved => loved === genre)))
		.sort((a, b) => a.title.localeCompare(b.title, 'en'))
		.filter((_, position) => position % 5 === 0)

	for (const [monthsAgo, count] of MONTHS.entries()) {
		const month = works.splice(0, count)
		const at = server.now() - (monthsAgo * 30 + 1) * DAY
		const books = month.filter(({ medium }) => medium === 'book')
		await markAll(server, person, books, 'read', at)
		await markAll(
			server,
			person,
			month.filter(work => !books.includes(work)),
			'watched',
			at
		)
		await markAll(server, person, month.slice(count / 2), 'like', at)
	}
	await markAll(server, person, works.slice(0, 6), 'watchlist')
	return person
}
