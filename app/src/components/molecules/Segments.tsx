import { StyleSheet } from 'react-native-unistyles'
import { RADIUS, SPACE } from '@/theme'
import { Chip, Wrap } from '../atoms'

interface Props<Value> {
	label: string
	options: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
}

/** One choice out of a few, as a single bar. */
export const Segments = <Value extends string>({
	label,
	options,
	value,
	onChange
}: Props<Value>) => (
	<Wrap role='radiogroup' aria-label={label} gap={0} style={styles.bar}>
		{options.map(option => (
			<Chip
				key={option.value}
				role='radio'
				label={option.label}
				selected={option.value === value}
				onPress={() => onChange(option.value)}
				style={styles.segment}
			/>
		))}
	</Wrap>
)

const styles = StyleSheet.create(theme => ({
	bar: { borderRadius: RADIUS.control, backgroundColor: theme.colours.surface },
	segment: { flexGrow: 1, paddingHorizontal: SPACE.gutter }
}))
