import { COUNTRIES } from '@tercet/contract'

const fold = (text: string) =>
	text
		.normalize('NFD')
		.replace(/[\u0300-\u036f]/g, '')
		.toLowerCase()

/** Matches English names, countries' own names and codes. `first` leads when it matches. */
export const findCountries = (text: string, first: string) => {
	const wanted = fold(text.trim())
	const rank = ({ code, name }: (typeof COUNTRIES)[number]) =>
		Number(code === first) + 2 * Number(fold(name).startsWith(wanted) || fold(code) === wanted)
	return COUNTRIES.filter(({ code, name, nativeName }) =>
		fold(`${name} ${nativeName} ${code}`).includes(wanted)
	)
		.map(country => ({ ...country, rank: rank(country), order: fold(country.name) }))
		.sort((a, b) => b.rank - a.rank || (a.order < b.order ? -1 : 1))
}
