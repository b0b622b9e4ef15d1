import { type InteractionKind, MEDIA, type Medium, perMedium } from '@tercet/contract'
import type { CatalogueWork } from '@tercet/server/catalogue/work.ts'
import { pickForBulletin } from '@tercet/server/recommend/bulletinPick.ts'
import type { Explained } from '@tercet/server/recommend/explain.ts'
import { writeNote } from '@tercet/server/recommend/notes/index.ts'
import type { Person } from '@tercet/server/recommend/person.ts'
import { tasteOf } from '@tercet/server/recommend/taste.ts'
import { buildWorkIndex } from '@tercet/server/recommend/workIndex.ts'

/** A film of which nothing is known but what is given. */
export const bareWork = (id: string, known: Partial<CatalogueWork> = {}): CatalogueWork => ({
	id,
	medium: 'film',
	title: id,
	externalId: id,
	externalIds: [],
	alternativeTitles: [],
	year: null,
	runtimeMin: null,
	seasons: null,
	episodeMin: null,
	pages: null,
	genres: [],
	subcategories: [],
	tones: [],
	keywords: [],
	creators: [],
	cast: [],
	countries: [],
	franchise: null,
	adapts: null,
	summary: '',
	otherSummaries: [],
	pitch: null,
	posterUrl: null,
	rating: null,
	ratingCount: null,
	recommendable: true,
	retired: false,
	offers: [],
	...known
})

export const newcomer = (known: Partial<Person> = {}): Person => ({
	favouriteGenres: perMedium(() => []),
	interactions: [],
	recentPicks: [],
	serviceFilter: null,
	boosts: new Map(),
	seed: 'seed',
	...known
})

export const fanOf = (...genres: CatalogueWork['genres']) => perMedium(() => genres)

export const marks = (kind: InteractionKind, ...workIds: string[]) =>
	workIds.map((workId, at) => ({ workId, kind, at }))

/** The ranking functions over a catalogue held in memory. */
export const openLibrary = async (
	source: Iterable<CatalogueWork> | AsyncIterable<CatalogueWork>
) => {
	const works = new Map<string, CatalogueWork>()
	for await (const work of source) works.set(work.id, work)
	const index = await buildWorkIndex(works.values())

	const workOf = (id = '') => {
		const work = works.get(id)
		if (!work) throw new Error(`There is no work ${id}.`)
		return work
	}

	const subjectOf = (pick: Explained) => ({
		pick,
		work: workOf(pick.workId),
		liked: pick.likedIds.map(workOf)
	})

	const entryFor = (
		person: Partial<Person>,
		medium: Medium = 'film',
		day = 0,
		otherNotes: string[] = []
	) => {
		const pick = pickForBulletin(tasteOf(index, newcomer(person)), medium)
		return pick && { day, ...subjectOf(pick), ...writeNote(subjectOf(pick), day, otherNotes) }
	}

	/** The entries of `days` bulletins in a row, marking every `seenEvery`th day's as seen. */
	const live = (person: Partial<Person>, days: number, seenEvery = Infinity) => {
		const entries: NonNullable<ReturnType<typeof entryFor>>[] = []
		for (let day = 1; day <= days; day++) {
			const seen = entries.filter(entry => entry.day % seenEvery === 0).map(({ work }) => work.id)
			const today = {
				...person,
				interactions: [...(person.interactions ?? []), ...marks('watched', ...seen)],
				recentPicks: entries.map(entry => ({ workId: entry.work.id, daysAgo: day - entry.day })),
				seed: String(day)
			}
			for (const medium of MEDIA) {
				const otherNotes = entries.filter(entry => entry.day === day).map(({ note }) => note)
				const entry = entryFor(today, medium, day, otherNotes)
				if (entry) entries.push(entry)
			}
		}
		return entries
	}

	/** The best-known work of each title. */
	const idsOf = (medium: Medium, ...titles: string[]) => {
		const ids = index.ids.slice(index.spans[medium].start, index.spans[medium].end)
		return titles.map(title => workOf(ids.find(id => workOf(id).title === title) ?? title).id)
	}

	return { index, workOf, subjectOf, entryFor, live, idsOf }
}
