import type { InteractionKind, Recommendation } from '@tercet/contract'
import { useEffect, useState } from 'react'
import { shallowEqual } from 'react-redux'
import { useAppSelector } from '@/hooks'
import { selectKinds } from '@/store'

const REFUSALS: InteractionKind[] = ['dislike', 'watched', 'read']

/** Long enough to see the tap land, and for a double tap not to turn down the next match too. */
const LINGER_MS = 450

/** The ranks of the matches that the person has seen or disliked, here or on any other screen. */
export const useRefusals = (matches: Recommendation[]) => {
	const ids = matches.map(({ work }) => work.id)
	const refused = useAppSelector(
		state => ids.filter(id => selectKinds(state, id).some(kind => REFUSALS.includes(kind))),
		shallowEqual
	)
	const [settled, setSettled] = useState(refused)
	useEffect(() => {
		const timer = setTimeout(() => setSettled(refused), LINGER_MS)
		return () => clearTimeout(timer)
	}, [refused])
	return ids.flatMap((id, rank) => (settled.includes(id) && refused.includes(id) ? rank : []))
}
