import { AccessibilityInfo, Platform } from 'react-native'

/** iOS has no live regions, so it is told what Android and browsers read out by themselves. */
export const announce = (text: string) => {
	if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text)
}
