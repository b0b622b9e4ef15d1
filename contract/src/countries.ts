import { countries } from 'countries-list'
import { z } from 'zod'

/** countries-list omits the diacritics of these. */
const CORRECTED_NAMES: Record<string, string> = {
	AX: 'Åland Islands',
	BL: 'Saint Barthélemy',
	CW: 'Curaçao',
	RE: 'Réunion',
	ST: 'São Tomé and Príncipe'
}

export const COUNTRIES = Object.entries(countries).map(([code, { name, native }]) => ({
	code,
	name: CORRECTED_NAMES[code] ?? name,
	nativeName: native
}))

const NAMES = new Map(COUNTRIES.map(({ code, name }) => [code, name]))

export const countryName = (code: string) => NAMES.get(code) ?? code

export const Country = z
	.string()
	.toUpperCase()
	.refine(code => NAMES.has(code), 'Use a two-letter country code, such as US.')
