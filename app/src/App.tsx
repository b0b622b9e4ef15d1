import '@/theme/unistyles'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { AppFrame, CrashGuard } from '@/components/organisms'
import { Navigation } from '@/navigation/Navigation'
import { createStore, start } from '@/store'

export const App = () => {
	const [store] = useState(createStore)
	useEffect(() => store.dispatch(start()), [store])

	return (
		<Provider store={store}>
			<GestureHandlerRootView>
				<SafeAreaProvider initialMetrics={initialWindowMetrics}>
					<KeyboardProvider>
						<AppFrame>
							<CrashGuard>
								<Navigation />
							</CrashGuard>
						</AppFrame>
					</KeyboardProvider>
				</SafeAreaProvider>
			</GestureHandlerRootView>
		</Provider>
	)
}
