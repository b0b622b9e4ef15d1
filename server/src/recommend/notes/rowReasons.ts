import { billingOf, describeFromFacts, praiseOf } from './facts.ts'
import { listForms, omitImpliedTopics } from './formWords.ts'
import { capitalised, listOf, withArticle } from './prose.ts'
import type { NoteSubject } from './reason.ts'
import { fewTopics, sureTopicsOf } from './themeWords.ts'
import { LIKENESSES, reasonsOf, TIES } from './tiers.ts'

/** What sets a work apart from the others in a list. It names a genre only for lack of anything else. */
const meritOf = (subject: NoteSubject) => {
	const { work } = subject
	if (work.pitch) return work.pitch
	const [form] = listForms(work)
	const topics = listOf(fewTopics(omitImpliedTopics(sureTopicsOf(work), form)))
	const noun = form?.noun ?? `${praiseOf(subject)} ${work.medium}`.trim()
	const detail = topics ? `about ${topics}` : billingOf(work)
	return detail ? withArticle(`${noun} ${detail}`) : describeFromFacts(subject, '')
}

/** One true line for each row of a list, avoiding the kinds of reason and likes used above it. */
export const writeReasons = (subjects: readonly NoteSubject[]) => {
	const used: unknown[] = []
	const isFresh = ({ restsOn }: { restsOn: unknown[] }) =>
		used.filter(each => restsOn.includes(each)).length < restsOn.length
	return subjects.map(subject => {
		const fromLike = reasonsOf([...TIES, ...LIKENESSES].flat(), subject).find(isFresh)
		used.push(...(fromLike?.restsOn ?? []))
		return { work: subject.work, reason: capitalised(fromLike?.line ?? meritOf(subject)) }
	})
}
