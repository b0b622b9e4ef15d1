import History from '@material-symbols/svg-400/outlined/history.svg'
import { FlashList } from '@shopify/flash-list'
import { LIMITS, type EarlierBulletin } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { QueryState, StateBlock, WorkRow, WorkRowSkeletons } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { usePullToRefresh } from '@/hooks'
import { useListEarlierBulletinsInfiniteQuery } from '@/store'
import { SPACE } from '@/theme'
import { formatDate, noteCredit } from '@/utils'

const Day = ({ bulletin: { date, entries } }: { bulletin: EarlierBulletin }) => (
	<View style={styles.day}>
		<Text role='heading' aria-level={2} variant='section'>
			{formatDate(date, 'EEEE d MMMM')}
		</Text>
		{entries.map(({ work, note }) => (
			<WorkRow key={work.id} work={work}>
				<Text variant='reason'>{note.text}</Text>
				<Text variant='hint' colour='muted'>
					{noteCredit(note)}
				</Text>
			</WorkRow>
		))}
	</View>
)

const Days = () => {
	const query = useListEarlierBulletinsInfiniteQuery({ query: {} })
	const refresh = usePullToRefresh(query.refetch)
	const days = query.data?.pages.flatMap(({ items }) => items)

	if (!days) return <QueryState query={query} skeleton={<WorkRowSkeletons />} />
	if (days.length === 0) {
		return (
			<StateBlock
				icon={History}
				title='No earlier picks yet'
				hint={`From tomorrow, each day’s three wait here for ${LIMITS.daysWithoutRepeats} days, so a missed morning is not lost.`}
			/>
		)
	}
	return (
		<FlashList
			{...refresh}
			data={days}
			keyExtractor={({ date }) => date}
			renderItem={({ item }) => <Day bulletin={item} />}
			onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
			ListFooterComponent={
				query.hasNextPage ? <QueryState query={{ ...query, refetch: query.fetchNextPage }} /> : null
			}
		/>
	)
}

export const EarlierPicks = () => (
	<Screen title='Earlier Picks' scroll={false}>
		<Days />
	</Screen>
)

const styles = StyleSheet.create({ day: { paddingBottom: SPACE.large } })
