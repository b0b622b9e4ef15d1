import Add from '@material-symbols/svg-400/outlined/add.svg'
import { useNavigation } from '@react-navigation/native'
import type { CuratedList, Fortnight } from '@tercet/contract'
import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Text } from '@/components/atoms'
import { editorialApi, showFailure } from '@/store'
import { SPACE } from '@/theme'
import { weekLabel } from '@/utils'
import { ListRow } from '../../lists'
import { EditorListRow } from '../lists/EditorListRow'
import { ListPreview } from '../lists/ListPreview'

const StandIn = ({ list }: { list: CuratedList }) => {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<ListRow
				list={list}
				eyebrow='Tercet’s own, until you publish one'
				onPress={() => setIsOpen(true)}
			/>
			<ListPreview list={list} visible={isOpen} onClose={() => setIsOpen(false)} />
		</>
	)
}

export const WeekPlan = ({ weekStart, lists, standIn }: Fortnight['weeks'][number]) => {
	const navigation = useNavigation()
	const [create, { isLoading }] = editorialApi.useCreateListMutation()
	const week = weekLabel(weekStart)
	const start = async () => {
		const { data, error } = await create({ body: { title: '', theme: '', weekStart, workIds: [] } })
		if (data) navigation.navigate('EditList', { id: data.id })
		else showFailure(error)
	}

	return (
		<View style={styles.week}>
			<View style={styles.heading}>
				<Text role='heading' aria-level={3} variant='row' style={styles.words}>
					{week}
				</Text>
				<Button
					look='surface'
					icon={Add}
					label='New list'
					aria-label={`New list: ${week}`}
					busy={isLoading}
					onPress={() => void start()}
				/>
			</View>
			{lists.map(list => (
				<EditorListRow key={list.id} list={list} />
			))}
			{standIn && <StandIn list={standIn} />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	week: {
		gap: SPACE.small,
		paddingTop: 2,
		paddingBottom: SPACE.gutter,
		borderBottomWidth: 1,
		borderBottomColor: theme.colours.divider
	},
	heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
	words: { flex: 1 }
}))
