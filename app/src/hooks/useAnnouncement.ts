import { useEffect } from 'react'
import { announce } from '@/device/announce'

/** Goes with `aria-live` on the view that shows the same text. */
export const useAnnouncement = (text?: string) => {
	useEffect(() => {
		if (text) announce(text)
	}, [text])
}
