import ChevronRight from '@material-symbols/svg-400/outlined/chevron_right.svg'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Text, Touchable, type IconSource, type TouchableProps } from '../atoms'

export interface PreferenceRowProps extends TouchableProps {
	label: string
	hint?: string
	icon?: IconSource
	/** Rendered before the label, instead of `icon`. */
	leading?: ReactNode
	value?: string
	/** Takes the place of the chevron. */
	trailing?: ReactNode
}

/** A divided row, or with `look='surface'` a card. Without `onPress` it only shows a value. */
export const PreferenceRow = ({
	label,
	hint,
	icon,
	leading,
	value,
	trailing,
	...props
}: PreferenceRowProps) => {
	const style = [styles.row, props.look ? styles.card : styles.divided]
	const content = (
		<>
			{leading ?? (icon && <Icon icon={icon} colour='muted' />)}
			<View style={styles.words}>
				<View style={styles.labelAndValue}>
					<Text variant='row' style={styles.text}>
						{label}
					</Text>
					{value ? (
						<Text colour='muted' style={styles.text}>
							{value}
						</Text>
					) : null}
				</View>
				{hint ? (
					<Text variant='meta' colour='muted'>
						{hint}
					</Text>
				) : null}
			</View>
			{trailing ?? (props.onPress && <Icon icon={ChevronRight} colour='muted' />)}
		</>
	)
	if (!props.onPress)
		return (
			<View accessible style={style}>
				{content}
			</View>
		)
	return (
		<Touchable dimmed={false} {...props} style={style}>
			{content}
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
	card: { paddingHorizontal: 12 },
	divided: { borderRadius: 0, borderBottomWidth: 1, borderBottomColor: theme.colours.divider },
	words: { flex: 1 },
	labelAndValue: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: 12
	},
	text: { flexShrink: 1 }
}))
