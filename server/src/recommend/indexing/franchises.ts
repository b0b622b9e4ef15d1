import type { Medium } from '@tercet/contract'
import { withoutSubtitle } from '../../catalogue/names.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { nameKey } from '../kinship.ts'
import { numberIn } from '../lists.ts'

export const NO_EARLIER_PART = -1
const EARLIER_PART_MISSING = -2

const ROMAN = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX']
const NUMBERED = /^(.+?)[:,]?(?: -)? (?:(?:Part|Vol\.?|Volume|Chapter) )?([1-9]|[IVX]+)(?:$|:| - )/

export interface Part {
	name: string
	position: number | null
	guessed: boolean
}

/** Most imports name no franchise, so the title stands in: "Rocky II" follows "Rocky". */
export const partOf = ({ franchise, title }: CatalogueWork): Part => {
	if (franchise) return { ...franchise, name: nameKey(franchise.name), guessed: false }
	const [, stem, numeral = ''] = NUMBERED.exec(title) ?? []
	const position = Number(numeral) || Math.max(ROMAN.indexOf(numeral), 1)
	return { name: nameKey(withoutSubtitle(stem ?? title)), position, guessed: true }
}

interface Member {
	medium: Medium
	year: number
	part: Part
}

/** The last whole part before this one. A prequel numbered 0.5 follows part 1, as it was written. */
const earlierPart = (work: Member, members: readonly (Member & { row: number })[]) => {
	const { position, guessed } = work.part
	if (position === null || position === 1) return NO_EARLIER_PART
	const latest = Math.max(Math.ceil(position) - 1, 1)
	const placeOf = ({ part }: Member) => part.position ?? 0
	const cameFirst = (other: Member) => other.year <= work.year
	const yearsBefore = (other: Member) => (cameFirst(other) ? work.year - other.year : 9999)
	const [earlier] = members
		.filter(other => other.medium === work.medium && (!guessed || cameFirst(other)))
		.filter(other => Number.isInteger(placeOf(other)) && placeOf(other) >= 1)
		.filter(other => placeOf(other) <= latest)
		.sort(
			(a, b) =>
				placeOf(b) - placeOf(a) ||
				Number(a.part.guessed) - Number(b.part.guessed) ||
				yearsBefore(a) - yearsBefore(b)
		)
	return earlier?.row ?? (guessed ? NO_EARLIER_PART : EARLIER_PART_MISSING)
}

export const indexFranchises = (works: readonly Member[]) => {
	const numbers = new Map<string, number>()
	const members: (Member & { row: number })[][] = []
	const franchise = Int32Array.from(works, ({ medium, year, part }, row) => {
		const number = numberIn(numbers, part.name)
		const parts = (members[number] ??= [])
		parts.push({ medium, year, part, row })
		return number
	})
	return {
		franchise,
		earlierPart: Int32Array.from(works, (work, row) =>
			earlierPart(work, members[franchise[row] ?? 0] ?? [])
		)
	}
}
