import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles'
import { darkColours, lightColours } from './colours'

const themes = {
	light: { isDark: false, colours: lightColours },
	dark: { isDark: true, colours: darkColours }
}

declare module 'react-native-unistyles' {
	export interface UnistylesThemes {
		light: typeof themes.light
		dark: typeof themes.dark
	}
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } })

export const THEME_CHOICES = ['system', 'light', 'dark'] as const
export type ThemeChoice = (typeof THEME_CHOICES)[number]

export const applyTheme = (choice: ThemeChoice) => {
	UnistylesRuntime.setAdaptiveThemes(choice === 'system')
	if (choice !== 'system') UnistylesRuntime.setTheme(choice)
}
