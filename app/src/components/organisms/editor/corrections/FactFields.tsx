import { GENRE_IDS, genreLabel, genresOfferedFor, type Medium } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { z } from 'zod'
import { Chip, Text, TextField, Wrap } from '@/components/atoms'
import { Section } from '@/components/molecules'
import { SPACE } from '@/theme'
import { toggled } from '@/utils'
import { LENGTH_FIELDS, type TypedFacts } from './typedFacts'

const MAKERS: Record<Medium, string> = {
	film: 'Directed by',
	series: 'Created by',
	book: 'Written by'
}

interface Props {
	medium: Medium
	facts: TypedFacts
	faults?: z.ZodError
	onChange: (change: Partial<TypedFacts>) => void
}

const faultIn = (name: keyof TypedFacts, faults?: z.ZodError) =>
	faults?.issues.find(({ path }) => path[0] === name)?.message

export const FactFields = ({ medium, facts, faults, onChange }: Props) => {
	const field = (name: Exclude<keyof TypedFacts, 'genres'>) => ({
		value: facts[name],
		error: faultIn(name, faults),
		onChangeText: (text: string) => onChange({ [name]: text })
	})
	return (
		<Section title='Facts'>
			<TextField label='Title' autoCapitalize='words' {...field('title')} />
			<View style={styles.figures}>
				{[{ name: 'year', label: 'Year' } as const, ...LENGTH_FIELDS[medium]].map(
					({ name, label }) => (
						<View key={name} style={styles.figure}>
							<TextField label={label} inputMode='numeric' {...field(name)} />
						</View>
					)
				)}
			</View>
			<TextField
				label={MAKERS[medium]}
				hint='Put commas between names.'
				autoCapitalize='words'
				{...field('creators')}
			/>
			<TextField label='Summary' multiline style={styles.summary} {...field('summary')} />
		</Section>
	)
}

export const GenreField = ({ medium, facts: { genres }, faults, onChange }: Props) => {
	const offered = genresOfferedFor(medium)
	const fault = faultIn('genres', faults)
	return (
		<Section title='Genres'>
			{fault ? (
				<Text role='alert' variant='meta' colour='dangerText'>
					{fault}
				</Text>
			) : null}
			<Wrap role='group' aria-label='Genres'>
				{GENRE_IDS.filter(genre => offered.includes(genre) || genres.includes(genre)).map(genre => (
					<Chip
						key={genre}
						label={genreLabel(genre, medium)}
						selected={genres.includes(genre)}
						onPress={() => onChange({ genres: toggled(genres, genre) })}
					/>
				))}
			</Wrap>
		</Section>
	)
}

const styles = StyleSheet.create({
	figures: { flexDirection: 'row', gap: SPACE.gutter },
	figure: { flex: 1 },
	summary: { minHeight: 160 }
})
