import type { CatalogueWork } from '../../catalogue/work.ts'
import { adaptedStory, leadingCast, mainCreators, nameKey, ownStory } from '../kinship.ts'
import { oncePerWork } from './oncePerWork.ts'
import { listOf } from './prose.ts'
import { citing, type LikeReason } from './reason.ts'

// Reasons from a hard fact that the pick shares with a liked work.

const tiesOf = oncePerWork(work => ({
	story: ownStory(work),
	source: adaptedStory(work),
	creators: new Map(mainCreators(work).map(name => [nameKey(name), name])),
	stars: new Map(leadingCast(work).map(name => [nameKey(name), name]))
}))

const sharedNames = (role: 'creators' | 'stars', work: CatalogueWork, liked: CatalogueWork) => {
	const others = tiesOf(liked)[role]
	return listOf([...tiesOf(work)[role]].filter(([key]) => others.has(key)).map(([, name]) => name))
}

export const sameStory: LikeReason = ({ work }, liked) => {
	if (!work.adapts && !liked.adapts) return null
	const { story, source } = tiesOf(work)
	const { story: likedStory, source: likedSource } = tiesOf(liked)
	const { medium } = work
	const { short, title, named } = citing(work, liked)
	const asTheyMetIt = `${short} ${liked.medium === 'book' ? 'on the page' : 'on screen'}`
	const crossesToScreen = (liked.medium === 'book') !== (medium === 'book')
	const enjoyed = `You liked ${crossesToScreen ? asTheyMetIt : title}`
	if (source && source === likedStory) {
		return {
			line: `Adapted from ${named}`,
			closers: [
				`${enjoyed}, and this is the ${medium} it became`,
				`${enjoyed}; see what this ${medium} makes of it`
			],
			openers: [`${enjoyed}, so here is the ${medium} it became`]
		}
	}
	if (likedSource && likedSource === story) {
		return {
			line: `The ${medium} behind ${named}`,
			closers: [
				`${enjoyed}, and this is the ${medium} behind it`,
				`${enjoyed}, and this is where it began`
			],
			openers: [`${enjoyed}, so here is the ${medium} it came from`]
		}
	}
	if (!source || source !== likedSource) return null
	return {
		line: `From the same source as ${named}`,
		closers: [`It draws on the same source as ${named}`],
		openers: [`You liked ${title}, so here is another work from the same source`]
	}
}

export const sameFranchise: LikeReason = ({ work }, liked) => {
	const { franchise } = liked
	if (!work.franchise || !franchise) return null
	if (nameKey(work.franchise.name) !== nameKey(franchise.name)) return null
	const { title, named } = citing(work, liked)
	const isNext = franchise.position !== null && work.franchise.position === franchise.position + 1
	if (isNext && liked.medium === work.medium) {
		return {
			line: `Follows ${named}`,
			closers: [
				`You liked ${title}, and this is what came next`,
				`It is the follow-up to ${named}`
			],
			openers: [`You liked ${title}, so here is what came next`]
		}
	}
	return {
		line: `From the same world as ${named}`,
		closers: [`It belongs to the same world as ${named}`],
		openers: [`You liked ${title}, so here is a way back into its world`]
	}
}

const MADE = { film: 'directed', series: 'made', book: 'wrote' }

export const sameCreator: LikeReason = ({ work }, liked) => {
	const names = sharedNames('creators', work, liked)
	if (!names) return null
	const { title, named } = citing(work, liked)
	return {
		line: `More from ${names}, since you liked ${title}`,
		closers: [
			`It is the work of ${names}, who also ${MADE[liked.medium]} ${named}`,
			`You liked ${title}, and this is ${names} again`
		],
		openers: [
			`Since you liked ${title}, here is more from ${names}`,
			`You liked what ${names} did with ${title}, so try this`
		]
	}
}

export const sameStar: LikeReason = ({ work }, liked) => {
	const names = sharedNames('stars', work, liked)
	if (!names) return null
	const { title, named } = citing(work, liked)
	return {
		line: `With ${names} from ${named}`,
		closers: [
			`It stars ${names}, as did ${named}`,
			`You liked ${title}, and this has ${names} too`
		],
		openers: [`You liked ${title}, so here is more of ${names}`]
	}
}
