import { genreLabel, genresOfferedFor, type Genre, type Medium } from '@tercet/contract'
import { GENRE_ART } from '@/covers'
import { ArtCheckboxes } from './ArtCheckboxes'

/** Fits "Documentary". */
const MIN_LABEL_WIDTH = 104

interface Props {
	label: string
	medium: Medium
	selectedGenres: Genre[]
	/** Returns secondary text to show under a genre's name. */
	getDetail?: (genre: Genre) => string | undefined
	onChange: (genres: Genre[]) => void
}

/** A checkbox for each genre of `medium`. */
export const GenreGrid = ({ label, medium, selectedGenres, getDetail, onChange }: Props) => (
	<ArtCheckboxes
		label={label}
		options={genresOfferedFor(medium).map(genre => ({
			id: genre,
			label: genreLabel(genre, medium),
			detail: getDetail?.(genre),
			art: GENRE_ART[genre]
		}))}
		minLabelWidth={MIN_LABEL_WIDTH}
		selectedIds={selectedGenres}
		onChange={onChange}
	/>
)
