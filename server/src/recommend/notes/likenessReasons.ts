import type { Genre } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { getOptionalBilling } from './facts.ts'
import { type Form, listForms, omitImpliedTopics } from './formWords.ts'
import { sharedKind } from './genreWords.ts'
import { isUnsaid, premiseOf } from './premise.ts'
import { inTurn, listOf, withArticle } from './prose.ts'
import { citing, type LikeReason, type NoteSubject, type Reason } from './reason.ts'
import { fewTopics, isBroad, qualified, sureTopicsOf, tellingTones } from './themeWords.ts'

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

/** Omits a tone in the title, which would give "You liked Dark for being dark". */
const listSharedTones = (work: CatalogueWork, liked: CatalogueWork) =>
	inBoth(tellingTones, work, liked).filter(tone => !liked.title.toLowerCase().includes(tone))

const SHORT_PREMISE = 150

/** A short premise leaves room to say who is behind the work. */
const billingAfter = (work: CatalogueWork, liked: CatalogueWork) => {
	const premise = work.pitch ? undefined : premiseOf(work)
	if (!premise || premise.length > SHORT_PREMISE) return ''
	const billing = getOptionalBilling(work, [premise, ...liked.cast, ...liked.creators].join())
	return billing && `, this one ${billing}`
}

const another = (work: CatalogueWork, liked: CatalogueWork, noun: string, topics = ''): Reason => {
	const { title, named } = citing(work, liked)
	const tones = listSharedTones(work, liked)
	const namedGenres = inBoth(({ genres }) => genres, work, liked)
	const kind =
		topics && !/ (of|from|for|in) /.test(noun) ? `${noun} about ${topics}` : qualified(noun, tones)
	const line = `Another ${kind}, since you liked ${title}`
	const inPassing = [
		`It is here because you liked ${title}, another ${kind}`,
		`Try it if ${title} left you wanting another ${kind}`
	]
	// Once the note has called it a heist, it cannot announce that as news.
	if (!isUnsaid(noun, work)) return { line, namedGenres, closers: inPassing, openers: [] }
	const thisOne = billingAfter(work, liked)
	return {
		line,
		namedGenres,
		closers: [
			`You liked ${title}, and this is another ${kind}${thisOne}`,
			`Like ${named}, this is ${withArticle(kind)}`,
			...inPassing
		],
		openers: [
			`Since you liked ${title}, here is another ${kind}${thisOne}`,
			`After ${title}, you may be ready for another ${kind}${thisOne}`
		]
	}
}

const moreOn = (work: CatalogueWork, liked: CatalogueWork, topics: string): Reason => {
	const { title, named } = citing(work, liked)
	const openers = [
		`Because you liked ${title}, here is another take on ${topics}`,
		`You liked ${title}, so for another angle on ${topics}, try this`
	]
	return {
		line: `More on ${topics}, since you liked ${title}`,
		closers: [
			`You liked ${title}, and this too deals with ${topics}`,
			`It shares an interest in ${topics} with ${named}`,
			`It is here because you liked ${title}, which also touches on ${topics}`
		],
		openers: isUnsaid(topics, work) ? openers : []
	}
}

const insertAlso = (predicate: string) => predicate.replace(/^(is )?/, '$1also ')

const citePredicate = (work: CatalogueWork, liked: CatalogueWork, predicate: string) => {
	const { title, named } = citing(work, liked)
	return {
		closers: [
			`You liked ${title}, and this too ${predicate}`,
			`Like ${named}, this one ${predicate}`,
			`It is here because you liked ${title}, which ${insertAlso(predicate)}`
		],
		openers: [`Since you liked ${title}, here is something else that ${predicate}`]
	}
}

/** From one pick to the next, the form's noun and its predicates take turns. */
const citeForm = ({ pick, work }: NoteSubject, liked: CatalogueWork, form: Form): Reason => {
	const topics = listOf(fewTopics(omitImpliedTopics(inBoth(sureTopicsOf, work, liked), form)))
	const reason = another(work, liked, form.noun, topics)
	const choices = isUnsaid(form.noun, work) ? [...form.predicates, null] : form.predicates
	const predicate = inTurn(choices, pick.row)
	if (!predicate) return reason
	if (topics) return form.isWeak ? moreOn(work, liked, topics) : reason
	return { ...reason, ...citePredicate(work, liked, predicate) }
}

const listSharedForms = (work: CatalogueWork, liked: CatalogueWork) => {
	const likedNouns = listForms(liked).map(({ noun }) => noun)
	return listForms(work).filter(({ noun }) => likedNouns.includes(noun))
}

export const sameSubject: LikeReason = (subject, liked) => {
	const { work } = subject
	if (outgrows(work, liked)) return null
	const shared = fewTopics(inBoth(sureTopicsOf, work, liked))
	const topics = listOf(shared)
	const isSpecific = shared.length > 1 || (topics !== '' && !isBroad(topics))
	// A weak form and a broad topic are a reason only together.
	const forms = listSharedForms(work, liked).filter(form => !form.isWeak || (topics && !isSpecific))
	const form = forms.find(({ noun }) => isUnsaid(noun, work)) ?? (topics ? undefined : forms[0])
	if (form) return citeForm(subject, liked, form)
	if (isSpecific) return moreOn(work, liked, topics)
	// That two works both have a friendship in them says little, unless they are alike in other ways.
	const kind = topics && !differInTone(work, liked) && sharedKind(work, liked, { orDrama: false })
	return kind ? another(work, liked, kind, topics) : null
}

export const sameTones: LikeReason = ({ work }, liked) => {
	const shared = listSharedTones(work, liked).slice(0, 2)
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

/** Too many works are of these kinds for one of them to lead to another. */
const BROAD_KIND =
	/^(?:comedy|romance|adventure|classic|fantasy|thriller|(?:action|animated|music) \w+|work of .+|story with .+)$/

export const sameGenre: LikeReason = (subject, liked) => {
	const { work } = subject
	if (outgrows(work, liked) || differInTone(work, liked)) return null
	const form = listSharedForms(work, liked).find(({ isWeak }) => isWeak)
	if (form) return citeForm(subject, liked, form)
	const kind = sharedKind(work, liked, { orDrama: false })
	return kind && !BROAD_KIND.test(kind) ? another(work, liked, kind) : null
}
