import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Screen, type ScreenProps } from './Screen'

const FILL = { flex: 1 }

/** A screen that ends where the keyboard starts, so its fields and footer stay in reach. */
export const FormScreen = (props: ScreenProps) => (
	<KeyboardAvoidingView behavior='padding' style={FILL}>
		<Screen {...props} />
	</KeyboardAvoidingView>
)
