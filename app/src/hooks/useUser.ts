import { useAppSelector } from './useAppSelector'

/** For screens behind Sign-in. Elsewhere, select `selectSignedInUser`. */
export const useUser = () => {
	const user = useAppSelector(state => state.session.user)
	if (!user) throw new Error('This screen needs someone to be signed in.')
	return user
}
