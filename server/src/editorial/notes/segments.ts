import { MEDIA } from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import { daysBetween } from '../../platform/clock.ts'
import type { NoteRow } from '../tables.ts'

export const isInSegment = (account: Account, { country, genre }: NoteRow) => {
	if (genre) return MEDIA.some(medium => account.favouriteGenres[medium].includes(genre))
	return !country || country === account.country
}

const narrowness = ({ country, genre }: NoteRow) => (genre ? 2 : Number(country !== null))

const length = ({ date, lastDate }: NoteRow) => daysBetween(date, lastDate)

/** Rising: everyone, a country, a genre; then longer spans before shorter; then older before newer. */
export const bySpecificity = (a: NoteRow, b: NoteRow) =>
	narrowness(a) - narrowness(b) || length(b) - length(a) || a.createdAt - b.createdAt
