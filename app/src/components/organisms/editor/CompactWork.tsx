import Ticked from '@material-symbols/svg-400/outlined/check_box-fill.svg'
import Unticked from '@material-symbols/svg-400/outlined/check_box_outline_blank.svg'
import { MEDIUM_NAMES, type Work } from '@tercet/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Text, Touchable } from '@/components/atoms'
import { Poster } from '@/components/molecules'
import { POSTER_WIDTH, SPACE } from '@/theme'
import { dotted } from '@/utils'

interface Props {
	work: Work
	/** Makes the row a checkbox. */
	checked?: boolean
	trailing?: ReactNode
	onPress?: () => void
}

export const CompactWork = ({ work, checked, trailing, onPress }: Props) => {
	const isCheckbox = checked !== undefined
	const content = (
		<>
			<Poster work={work} width={POSTER_WIDTH.compact} />
			<View style={styles.words}>
				<Text variant='row' numberOfLines={2}>
					{work.title}
				</Text>
				<Text variant='meta' colour='muted' numberOfLines={1}>
					{dotted(MEDIUM_NAMES[work.medium].label, work.year, work.creators[0])}
				</Text>
			</View>
			{trailing}
			{isCheckbox && (
				<Icon icon={checked ? Ticked : Unticked} colour={checked ? 'primaryText' : 'muted'} />
			)}
		</>
	)
	if (!onPress) return <View style={styles.row}>{content}</View>
	return (
		<Touchable
			role={isCheckbox ? 'checkbox' : 'button'}
			aria-checked={checked}
			onPress={onPress}
			style={styles.row}>
			{content}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.small },
	words: { flex: 1, marginLeft: 12, marginRight: SPACE.small }
})
