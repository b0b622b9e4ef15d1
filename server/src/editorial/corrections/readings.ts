/** One way to understand a line of a service's announcement. */
export interface Reading {
	title: string
	year?: number
	medium?: 'film' | 'series'
}

const MONTH =
	'(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\\.?'
const DAY = '\\d{1,2}(?:st|nd|rd|th)?'
const DATE = `(?:(?:available|arriving|coming|leaving) (?:on )?)?(?:(?:${MONTH} ${DAY}|${DAY} ${MONTH})(?:,? \\d{4})?|\\d{1,2}[/.]\\d{1,2}(?:[/.]\\d{2,4})?|\\d{4}-\\d\\d-\\d\\d)`
const BREAK = '[ :,;|–—-]+'

const ONLY_A_DATE = new RegExp(`^${DATE}:?$`, 'i')
const SEASON = new RegExp(
	`${BREAK}\\(?(?:(?:seasons?|series|part|volume) \\d.*|s\\d{1,2}\\)?|(?:limited|complete|tv) series\\)?|new episodes\\)?)$`,
	'i'
)
const YEAR = new RegExp(`${BREAK}[([]?((?:19|20)\\d\\d)[)\\]]?$`)
const MEDIUM = /(?: ?[,;|–—] ?| [([])(film|movie|series|tv)[)\]]?$/i

/** What can surround a title, and what each says about the work. */
const TRIMMINGS: [RegExp, ((found: string) => Omit<Reading, 'title'>)?][] = [
	[/^(?:[•·*–—-] ?|\d{1,3}[.)] )/],
	[new RegExp(`^${DATE}${BREAK}`, 'i')],
	[new RegExp(`${BREAK}\\(?${DATE}\\)?$`, 'i')],
	[/ (?:[–—-] |[([])[\w+ ]{0,20}(?:original|exclusive|premiere)[)\]]?$|\*+$/i],
	[YEAR, year => ({ year: Number(year) })],
	[MEDIUM, word => ({ medium: /film|movie/i.test(word) ? 'film' : 'series' })],
	[SEASON, () => ({ medium: 'series' })]
]

/** Announcements group their titles under dates, and a few films are named after one. */
export const looksLikeDate = (line: string) => ONLY_A_DATE.test(line)

/** The line as it stands, then with one trimming after another taken off. */
export const readingsOf = (reading: Reading): Reading[] => {
	for (const [pattern, learn] of TRIMMINGS) {
		const found = pattern.exec(reading.title)
		const title = found && reading.title.replace(pattern, '').trim()
		if (title) return [reading, ...readingsOf({ ...reading, ...learn?.(found[1] ?? ''), title })]
	}
	return [reading]
}
