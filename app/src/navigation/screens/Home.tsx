import History from '@material-symbols/svg-400/outlined/history.svg'
import { useNavigation } from '@react-navigation/native'
import { LIMITS, type BulletinEntry } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { PreferenceRow } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { Hero, HeroPlaceholder, ServiceHint } from '@/components/organisms/bulletin'
import { Shortcuts } from '@/components/organisms/explore'
import { WeeklyShelves } from '@/components/organisms/lists'
import { Arrivals } from '@/components/organisms/transfer'
import { useAppDispatch, useMarkSeen, usePullToRefresh, useWaitingLinks } from '@/hooks'
import { api, showFailure, useGetBulletinQuery } from '@/store'
import { SPACE } from '@/theme'
import { WhyThis } from '../modals/WhyThis'

export const Home = () => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const query = useGetBulletinQuery()
	const [why, setWhy] = useState<{ entry: BulletinEntry; visible: boolean }>()
	useMarkSeen(query.data)
	useWaitingLinks()
	const refresh = usePullToRefresh(async () => {
		dispatch(api.util.invalidateTags(['Today']))
		const { error } = await query.refetch()
		if (error) showFailure(error)
	})

	if (!query.data)
		return (
			<Screen>
				<HeroPlaceholder query={query} />
			</Screen>
		)

	return (
		<Screen bleed refresh={refresh}>
			<Hero bulletin={query.data} onExplain={entry => setWhy({ entry, visible: true })} />
			<View style={styles.links}>
				<Shortcuts />
				<ServiceHint />
			</View>
			<Arrivals />
			<WeeklyShelves />
			<View style={styles.links}>
				<PreferenceRow
					look='surface'
					icon={History}
					label='Earlier Picks'
					hint={`The last ${LIMITS.daysWithoutRepeats} days, with their notes`}
					onPress={() => navigation.navigate('EarlierPicks')}
				/>
			</View>
			{why && <WhyThis {...why} onClose={() => setWhy({ ...why, visible: false })} />}
		</Screen>
	)
}

const styles = StyleSheet.create({ links: { gap: SPACE.gutter, paddingHorizontal: SPACE.gutter } })
