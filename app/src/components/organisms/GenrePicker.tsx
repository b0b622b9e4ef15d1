import { MEDIA, MEDIUM_NAMES, type FavouriteGenres, type Medium } from '@tercet/contract'
import { dotted } from '@/utils'
import { GenreGrid, Segments } from '../molecules'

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
		<GenreGrid
			label={`${MEDIUM_NAMES[medium].label} genres`}
			medium={medium}
			selectedGenres={genres[medium]}
			onChange={selectedGenres => onChange({ ...genres, [medium]: selectedGenres })}
		/>
	</>
)
