import { genreName, genreNoun, mostTelling } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import { fewTopics, formsOf, topicsOf } from './themeWords.ts'
import type { LikeReason } from './tieReasons.ts'

// Reasons from a resemblance between the pick and a liked work.

const inBoth = <Item>(items: readonly Item[], others: readonly Item[]) =>
	items.filter(item => others.includes(item))

export const sameSubject: LikeReason = ({ work }, liked) => {
	const { title } = liked
	const [form] = inBoth(formsOf(work), formsOf(liked))
	const topics = listOf(fewTopics(inBoth(topicsOf(work), topicsOf(liked))))
	const aside = liked.medium === work.medium ? 'which you liked' : `a ${liked.medium} you liked`
	if (form) {
		const kind = topics && !form.includes(' of ') ? `${form} about ${topics}` : form
		return {
			line: `Another ${form}, since you liked ${title}`,
			sentences: [
				`You liked ${title}, and this is another ${kind}`,
				`It is ${withArticle(kind)}, as was ${title}, ${aside}`,
				`Since you liked ${title}, here is another ${kind}`
			],
			leadIns: [
				`Another ${form}, since you liked ${title}:`,
				`${withArticle(form)} to set beside ${title}, ${aside}:`
			]
		}
	}
	if (!topics) return null
	return {
		line: `Touches on ${topics}, as does ${title}, ${aside}`,
		sentences: [
			`It has to do with ${topics}, as did ${title}, ${aside}`,
			`You liked ${title}, which also touches on ${topics}`,
			`What links it to ${title}, ${aside}, is an interest in ${topics}`
		],
		leadIns: [
			`More on ${topics}, since you liked ${title}:`,
			`You liked ${title}, and for another angle on ${topics} here is`
		]
	}
}

export const sameTone: LikeReason = ({ work }, liked) => {
	const tones = listOf(inBoth(work.tones, liked.tones).slice(0, 2))
	if (!tones) return null
	const { title } = liked
	return {
		line: `${tones}, as is ${title}, which you liked`,
		sentences: [
			`You liked ${title}, and this is ${tones} too`,
			`It shares ${withArticle(tones)} streak with ${title}, which you liked`,
			`If you liked ${title} for its ${tones} side, this has one too`
		],
		leadIns: [
			`Something else ${tones}, since you liked ${title}:`,
			`In the ${tones} vein of ${title}, which you liked, here is`
		]
	}
}

export const pairedByPeople: LikeReason = ({ pick }, { id, title }) => {
	if (!pick.pairedIds.includes(id)) return null
	return {
		line: `Others here pair it with ${title}, which you liked`,
		sentences: [
			`You liked ${title}, and others on Tercet who chose that chose this too`,
			`In other people’s histories it keeps company with ${title}, which you liked`
		],
		leadIns: [`You liked ${title}, and others who chose it also found their way to`]
	}
}

export const sameGenre: LikeReason = ({ work }, liked) => {
	const genre = mostTelling(inBoth(work.genres, liked.genres))
	// Half of everything is a drama, so sharing that says nothing.
	if (!genre || genre === 'drama') return null
	const name = genreName(genre, work.medium)
	const { title } = liked
	return {
		line: `More ${name}, since you liked ${title}`,
		sentences: [
			`You liked ${title}, so this stays with ${name}`,
			`It is shelved under ${name} with ${title}, which you liked`
		],
		leadIns: [`${withArticle(genreNoun(genre, work.medium))} to follow ${title}, which you liked:`]
	}
}
