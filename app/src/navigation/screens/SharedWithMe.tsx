import Inbox from '@material-symbols/svg-400/outlined/inbox.svg'
import { FlashList } from '@shopify/flash-list'
import type { ReceivedShare } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Monogram, QueryState, StateBlock, WorkRow, WorkRowSkeletons } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { usePullToRefresh } from '@/hooks'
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

const Shares = () => {
	const query = useListReceivedSharesInfiniteQuery({ query: {} })
	const refresh = usePullToRefresh(query.refetch)
	const shares = query.data?.pages.flatMap(({ items }) => items)

	if (!shares) return <QueryState query={query} skeleton={<WorkRowSkeletons />} />
	if (shares.length === 0) {
		return (
			<StateBlock
				icon={Inbox}
				title='Nothing shared with you yet'
				hint='When you open a Tercet link from a friend, their pick is kept here.'
			/>
		)
	}
	return (
		<FlashList
			{...refresh}
			data={shares}
			keyExtractor={({ shareId }) => shareId}
			renderItem={({ item }) => <Row share={item} />}
			onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
			ListFooterComponent={
				query.hasNextPage ? <QueryState query={{ ...query, refetch: query.fetchNextPage }} /> : null
			}
		/>
	)
}

export const SharedWithMe = () => (
	<Screen title='Shared With Me' scroll={false}>
		<Shares />
	</Screen>
)

const styles = StyleSheet.create({
	sender: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: SPACE.small },
	words: { flex: 1 }
})
