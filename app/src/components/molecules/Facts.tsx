import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Text } from '../atoms'

export interface Fact {
	label: string
	value: string | null | undefined
	strong?: boolean
}

/** Labelled values in two columns. Those that are not known are left out. */
export const Facts = ({ facts }: { facts: Fact[] }) =>
	facts
		.filter(({ value }) => value)
		.map(({ label, value, strong }) => (
			<View key={label} accessible style={styles.fact}>
				<Text colour='muted' style={styles.label}>
					{label}
				</Text>
				<Text variant={strong ? 'button' : 'body'} style={styles.value}>
					{value}
				</Text>
			</View>
		))

const styles = StyleSheet.create({
	fact: { flexDirection: 'row', gap: SPACE.gutter },
	label: { width: 132 },
	value: { flex: 1 }
})
