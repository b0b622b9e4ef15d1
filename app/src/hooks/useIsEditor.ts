import { selectSignedInUser } from '@/store'
import { useAppSelector } from './useAppSelector'

/** Only decides what is shown. The server checks the role on every call. */
export const useIsEditor = () =>
	useAppSelector(state => selectSignedInUser(state)?.role === 'editor')
