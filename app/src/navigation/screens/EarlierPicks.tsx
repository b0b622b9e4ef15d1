import { LIMITS, type EarlierBulletin } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { StateBlock, WorkRow } from '@/components/molecules'
import { PagedList, Screen } from '@/components/organisms'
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

export const EarlierPicks = () => {
	const query = useListEarlierBulletinsInfiniteQuery({ query: {} })
	return (
		<Screen title='Earlier Picks' scroll={false}>
			<PagedList
				query={query}
				keyExtractor={({ date }) => date}
				renderItem={({ item }) => <Day bulletin={item} />}
				empty={
					<StateBlock
						art={{ motif: 'teacup', palette: 'apricot' }}
						title='No earlier picks yet'
						hint={`From tomorrow, each day’s three wait here for ${LIMITS.daysWithoutRepeats} days, so a missed morning is not lost.`}
					/>
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ day: { paddingBottom: SPACE.large } })
