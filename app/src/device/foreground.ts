import { AppState } from 'react-native'

export const watchForeground = (onReturn: () => void) => {
	const subscription = AppState.addEventListener('change', state => {
		if (state === 'active') onReturn()
	})
	return () => subscription.remove()
}
