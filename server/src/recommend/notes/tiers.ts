import { pairedByPeople, sameGenre, sameSubject, sameTones } from './likenessReasons.ts'
import type { LikeReason, NoteSubject } from './reason.ts'
import { sameCreator, sameFranchise, sameStar, sameStory } from './tieReasons.ts'

// The most telling first. Within a tier, one reason is as good as another.
export const TIES: LikeReason[][] = [[sameStory], [sameFranchise], [sameCreator]]
export const LIKENESSES: LikeReason[][] = [
	[sameSubject, pairedByPeople],
	[sameStar, sameTones],
	[sameGenre]
]

export const reasonsOf = (kinds: LikeReason[], subject: NoteSubject) =>
	kinds.flatMap(kind =>
		subject.liked.flatMap(liked => {
			const reason = kind(subject, liked)
			return reason ? { ...reason, restsOn: [kind, liked.id] } : []
		})
	)
