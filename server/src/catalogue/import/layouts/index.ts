import type { Layout } from '../layout.ts'
import { goodbooks, goodbooksDetails, goodbooksShelves, goodbooksTags } from './goodbooks.ts'
import { googleBooks } from './googleBooks.ts'
import { imdbFilms, imdbSeries } from './imdb.ts'
import { justWatchCredits, justWatchTitles } from './justWatch.ts'
import { octopus } from './octopus.ts'
import { tercetLayout } from './tercet.ts'
import { movieLensLinks, tmdbFilms, tmdbKeywords } from './tmdb.ts'
import { tvmaze } from './tvmaze.ts'
import { wikipedia } from './wikipedia.ts'

/** The first that fits is taken, so those known by only two columns come last. */
export const LAYOUTS: Layout[] = [
	tercetLayout,
	justWatchTitles,
	justWatchCredits,
	octopus,
	tmdbFilms,
	imdbFilms,
	imdbSeries,
	tvmaze,
	wikipedia,
	goodbooks,
	goodbooksDetails,
	goodbooksShelves,
	googleBooks,
	goodbooksTags,
	movieLensLinks,
	tmdbKeywords
]
