import { useFocusEffect } from '@react-navigation/native'
import type { Bulletin } from '@tercet/contract'
import { useCallback } from 'react'
import { useMarkBulletinSeenMutation } from '@/store'
import { useIsOnline } from './useIsOnline'

/** Tells the server once a bulletin is really in front of the person. */
export const useMarkSeen = (bulletin?: Bulletin) => {
	const [markSeen] = useMarkBulletinSeenMutation()
	const isOnline = useIsOnline()

	// `useIsFocused` would re-render all of Home on every navigation to or from it.
	useFocusEffect(
		useCallback(() => {
			if (isOnline && bulletin?.entries.some(({ state }) => state !== 'seen')) {
				void markSeen({ body: { date: bulletin.date } })
			}
		}, [bulletin, isOnline, markSeen])
	)
}
