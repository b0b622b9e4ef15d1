import Check from '@material-symbols/svg-400/outlined/check.svg'
import Expand from '@material-symbols/svg-400/outlined/keyboard_arrow_down.svg'
import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Chip, Icon } from '@/components/atoms'
import { PreferenceRow } from '@/components/molecules'
import { Sheet } from '../Sheet'

interface Props<Value> {
	title: string
	options: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
}

/** Shows the current choice, and offers the others in a sheet. */
export const ChoiceChip = <Value,>({ title, options, value, onChange }: Props<Value>) => {
	const [open, setOpen] = useState(false)
	const label = options.find(option => option.value === value)?.label ?? ''
	return (
		<>
			<Chip
				look='plain'
				label={label}
				aria-label={`${title}: ${label}`}
				trailingIcon={Expand}
				onPress={() => setOpen(true)}
				style={styles.chip}
			/>
			<Sheet visible={open} title={title} onClose={() => setOpen(false)}>
				<View role='radiogroup' aria-label={title}>
					{options.map(option => (
						<PreferenceRow
							key={option.label}
							role='radio'
							aria-checked={option.value === value}
							label={option.label}
							trailing={option.value === value && <Icon icon={Check} colour='primaryText' />}
							onPress={() => {
								setOpen(false)
								onChange(option.value)
							}}
						/>
					))}
				</View>
			</Sheet>
		</>
	)
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: 0 } })
