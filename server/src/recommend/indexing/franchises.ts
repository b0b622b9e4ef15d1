import type { Medium } from '@tercet/contract'
import { withoutSubtitle } from '../../catalogue/names.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { nameKey } from '../kinship.ts'
import { numberIn } from '../lists.ts'

export const NO_EARLIER_PART = -1
const EARLIER_PART_MISSING = -2

const ROMAN = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX']
const NUMBERED = /^(.+?)[:,]?(?: -)? (?:(?:Part|Vol\.?|Volume|Chapter) )?([1-9]|[IVX]+)(?:$|:| - )/
const FIRST_WORD = /^(?:The )?([\p{L}-]{4,})/u

interface Part {
	name: string
	position: number | null
	guessed: boolean
	/** A film's first word and first star, which also joins "The Matrix Reloaded" to "The Matrix". */
	vehicle?: string
}

/** Most imports name no franchise, so the title stands in: "Rocky II" follows "Rocky". */
export const partOf = ({ franchise, title, medium, cast: [star] }: CatalogueWork): Part => {
	const word = FIRST_WORD.exec(title)?.[1]
	const isUnplacedFilm = medium === 'film' && !franchise?.position
	const vehicle = isUnplacedFilm && word && star ? `${word} ${star}` : undefined
	if (franchise) return { ...franchise, name: nameKey(franchise.name), guessed: false, vehicle }
	const [, stem, numeral = ''] = NUMBERED.exec(title) ?? []
	const position = Number(numeral) || Math.max(ROMAN.indexOf(numeral), 1)
	return { name: nameKey(withoutSubtitle(stem ?? title)), position, guessed: true, vehicle }
}

interface Member {
	medium: Medium
	year: number
	part: Part
}

type Placed = Member & { row: number }

/** The last whole part before this one. A prequel numbered 0.5 follows part 1, as it was written. */
const partBefore = (work: Member, members: readonly Placed[]) => {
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

/** From a film's row to that of the last film before it with the same vehicle, oldest first. */
const linkVehicles = (works: readonly Placed[]) => {
	const latest = new Map<string, Placed>()
	const earlier = new Map<number, number>()
	for (const work of works.filter(({ year }) => year > 0).sort((a, b) => a.year - b.year)) {
		if (!work.part.vehicle) continue
		const last = latest.get(work.part.vehicle)
		if (last?.year === work.year) continue
		if (last) earlier.set(work.row, last.row)
		latest.set(work.part.vehicle, work)
	}
	return earlier
}

export const indexFranchises = (members: readonly Member[]) => {
	const works = members.map(({ medium, year, part }, row) => ({ medium, year, part, row }))
	const numbers = new Map<string, number>()
	const parts: Placed[][] = []
	const franchise = Int32Array.from(works, work => {
		const number = numberIn(numbers, work.part.name)
		const known = (parts[number] ??= [])
		known.push(work)
		return number
	})
	const earlierPart = Int32Array.from(works, work =>
		partBefore(work, parts[franchise[work.row] ?? 0] ?? [])
	)
	for (const [row, earlier] of linkVehicles(works)) {
		if (earlierPart[row] !== NO_EARLIER_PART) continue
		earlierPart[row] = earlier
		franchise[row] = franchise[earlier] ?? 0
	}
	return { franchise, earlierPart }
}
