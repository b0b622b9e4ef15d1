import { useCallback, useLayoutEffect, useRef } from 'react'

/** Returns a function that calls the latest `callback` and never changes, for memoised children. */
export const useStableCallback = <Arguments extends unknown[]>(
	callback: (...args: Arguments) => void
) => {
	const callbackRef = useRef(callback)
	useLayoutEffect(() => {
		callbackRef.current = callback
	})
	return useCallback((...args: Arguments) => callbackRef.current(...args), [])
}
