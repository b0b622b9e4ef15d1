import { adaptedStory, leadingCast, mainCreators, nameKey, ownStory } from '../kinship.ts'
import { listOf } from './prose.ts'
import type { LikeReason } from './reason.ts'

// Reasons from a hard fact that the pick shares with a liked work.

const sharedNames = (names: string[], others: string[]) =>
	listOf(names.filter(name => others.some(other => nameKey(other) === nameKey(name))))

export const sameStory: LikeReason = ({ work }, liked) => {
	const [source, likedSource] = [adaptedStory(work), adaptedStory(liked)]
	const { medium } = work
	const version = liked.medium === medium && liked.year ? liked.year : liked.medium
	const other = `the ${version} ${liked.title}`
	const asTheyMetIt = `${liked.title} ${liked.medium === 'book' ? 'on the page' : 'on screen'}`
	const crossesToScreen = (liked.medium === 'book') !== (medium === 'book')
	const enjoyed = `You liked ${crossesToScreen ? asTheyMetIt : other}`
	if (source && source === ownStory(liked)) {
		return {
			line: `Adapted from ${other}, which you liked`,
			sentences: [
				`${enjoyed}, and this is the ${medium} it became`,
				`${enjoyed}; see what this ${medium} makes of it`
			],
			leadIns: [`${enjoyed}, so here is the ${medium} it became:`]
		}
	}
	if (likedSource && likedSource === ownStory(work)) {
		return {
			line: `The ${medium} behind ${other}, which you liked`,
			sentences: [
				`${enjoyed}, and this is the ${medium} behind it`,
				`${enjoyed}, and this is where it began`
			],
			leadIns: [`${enjoyed}, so here is the ${medium} it came from:`]
		}
	}
	if (!source || source !== likedSource) return null
	return {
		line: `From the same source as ${other}, which you liked`,
		sentences: [`It draws on the same source as ${other}, which you liked`],
		leadIns: [`From the same source as ${other}, which you liked:`]
	}
}

export const sameFranchise: LikeReason = ({ work }, { franchise, title, medium }) => {
	if (!work.franchise || !franchise) return null
	if (nameKey(work.franchise.name) !== nameKey(franchise.name)) return null
	const isNext = franchise.position !== null && work.franchise.position === franchise.position + 1
	if (isNext && medium === work.medium) {
		return {
			line: `Follows ${title}, which you liked`,
			sentences: [
				`You liked ${title}, and this is the next in the series`,
				`It follows ${title}, which you liked`
			],
			leadIns: [`You liked ${title}, so on to the next:`, `Next after ${title}, which you liked:`]
		}
	}
	const other = title === work.title ? `the ${medium} ${title}` : title
	return {
		line: `From the same world as ${other}, which you liked`,
		sentences: [`It belongs to the same world as ${other}, which you liked`],
		leadIns: [`Back to the world of ${other}, which you liked:`]
	}
}

const MADE = { film: 'directed', series: 'made', book: 'wrote' }

export const sameCreator: LikeReason = ({ work }, liked) => {
	const names = sharedNames(mainCreators(work), mainCreators(liked))
	if (!names) return null
	const { title } = liked
	const made = MADE[liked.medium]
	return {
		line: `By ${names}, whose ${title} you liked`,
		sentences: [
			`${names} also ${made} ${title}, which you liked`,
			`You liked ${title}, and this is ${names} again`,
			`It is the work of ${names}, whose ${title} you liked`
		],
		leadIns: [
			`More from ${names}, since you liked ${title}:`,
			`You liked what ${names} did with ${title}, so try`
		]
	}
}

export const sameStar: LikeReason = ({ work }, liked) => {
	const names = sharedNames(leadingCast(work), leadingCast(liked))
	if (!names) return null
	const { title } = liked
	return {
		line: `With ${names} from ${title}, which you liked`,
		sentences: [
			`It stars ${names}, as did ${title}, which you liked`,
			`You liked ${title}, and this has ${names} too`
		],
		leadIns: [`You liked ${title}, so here is more of ${names}:`]
	}
}
