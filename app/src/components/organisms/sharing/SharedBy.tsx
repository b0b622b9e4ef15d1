import { MEDIUM_NAMES, type SharedWork } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Monogram } from '@/components/molecules'
import { SPACE } from '@/theme'
import { isolateDirection } from '@/utils'

export const SharedBy = ({ work, senderName, remark }: SharedWork & { remark?: string }) => (
	<View accessible style={styles.row}>
		<Monogram name={senderName} size={36} />
		<View style={styles.words}>
			<Text variant='note'>
				{isolateDirection(senderName)} shared this {MEDIUM_NAMES[work.medium].one} with you
			</Text>
			{remark ? (
				<Text variant='hint' colour='muted'>
					{remark}
				</Text>
			) : null}
		</View>
	</View>
)

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.gutter,
		paddingVertical: SPACE.small
	},
	words: { flex: 1 }
})
