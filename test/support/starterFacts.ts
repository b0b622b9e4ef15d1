import { findByExternalIds } from '@tercet/server/catalogue/lookup.ts'
import { normalisePerson, normaliseTitle, withoutSubtitle } from '@tercet/server/catalogue/names.ts'
import { allWorks, readWorks } from '@tercet/server/catalogue/works.ts'
import { starterLines } from './starter.ts'

const differ = (ours, theirs, slack = 0) => ours && theirs && Math.abs(ours - theirs) > slack
const share = (ours, theirs) => ours.some(value => theirs.includes(value))
const surnames = ({ creators }) => creators.map(name => normalisePerson(name).split(' ').at(-1))
const titles = ({ title, alternativeTitles = [] }) =>
	[title, ...alternativeTitles].flatMap(text => [text, withoutSubtitle(text)]).map(normaliseTitle)

// Cuts, editions and episodes vary, and a series may have gained seasons since its source.
const DISAGREES = {
	title: (ours, theirs) => !share(titles(ours), titles(theirs)),
	year: (ours, theirs) => differ(ours.year, theirs.year),
	runtimeMin: (ours, theirs) => differ(ours.runtimeMin, theirs.runtimeMin, 4),
	episodeMin: (ours, { episodeMin }) =>
		differ(ours.episodeMin, episodeMin, Math.max(5, episodeMin / 5)),
	pages: (ours, { pages }) => differ(ours.pages, pages, Math.max(5, pages / 5)),
	seasons: (ours, theirs) => ours.seasons < theirs.seasons,
	creators: (ours, theirs) =>
		// The sources name a series' directors, where we name its creators.
		ours.medium !== 'series' &&
		theirs.creators.length > 0 &&
		!share(surnames(ours), surnames(theirs))
}

/** Compares each starter work with the work under its outside id in an imported catalogue. */
export const checkStarterFacts = async db => {
	const found = await findByExternalIds(
		db,
		starterLines.map(({ externalId }) => externalId)
	)
	const works = await readWorks(db, [...found.values()].flat())
	const pairs = starterLines.flatMap(ours => {
		const theirs = found
			.get(ours.externalId)
			.map(id => works.get(id))
			.find(({ medium }) => medium === ours.medium)
		return theirs ? { ours, theirs } : []
	})
	const disagreements = pairs.flatMap(({ ours, theirs }) =>
		Object.keys(DISAGREES)
			.filter(fact => DISAGREES[fact](ours, theirs))
			.map(fact => ({
				key: `${ours.externalId} ${fact}`,
				detail: `${ours.title}: ours ${ours[fact]}, theirs ${theirs[fact]}`
			}))
	)
	return { checked: pairs.length, disagreements }
}

const runsOfEightWords = text => {
	const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
	return words.slice(7).map((_, start) => words.slice(start, start + 8).join(' '))
}

export const findBorrowedWording = async db => {
	const ours = new Map(
		starterLines.flatMap(({ title, summary }) => runsOfEightWords(summary).map(run => [run, title]))
	)
	const borrowed = new Set()
	for await (const { summary, otherSummaries } of allWorks(db)) {
		for (const run of [summary, ...otherSummaries].flatMap(runsOfEightWords)) {
			if (ours.has(run)) borrowed.add(`${ours.get(run)}: ${run}`)
		}
	}
	return [...borrowed]
}
