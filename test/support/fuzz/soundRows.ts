import { inventWork, offer } from '../works.ts'

const CELLS: [RegExp, (number: number) => string | number][] = [
	[/imdb_?id|const/i, number => `tt${9_000_000 + number}`],
	[/isbn/i, number => 9_780_000_000_000 + number],
	[/tag_id/, number => number % 4],
	[/tag_name/, () => 'fantasy'],
	[/id$/i, number => number],
	[/profile|author|director|cast|star\d|person/i, () => 'Ada Quill'],
	[/Supplemental/, () => ''],
	[/type/i, () => 'movie'],
	[/title|name/i, number => `Invented film no${number}`],
	[/Duration/, () => '01:30:00'],
	[/year|of_Series/i, () => 2010],
	[/date|Start Time|Ts$/i, () => '2010-05-14'],
	[/Shelf|Read Status/, () => 'read'],
	[/countries/i, () => 'US, GB'],
	[/genre|keywords|categories/i, () => 'Drama, Thriller'],
	[/count|votes|runtime|pages|width|height/i, () => 200],
	[/rating|score|average|value|seasons|position/i, () => 2],
	[/thumbnail|UR[IL]/, number => `https://tercet.example/${number}`],
	[/./, () => 'The keeper of a remote lighthouse finds a stranger on the rocks and hides her.']
]

/** A row that a layout reads without complaint, made from the names of its columns. */
export const soundRow = ({ columns, optionalColumns = [] }, number: number) => {
	if (columns.includes('externalId')) {
		return inventWork('film', `Own film no${number}`, {
			id: `own${number}`,
			creators: ['Ada Quill'],
			franchise: { name: 'Own films', position: number },
			availability: [offer('netflix', { asOf: '2026-01-01' })]
		})
	}
	const cellOf = column => CELLS.find(([pattern]) => pattern.test(column))[1](number)
	return Object.fromEntries([...columns, ...optionalColumns].map(name => [name, cellOf(name)]))
}
