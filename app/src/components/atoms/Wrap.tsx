import { View, type ViewProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends ViewProps {
	gap?: number
}

/** A row of chips or badges that runs on to further lines. */
export const Wrap = ({ gap = 8, style, ...props }: Props) => (
	<View {...props} style={[styles.wrap(gap), style]} />
)

const styles = StyleSheet.create({
	wrap: (gap: number) => ({ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap })
})
