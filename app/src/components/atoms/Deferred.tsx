import { useDeferredValue, type ReactNode } from 'react'

/** Mounts `children` in a background render, so that the content above them appears sooner. */
export const Deferred = ({ children }: { children: ReactNode }) =>
	useDeferredValue(true, false) ? children : null
