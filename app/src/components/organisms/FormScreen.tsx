import { useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { useScrollOverflow } from '@/hooks'
import { SPACE, TARGET } from '@/theme'
import { ContentColumn, Footer } from '../molecules'
import { Screen, type ScreenProps } from './Screen'

const FILL = { flexGrow: 1 }

type Props = Omit<ScreenProps, 'scroll' | 'focusable' | 'bleed' | 'corners' | 'refresh'>

/** The footer rides on the keyboard, and the focused field and its hint stay clear of both. */
export const FormScreen = ({ children, footer, narrow, ...header }: Props) => {
	const { bottom } = useSafeAreaInsets()
	const [footerHeight, setFooterHeight] = useState(0)
	const { isOverflowing, scrollViewProps } = useScrollOverflow()
	return (
		<Screen {...header} scroll={false}>
			<View style={styles.form}>
				<KeyboardAwareScrollView
					{...scrollViewProps}
					bottomOffset={footerHeight + TARGET}
					keyboardShouldPersistTaps='handled'
					contentContainerStyle={FILL}>
					<ContentColumn narrow={narrow} style={styles.content}>
						{children}
					</ContentColumn>
				</KeyboardAwareScrollView>
				{footer ? (
					<KeyboardStickyView
						offset={{ opened: bottom }}
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
						<Footer hasDivider={isOverflowing}>{footer}</Footer>
					</KeyboardStickyView>
				) : null}
			</View>
		</Screen>
	)
}

const styles = StyleSheet.create({
	form: { flex: 1, marginTop: -SPACE.gutter, marginHorizontal: -SPACE.gutter },
	content: { flexGrow: 1, gap: SPACE.gutter, padding: SPACE.gutter }
})
