import { AccessibilityInfo } from 'react-native'

/** Has a screen reader say the text once it has finished what it is saying. */
export const announce = (text: string) =>
	AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
