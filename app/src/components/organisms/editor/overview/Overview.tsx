import Flag from '@material-symbols/svg-400/outlined/flag.svg'
import { useNavigation } from '@react-navigation/native'
import type { Fortnight } from '@tercet/contract'
import { Button, Text } from '@/components/atoms'
import { PreferenceRow, Section } from '@/components/molecules'
import { counted } from '@/utils'
import { Columns } from '../Columns'
import { DayGrid } from '../DayGrid'
import { NoteRow } from '../notes/NoteRow'
import { CatalogueLinks } from './CatalogueLinks'
import { WeekPlan } from './WeekPlan'

const NOTES_SHOWN = 3
const MOST_DOTS = 4

const coverage = (days: Fortnight['days']) => {
	const bare = days.filter(({ notes }) => notes === 0).length
	if (bare === 0) return 'Every day of the coming fortnight has a note.'
	return `${bare} of the next ${days.length} days ${bare === 1 ? 'has' : 'have'} no note. Choose a day to write one.`
}

export const Overview = ({ days, notes, weeks, reports }: Fortnight) => {
	const navigation = useNavigation()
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
					<>
						<Section title='Weekly lists'>
							{weeks.map(week => (
								<WeekPlan key={week.weekStart} {...week} />
							))}
							<Button
								look='link'
								label='All lists'
								onPress={() => navigation.navigate('AllLists')}
							/>
						</Section>
						<CatalogueLinks />
					</>
				}>
				<Section title='Bulletin notes'>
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
					<Button look='link' label='All notes' onPress={() => navigation.navigate('AllNotes')} />
				</Section>
			</Columns>
		</>
	)
}
