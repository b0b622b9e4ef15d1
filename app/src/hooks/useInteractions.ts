import type { InteractionKind, Work } from '@tercet/contract'
import { shallowEqual } from 'react-redux'
import { selectKinds, setInteraction, showSnackbar } from '@/store'
import { useAppDispatch } from './useAppDispatch'
import { useAppSelector } from './useAppSelector'

const OUTCOMES: Record<InteractionKind, { on: string; off: string }> = {
	like: { on: 'Liked', off: 'Like removed' },
	dislike: { on: 'Disliked', off: 'Dislike removed' },
	watched: { on: 'Marked as watched', off: 'No longer marked as watched' },
	read: { on: 'Marked as read', off: 'No longer marked as read' },
	watchlist: { on: 'Saved to your watchlist', off: 'Taken off your watchlist' }
}

/** What the person has said about one work. Changes to other works do not re-render. */
export const useInteractions = ({ id, title }: Pick<Work, 'id' | 'title'>) => {
	const dispatch = useAppDispatch()
	const kinds = useAppSelector(state => selectKinds(state, id), shallowEqual)

	const toggle = (kind: InteractionKind) => {
		const on = !kinds.includes(kind)
		const undo = dispatch(setInteraction(id, kind, on))
		showSnackbar({
			text: `${OUTCOMES[kind][on ? 'on' : 'off']}: ${title}`,
			action: { label: 'Undo', onPress: undo }
		})
	}

	return { kinds, toggle }
}
