import { useNavigation } from '@react-navigation/native'
import {
	countryName,
	REPORT_CATEGORY_LABELS,
	type EditorReport,
	type ReportState
} from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Badge, Text, Wrap } from '@/components/atoms'
import { useOpenWork } from '@/hooks'
import { editorialApi, showFailure } from '@/store'
import { SPACE } from '@/theme'
import { dotted, formatDate } from '@/utils'
import { ButtonRow } from './ButtonRow'
import { CompactWork } from './CompactWork'

const CLOSE = { label: 'Close', state: 'closed' } as const

const MOVES: Record<ReportState, { label: string; state: ReportState }[]> = {
	new: [{ label: 'Start', state: 'in_progress' }, CLOSE],
	in_progress: [{ label: 'Put back', state: 'new' }, CLOSE],
	closed: [{ label: 'Reopen', state: 'new' }]
}

export const ReportCard = ({ report }: { report: EditorReport }) => {
	const { id, category, work, reporter } = report
	const navigation = useNavigation()
	const openWork = useOpenWork()
	const [send, { isLoading, originalArgs }] = editorialApi.useMoveReportMutation()
	const move = async (state: ReportState) => {
		const { error } = await send({ params: { id }, body: { state } })
		if (error) showFailure(error)
	}
	const remedy = work
		? {
				label: 'Correct it',
				onPress: () =>
					navigation.navigate('CorrectWork', { id: work.id, country: reporter.country })
			}
		: { label: 'Add a work', onPress: () => navigation.navigate('AddWork') }

	return (
		<View style={styles.card}>
			<Wrap>
				<Badge label={REPORT_CATEGORY_LABELS[category]} />
				<Text variant='meta' colour='muted'>
					{formatDate(report.createdAt, 'd MMM, HH:mm')}
				</Text>
			</Wrap>
			{work && <CompactWork work={work} onPress={() => openWork(work)} />}
			<Text variant='prose' selectable>
				{report.text}
			</Text>
			<Text variant='hint' colour='muted'>
				{dotted(
					reporter.displayName,
					countryName(reporter.country),
					report.screen,
					`Version ${report.appVersion}`
				)}
			</Text>
			<ButtonRow
				buttons={[
					category === 'wrong_data' && remedy,
					...MOVES[report.state].map(({ label, state }) => ({
						label,
						busy: isLoading && originalArgs?.body.state === state,
						onPress: () => void move(state)
					}))
				]}
			/>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		gap: 8,
		paddingVertical: SPACE.inset,
		borderBottomWidth: 1,
		borderBottomColor: theme.colours.divider
	}
}))
