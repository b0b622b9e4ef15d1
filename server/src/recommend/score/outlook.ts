import type { Medium } from '@tercet/contract'
import type { Taste } from '../taste.ts'
import { dislikedAnchors, likedAnchors } from './anchors.ts'
import { constantsFor } from './constants.ts'
import { genreLeaning } from './genreMatch.ts'
import { eraOf, profileOf } from './profile.ts'
import { servedLately } from './variety.ts'

const buildOutlook = (taste: Taste, medium: Medium) => {
	const { index, person, histories } = taste
	const constants = constantsFor(medium, histories[medium].length)
	const served = servedLately(taste, medium)
	const liked = likedAnchors(taste, medium, constants, served)
	const disliked = dislikedAnchors(taste, medium)
	const boosts = new Map<number, number>()
	for (const [workId, boost] of person.boosts) {
		const row = index.rowOf.get(workId)
		if (row !== undefined) boosts.set(row, Math.min(Math.max(boost, boosts.get(row) ?? 0), 1))
	}
	return {
		taste,
		medium,
		constants,
		served,
		liked,
		disliked,
		boosts,
		leaning: genreLeaning(taste, medium, constants, served),
		likedGenres: profileOf(index.genres, liked),
		likedTones: profileOf(index.tones, liked),
		likedEra: eraOf(index, liked),
		dislikedGenres: profileOf(index.genres, disliked),
		dislikedTones: profileOf(index.tones, disliked)
	}
}

/** A taste as it bears on one medium today: all that the terms need besides the work. */
export type Outlook = ReturnType<typeof buildOutlook>

let latest: Outlook | undefined

/** Remembers the latest, since a ranking is explained straight after it is made. */
export const outlookOf = (taste: Taste, medium: Medium) => {
	if (latest?.taste !== taste || latest.medium !== medium) latest = buildOutlook(taste, medium)
	return latest
}
