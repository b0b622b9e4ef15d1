import {
	genreLabel,
	genresOfferedFor,
	MEDIA,
	MEDIUM_NAMES,
	type FavouriteGenres,
	type Medium
} from '@tercet/contract'
import { dotted, toggled } from '@/utils'
import { Chip, Wrap } from '../atoms'
import { Segments } from '../molecules'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'

interface Props {
	medium: Medium
	onMediumChange: (medium: Medium) => void
	genres: FavouriteGenres
	onChange: (genres: FavouriteGenres) => void
}

/** Favourite genres, one medium at a time. */
export const GenrePicker = ({ medium, onMediumChange, genres, onChange }: Props) => (
	<>
		<Segments
			label='Medium'
			options={MEDIA.map(value => ({
				value,
				label: dotted(MEDIUM_NAMES[value].pluralLabel, genres[value].length)
			}))}
			value={medium}
			onChange={onMediumChange}
		/>
		<Wrap role='group' aria-label={`${MEDIUM_NAMES[medium].label} genres`} style={styles.genres}>
			{genresOfferedFor(medium).map(genre => (
				<Chip
					key={genre}
					label={genreLabel(genre, medium)}
					selected={genres[medium].includes(genre)}
					onPress={() => onChange({ ...genres, [medium]: toggled(genres[medium], genre) })}
				/>
			))}
		</Wrap>
	</>
)

const styles = StyleSheet.create({ genres: { paddingVertical: SPACE.gutter } })
