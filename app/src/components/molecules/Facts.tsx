import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useTextScale } from '@/device/textScale'
import { SPACE } from '@/theme'
import { Text } from '../atoms'

const LABEL_WIDTH = 132
const MIN_VALUE_WIDTH = 120

export interface Fact {
	label: string
	value: string | null | undefined
	strong?: boolean
}

/** Labelled values in two columns, or stacked when large text needs it. Omits unknown values. */
export const Facts = ({ facts }: { facts: Fact[] }) => {
	const textScale = useTextScale()
	return facts
		.filter(({ value }) => value)
		.map(({ label, value, strong }) => (
			<View key={label} accessible style={styles.fact}>
				<Text colour='muted' style={styles.label(textScale)}>
					{label}
				</Text>
				<Text variant={strong ? 'button' : 'body'} style={styles.value(textScale)}>
					{value}
				</Text>
			</View>
		))
}

const styles = StyleSheet.create({
	fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gutter },
	label: (textScale: number) => ({ width: LABEL_WIDTH * textScale }),
	value: (textScale: number) => ({
		flexGrow: 1,
		maxWidth: '100%',
		flexBasis: MIN_VALUE_WIDTH * textScale
	})
})
