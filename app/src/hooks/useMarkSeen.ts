import { useIsFocused } from '@react-navigation/native'
import type { Bulletin } from '@tercet/contract'
import { useEffect } from 'react'
import { useMarkBulletinSeenMutation } from '@/store'
import { useIsOnline } from './useIsOnline'

/** Tells the server once a bulletin is really in front of the person. */
export const useMarkSeen = (bulletin?: Bulletin) => {
	const [markSeen] = useMarkBulletinSeenMutation()
	const isFocused = useIsFocused()
	const isOnline = useIsOnline()

	useEffect(() => {
		if (isFocused && isOnline && bulletin?.entries.some(({ state }) => state !== 'seen')) {
			void markSeen({ body: { date: bulletin.date } })
		}
	}, [bulletin, isFocused, isOnline, markSeen])
}
