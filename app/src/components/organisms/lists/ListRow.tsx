import type { CuratedList } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { SPACE } from '@/theme'
import { PosterStack } from './PosterStack'

interface Props {
	list: CuratedList
	eyebrow: string
	onPress: () => void
}

export const ListRow = ({ list, eyebrow, onPress }: Props) => (
	<Touchable onPress={onPress} style={styles.row}>
		{list.works.length > 0 && <PosterStack works={list.works} depth={1} posterWidth={58} />}
		<View style={styles.words}>
			<Text variant='hint' colour='muted'>
				{eyebrow}
			</Text>
			<Text variant='rowTitle' numberOfLines={2}>
				{list.title}
			</Text>
			<Text variant='reason' colour='muted' numberOfLines={2}>
				{list.theme}
			</Text>
		</View>
	</Touchable>
)

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.inset,
		paddingVertical: SPACE.small
	},
	words: { flex: 1, gap: 2 }
})
