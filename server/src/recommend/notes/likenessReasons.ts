import type { Genre } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { billingOf } from './facts.ts'
import { sharedKind } from './genreWords.ts'
import { isUnsaid, premiseOf } from './premise.ts'
import { listOf, withArticle } from './prose.ts'
import { citing, type LikeReason, type Reason } from './reason.ts'
import { fewTopics, formsOf, isBroad, qualified, sureTopicsOf, tellingTones } from './themeWords.ts'

// Reasons from a resemblance between the pick and a liked work.

const inBoth = <Item>(
	read: (work: CatalogueWork) => Item[],
	...[one, other]: [CatalogueWork, CatalogueWork]
) => {
	const others = read(other)
	return others.length > 0 ? read(one).filter(item => others.includes(item)) : []
}

const FOR_THE_YOUNG: Genre[] = ['family', 'young-adult', 'animation']

/** Matilda and A Game of Thrones both have magic in them, but nobody would liken the two. */
const outgrows = (work: CatalogueWork, liked: CatalogueWork) =>
	liked.genres.includes('family') && !work.genres.some(genre => FOR_THE_YOUNG.includes(genre))

const differInTone = (work: CatalogueWork, liked: CatalogueWork) =>
	[work, liked].every(each => tellingTones(each).length > 0) &&
	inBoth(tellingTones, work, liked).length === 0

const SHORT_PREMISE = 150

/** A short premise leaves room to say who is behind the work. */
const billingAfter = (work: CatalogueWork, liked: CatalogueWork) => {
	const premise = work.pitch ? undefined : premiseOf(work)
	if (!premise || premise.length > SHORT_PREMISE) return ''
	const billing = billingOf(work, [premise, ...liked.cast, ...liked.creators].join())
	return billing && `, this one ${billing}`
}

const another = (work: CatalogueWork, liked: CatalogueWork, noun: string, topics = ''): Reason => {
	const { title, named } = citing(work, liked)
	const tones = inBoth(tellingTones, work, liked)
	const kind =
		topics && !/ (of|from|for|in) /.test(noun) ? `${noun} about ${topics}` : qualified(noun, tones)
	const line = `Another ${kind}, since you liked ${title}`
	const inPassing = [
		`It is here because you liked ${title}, another ${kind}`,
		`Try it if ${title} left you wanting another ${kind}`
	]
	// Once the note has called it a heist, it cannot announce that as news.
	if (!isUnsaid(noun, work)) return { line, closers: inPassing, openers: [] }
	const thisOne = billingAfter(work, liked)
	return {
		line,
		closers: [
			`You liked ${title}, and this is another ${kind}${thisOne}`,
			`It is ${withArticle(kind)} to set beside ${named}`,
			...inPassing
		],
		openers: [
			`Since you liked ${title}, here is another ${kind}${thisOne}`,
			`For another ${kind} after ${named}, try this`,
			`After ${title}, you may be ready for another ${kind}${thisOne}`
		]
	}
}

const moreOn = (work: CatalogueWork, liked: CatalogueWork, topics: string): Reason => {
	const { title, named } = citing(work, liked)
	return {
		line: `More on ${topics}, since you liked ${title}`,
		closers: [
			`You liked ${title}, and this too deals with ${topics}`,
			`It shares an interest in ${topics} with ${named}`,
			`It is here because you liked ${title}, which also touches on ${topics}`
		],
		openers: [
			`Because you liked ${title}, here is another take on ${topics}`,
			`You liked ${title}, so for another angle on ${topics}, try this`
		]
	}
}

export const sameSubject: LikeReason = ({ work }, liked) => {
	if (outgrows(work, liked)) return null
	const shared = fewTopics(inBoth(sureTopicsOf, work, liked))
	const topics = listOf(shared)
	const forms = inBoth(formsOf, work, liked)
	const form = forms.find(each => isUnsaid(each, work)) ?? (topics ? undefined : forms[0])
	if (form) return another(work, liked, form, topics)
	if (shared.length > 1 || (topics && !isBroad(topics))) return moreOn(work, liked, topics)
	// That two works both have a friendship in them says little, unless they are alike in other ways.
	const kind = topics && !differInTone(work, liked) && sharedKind(work, liked, { orDrama: false })
	return kind ? another(work, liked, kind, topics) : null
}

export const sameTones: LikeReason = ({ work }, liked) => {
	const shared = inBoth(tellingTones, work, liked).slice(0, 2)
	if (shared.length === 0 || outgrows(work, liked)) return null
	const kind = sharedKind(work, liked, { orDrama: shared.length > 1 })
	if (kind) return another(work, liked, kind)
	if (shared.length < 2) return null
	const tones = listOf(shared)
	const { title, named } = citing(work, liked)
	return {
		line: `${tones}, as is ${named}`,
		closers: [
			`You liked ${title}, and this too is ${tones}`,
			`It shares ${withArticle(shared.join(', '))} streak with ${named}`,
			`If you liked ${title} for being ${tones}, this is both`
		],
		openers: [`With ${title} among your likes, here is something else ${tones}`]
	}
}

export const pairedByPeople: LikeReason = ({ pick, work }, liked) => {
	if (!pick.pairedIds.includes(liked.id)) return null
	const { title, named } = citing(work, liked)
	return {
		line: `Others here pair it with ${named}`,
		closers: [
			`You liked ${title}, and others on Tercet who chose it chose this too`,
			`On other people’s shelves it keeps company with ${named}`,
			`Others here have paired it with ${named}`
		],
		openers: [`You liked ${title}, and others who chose it also found their way to this`]
	}
}

export const sameGenre: LikeReason = ({ work }, liked) => {
	if (outgrows(work, liked) || differInTone(work, liked)) return null
	const kind = sharedKind(work, liked, { orDrama: false })
	return kind ? another(work, liked, kind) : null
}
