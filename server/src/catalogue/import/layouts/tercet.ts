import {
	Country,
	GENRE_IDS,
	Id,
	Medium,
	OfferType,
	ServiceId,
	StorableText,
	SUBCATEGORY_IDS,
	TONE_IDS
} from '@tercet/contract'
import { z } from 'zod'
import { unique } from '../../../platform/lists.ts'
import { groupOffers } from '../../work.ts'
import { defineLayout } from '../layout.ts'
import { evenAsText, inAnyCase, TypedDay } from '../typedValues.ts'

const Name = StorableText.trim().min(1).max(400)
const Names = z.array(Name).nullish()
const Prose = StorableText.trim().max(20_000)
const Count = evenAsText(z.int().min(0)).nullish()

const Offer = z.object({
	country: Country,
	serviceId: inAnyCase(ServiceId),
	type: inAnyCase(OfferType).default('flatrate'),
	asOf: TypedDay,
	basis: Name.optional()
})

const cells = {
	medium: inAnyCase(Medium),
	externalId: Name,
	title: Name,
	id: Id.nullish(),
	formerIds: z.array(Id).nullish(),
	externalIds: Names,
	alternativeTitles: Names,
	year: evenAsText(z.int().min(-3000).max(2200)).nullish(),
	runtimeMin: Count,
	seasons: Count,
	episodeMin: Count,
	pages: Count,
	genres: Names,
	subcategories: Names,
	tones: Names,
	keywords: Names,
	creators: Names,
	cast: Names,
	countries: Names,
	franchise: z
		.object({ name: Name, position: evenAsText(z.number()).nullable().default(null) })
		.nullish(),
	adapts: z
		.object({ medium: Medium, title: Name, creator: Name.nullable().default(null) })
		.nullish(),
	pitch: Prose.nullish(),
	summary: Prose.nullish(),
	otherSummaries: z.array(Prose).nullish(),
	posterUrl: Prose.nullish(),
	rating: evenAsText(z.number().min(0).max(10)).nullish(),
	ratingCount: Count,
	recommendable: z.boolean().nullish(),
	retired: z.boolean().nullish(),
	availability: z.array(Offer).nullish()
}

/** One line of our own format. */
export type WorkLine = z.input<z.ZodObject<typeof cells>>

type WithoutNulls<Fields> = { [Field in keyof Fields]: Exclude<Fields[Field], null> }

const withoutNulls = <Fields extends object>(fields: Fields) =>
	Object.fromEntries(
		Object.entries(fields).filter(([, value]) => value !== null)
	) as WithoutNulls<Fields>

export const tercetLayout = defineLayout({
	name: 'Tercet',
	cells,
	isStrict: true,
	knownBy: ['medium', 'externalId', 'title'],
	createReader: ({ warn }) => {
		const known = <Label extends string>(kind: string, labels: Label[], given: string[] = []) =>
			unique(given.map(label => label.toLowerCase().replaceAll(' ', '-'))).filter(
				(label): label is Label => {
					const isKnown = labels.includes(label as Label)
					if (!isKnown) warn(`“${label}” is not a ${kind} that Tercet knows, and was left out.`)
					return isKnown
				}
			)

		return {
			read: line => {
				const { id, formerIds = [], externalId, availability = [], ...facts } = withoutNulls(line)
				const isSecure = facts.posterUrl?.startsWith('https://')
				if (facts.posterUrl && !isSecure) warn('A poster that is not on HTTPS was left out.')
				return {
					...facts,
					origin: 'operator',
					externalIds: unique([externalId, ...(facts.externalIds ?? [])]),
					exportedIds: id ? [id, ...formerIds] : undefined,
					genres: known('genre', GENRE_IDS, facts.genres),
					subcategories: known('subcategory', SUBCATEGORY_IDS, facts.subcategories),
					tones: known('tone', TONE_IDS, facts.tones),
					posterUrl: isSecure ? facts.posterUrl : undefined,
					offers: groupOffers(availability)
				}
			}
		}
	}
})
