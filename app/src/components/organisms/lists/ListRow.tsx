import type { CuratedList } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { SPACE } from '@/theme'
import { weekLabel } from '@/utils'
import { PosterStack } from './PosterStack'

export const ListRow = ({ list, onPress }: { list: CuratedList; onPress: () => void }) => (
	<Touchable onPress={onPress} style={styles.row}>
		<PosterStack works={list.works} depth={1} posterWidth={58} />
		<View style={styles.words}>
			<Text variant='hint' colour='muted'>
				{weekLabel(list.weekStart)}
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
