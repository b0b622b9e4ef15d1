import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

/** A browser drops focus when a screen is hidden. This restores it when the screen is revealed. */
export const useFocusRestoration = () => {
	const lastFocusedElement = useRef<Element>(null)
	useFocusEffect(
		useCallback(() => {
			if (lastFocusedElement.current instanceof HTMLElement) {
				lastFocusedElement.current.focus({ preventScroll: true })
			}
			return () => {
				const { activeElement } = document
				// The tab bar stays visible, so a focused tab keeps its focus.
				lastFocusedElement.current = activeElement?.role === 'tab' ? null : activeElement
			}
		}, [])
	)
}

/** Omits the `tabindex` attribute. With -1, the focus trap of `Modal` would still stop there. */
export const UNFOCUSABLE_PROPS = { tabIndex: null }
