import { strToU8, zipSync } from 'fflate'

type Files = Record<string, string | Uint8Array>

export const HEADERS = {
	letterboxd: 'Date,Name,Year,Letterboxd URI',
	goodreads:
		'Book Id,Title,Author,Additional Authors,ISBN,ISBN13,My Rating,Original Publication Year,Date Read,Date Added,Exclusive Shelf',
	storygraph: 'Title,Authors,ISBN/UID,Read Status,Date Added,Last Date Read,Star Rating',
	imdb: 'Const,Your Rating,Date Rated,Title,Title Type,IMDb Rating,Year',
	netflix: 'Title,Date',
	netflixActivity: 'Profile Name,Start Time,Duration,Attributes,Title,Supplemental Video Type'
}

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`

export const zipOf = (files: Files) =>
	zipSync(
		Object.fromEntries(
			Object.entries(files).map(([path, content]) => [
				path,
				typeof content === 'string' ? strToU8(content) : content
			])
		),
		{ level: 1 }
	)

export const uploadOf = (files: Files, fields: Record<string, string> = {}) => {
	const form = new FormData()
	for (const [name, content] of Object.entries(files)) {
		form.append('file', new Blob([Buffer.from(content)]), name)
	}
	for (const [name, value] of Object.entries(fields)) form.append(name, value)
	return form
}
