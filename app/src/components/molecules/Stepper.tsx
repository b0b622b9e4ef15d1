import Add from '@material-symbols/svg-400/outlined/add.svg'
import Remove from '@material-symbols/svg-400/outlined/remove.svg'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { announce } from '@/device/announce'
import { SPACE } from '@/theme'
import { IconButton, Text } from '../atoms'

interface Props {
	label: string
	/** The values that it moves between, rising. `value` need not be one of them. */
	stops: readonly number[]
	value: number
	inWords: (value: number) => string
	onChange: (value: number) => void
}

/** A number with a button each way. Unlike a slider, it needs no dragging and no fine aim. */
export const Stepper = ({ label, stops, value, inWords, onChange }: Props) => {
	const movingTo = (stop: number | undefined) => ({
		disabled: stop === undefined,
		onPress: () => {
			if (stop === undefined) return
			onChange(stop)
			announce(inWords(stop))
		}
	})
	const lower = movingTo(stops.filter(stop => stop < value).at(-1))
	const higher = movingTo(stops.find(stop => stop > value))

	return (
		<View role='group' aria-label={label} style={styles.stepper}>
			<View style={styles.words}>
				<Text variant='meta' colour='muted'>
					{label}
				</Text>
				<Text variant='section'>{inWords(value)}</Text>
			</View>
			<IconButton round look='surface' icon={Remove} label={`${label}: less`} {...lower} />
			<IconButton round look='surface' icon={Add} label={`${label}: more`} {...higher} />
		</View>
	)
}

const styles = StyleSheet.create({
	stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
	words: { flex: 1 }
})
