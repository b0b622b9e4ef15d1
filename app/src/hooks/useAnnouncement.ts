import { useEffect } from 'react'
import { announce } from '@/device/announce'

/** Has a screen reader say the text whenever it changes. */
export const useAnnouncement = (text?: string) => {
	useEffect(() => {
		if (text) announce(text)
	}, [text])
}
