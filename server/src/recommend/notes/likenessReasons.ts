import type { CatalogueWork } from '../../catalogue/work.ts'
import { genreNoun, mostTelling } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import type { LikeReason, Reason } from './reason.ts'
import { fewTopics, formsOf, qualified, tellingTone, topicsOf } from './themeWords.ts'

// Reasons from a resemblance between the pick and a liked work.

const inBoth = <Item>(items: readonly Item[], others: readonly Item[]) =>
	items.filter(item => others.includes(item))

/** An import's tones are guessed from its genres, and would call any romantic comedy light. */
const sharedTone = (work: CatalogueWork, liked: CatalogueWork) =>
	work.pitch ? tellingTone(inBoth(work.tones, liked.tones)) : undefined

const another = (form: string, inFull: string, title: string, named: string): Reason => ({
	line: `Another ${form}, since you liked ${title}`,
	sentences: [
		`You liked ${title}, and this is another ${inFull}`,
		`It is ${withArticle(inFull)}, as was ${named}`,
		`Since you liked ${title}, here is another ${inFull}`
	],
	leadIns: [
		`Another ${form}, since you liked ${title}:`,
		`${withArticle(form)} to set beside ${named}:`
	]
})

const asLiked = (title: string, medium: string, pickMedium: string) =>
	`${title}, ${medium === pickMedium ? 'which' : `a ${medium}`} you liked`

export const sameSubject: LikeReason = ({ work }, liked) => {
	const { title } = liked
	const named = asLiked(title, liked.medium, work.medium)
	const notInPitch = (words: string) =>
		!work.pitch?.replaceAll('-', ' ').includes(words.replace(' story', '').replaceAll('-', ' '))
	const form = inBoth(formsOf(work), formsOf(liked)).find(notInPitch)
	const topics = listOf(fewTopics(inBoth(topicsOf(work), topicsOf(liked))))
	if (form) {
		const kind = qualified(form, sharedTone(work, liked))
		const inFull = topics && !form.includes(' of ') ? `${form} about ${topics}` : kind
		return another(kind, inFull, title, named)
	}
	if (!topics) return null
	return {
		line: `More on ${topics}, since you liked ${title}`,
		sentences: [
			`It has to do with ${topics}, as did ${named}`,
			`You liked ${title}, and both touch on ${topics}`,
			`The thread that ties this to ${named}, is ${topics}`
		],
		leadIns: [
			`More on ${topics}, since you liked ${title}:`,
			`You liked ${title}, so for another angle on ${topics}, try`
		]
	}
}

export const sameTones: LikeReason = ({ work }, liked) => {
	const shared = inBoth(work.tones, liked.tones)
	if (shared.length < 2) return null
	const tones = listOf(shared.slice(0, 2))
	const adjectives = shared.slice(0, 2).join(', ')
	const { title } = liked
	const named = asLiked(title, liked.medium, work.medium)
	return {
		line: `${tones}, as is ${named}`,
		sentences: [
			`You liked ${title}, and this too is ${tones}`,
			`It shares ${withArticle(adjectives)} streak with ${named}`,
			`If you liked ${title} for being ${tones}, this is both`
		],
		leadIns: [
			`Something else ${tones}, since you liked ${title}:`,
			`In the ${adjectives} vein of ${named}:`
		]
	}
}

export const pairedByPeople: LikeReason = ({ pick }, { id, title }) => {
	if (!pick.pairedIds.includes(id)) return null
	return {
		line: `Others here pair it with ${title}, which you liked`,
		sentences: [
			`You liked ${title}, and others on Tercet who chose it chose this too`,
			`In other people’s histories it keeps company with ${title}, which you liked`,
			`Others here have paired it with ${title}, which you liked`
		],
		leadIns: [
			`You liked ${title}, and others who chose it also found their way to`,
			`From people who, like you, made time for ${title}:`
		]
	}
}

export const sameGenre: LikeReason = ({ work }, liked) => {
	const genre = mostTelling(inBoth(work.genres, liked.genres))
	const tone = sharedTone(work, liked)
	// Half of everything is a drama, so sharing only that says nothing.
	if (!genre || (genre === 'drama' && !tone)) return null
	const noun = genreNoun(genre, work.medium, liked.medium === work.medium ? work.medium : 'story')
	const kind = qualified(noun, tone)
	return another(kind, kind, liked.title, asLiked(liked.title, liked.medium, work.medium))
}
