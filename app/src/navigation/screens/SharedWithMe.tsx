import type { ReceivedShare } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Monogram, StateBlock, WorkRow } from '@/components/molecules'
import { PagedList, Screen } from '@/components/organisms'
import { useListReceivedSharesInfiniteQuery } from '@/store'
import { SPACE } from '@/theme'
import { dotted, formatDate } from '@/utils'

const Row = ({ share: { work, senderName, openedAt } }: { share: ReceivedShare }) => (
	<WorkRow work={work}>
		<View style={styles.sender}>
			<Monogram name={senderName} size={24} />
			<Text variant='meta' style={styles.words}>
				{dotted(`From ${senderName}`, formatDate(openedAt))}
			</Text>
		</View>
	</WorkRow>
)

export const SharedWithMe = () => {
	const query = useListReceivedSharesInfiniteQuery({ query: {} })
	return (
		<Screen title='Shared With Me' scroll={false}>
			<PagedList
				query={query}
				keyExtractor={({ shareId }) => shareId}
				renderItem={({ item }) => <Row share={item} />}
				empty={
					<StateBlock
						art={{ motif: 'letter', palette: 'blush' }}
						title='Nothing shared with you yet'
						hint='When you open a Tercet link from a friend, their pick is kept here.'
					/>
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	sender: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: SPACE.small },
	words: { flex: 1, minWidth: 0 }
})
