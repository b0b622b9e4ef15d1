import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { useAnnouncement } from '@/hooks'
import {
	FONTS,
	LARGEST_TEXT,
	RADIUS,
	scalableInBrowser,
	SPACE,
	TARGET,
	TYPE,
	type Colour
} from '@/theme'
import { Icon, type IconSource } from './Icon'
import { Text } from './Text'

export interface TextFieldProps extends TextInputProps {
	label: string
	/** For a search field, whose icon and placeholder already say what it is. */
	labelHidden?: boolean
	error?: string
	hint?: string
	icon?: IconSource
	trailing?: ReactNode
	ref?: Ref<TextInput>
}

export const TextField = ({
	label,
	labelHidden,
	error,
	hint,
	icon,
	trailing,
	style,
	...props
}: TextFieldProps) => {
	const { theme } = useUnistyles()
	const [focused, setFocused] = useState(false)
	const restingEdge = focused ? 'accent' : 'clear'
	useAnnouncement(error)

	return (
		<View style={styles.field}>
			{!labelHidden && (
				<Text variant='control' colour='muted' aria-hidden>
					{label}
				</Text>
			)}
			<View style={styles.box(error ? 'dangerText' : restingEdge)}>
				{icon && (
					<View style={styles.icon}>
						<Icon icon={icon} size={22} colour='muted' />
					</View>
				)}
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					accessibilityHint={error ?? hint}
					maxFontSizeMultiplier={LARGEST_TEXT}
					placeholderTextColor={theme.colours.muted}
					keyboardAppearance={theme.isDark ? 'dark' : 'light'}
					{...props}
					onFocus={event => {
						setFocused(true)
						props.onFocus?.(event)
					}}
					onBlur={event => {
						setFocused(false)
						props.onBlur?.(event)
					}}
					style={[styles.input, props.multiline && styles.multiline, style]}
				/>
				{trailing}
			</View>
			{error ? (
				<Text role='alert' variant='meta' colour='dangerText'>
					{error}
				</Text>
			) : null}
			{hint && !error ? (
				<Text variant='meta' colour='muted'>
					{hint}
				</Text>
			) : null}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	field: { gap: SPACE.small },
	box: (edge: Colour) => ({
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: RADIUS.control,
		borderWidth: 2,
		borderColor: theme.colours[edge],
		backgroundColor: theme.colours.surface
	}),
	icon: { paddingLeft: SPACE.gutter },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TARGET,
		padding: SPACE.gutter,
		fontFamily: FONTS.regular,
		fontSize: TYPE.prose.fontSize,
		color: theme.colours.text,
		_web: { outlineStyle: 'none', fontSize: scalableInBrowser(TYPE.prose.fontSize, LARGEST_TEXT) }
	},
	multiline: { minHeight: 120, textAlignVertical: 'top' }
}))
