import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { saveWaitingLinks } from '@/store'
import { useAppDispatch } from './useAppDispatch'

/** Takes someone who has just signed in back to the link that brought them. */
export const useWaitingLinks = () => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	useEffect(() => {
		const token = dispatch(saveWaitingLinks())
		if (token) navigation.navigate('SharedLink', { token })
	}, [dispatch, navigation])
}
