import Onwards from '@material-symbols/svg-400/outlined/chevron_right.svg'
import Flag from '@material-symbols/svg-400/outlined/flag.svg'
import { useNavigation } from '@react-navigation/native'
import type { Fortnight } from '@tercet/contract'
import { Text } from '@/components/atoms'
import { Columns, PreferenceRow, Section } from '@/components/molecules'
import { useGrid } from '@/hooks'
import { counted } from '@/utils'
import { DayGrid } from '../DayGrid'
import { NoteRow } from '../notes/NoteRow'
import { CatalogueLinks } from './CatalogueLinks'
import { WeekPlan } from './WeekPlan'

const NOTES_SHOWN = 3
const MOST_DOTS = 4

const coverage = (days: Fortnight['days']) => {
	const bare = days.filter(({ notes }) => notes === 0).length
	if (bare === 0) return 'Every day of the coming fortnight has a note.'
	return `${counted(bare, 'day has', 'days have')} no note yet. Choose a day to write one.`
}

export const Overview = ({ days, notes, weeks, reports }: Fortnight) => {
	const navigation = useNavigation()
	const { isSplit } = useGrid()
	const linkTo = (screen: 'AllLists' | 'AllNotes', label: string) => ({
		label,
		icon: Onwards,
		onPress: () => navigation.navigate(screen)
	})

	return (
		<>
			<PreferenceRow
				look='surface'
				icon={Flag}
				label={reports.new > 0 ? `${counted(reports.new, 'report')} waiting` : 'No reports waiting'}
				value={reports.inProgress > 0 ? `${reports.inProgress} in progress` : undefined}
				onPress={() => navigation.navigate('Reports')}
			/>
			<Columns
				aside={
					<Section title='Weekly lists' action={linkTo('AllLists', 'All lists')}>
						{weeks.map(week => (
							<WeekPlan key={week.weekStart} {...week} />
						))}
					</Section>
				}>
				<Section title='Bulletin notes' action={linkTo('AllNotes', 'All notes')}>
					<DayGrid
						days={days.map(day => ({
							date: day.date,
							filled: day.notes > 0,
							caption: '•'.repeat(Math.min(day.notes, MOST_DOTS)) || '+',
							meaning: counted(day.notes, 'note')
						}))}
						onPress={day => navigation.navigate('NewNote', { day })}
					/>
					<Text variant='meta' colour='muted'>
						{coverage(days)}
					</Text>
					{notes.slice(0, NOTES_SHOWN).map(note => (
						<NoteRow key={note.id} note={note} />
					))}
				</Section>
				{isSplit && <CatalogueLinks />}
			</Columns>
			{!isSplit && <CatalogueLinks />}
		</>
	)
}
