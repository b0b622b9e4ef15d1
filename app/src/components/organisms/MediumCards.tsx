import Television from '@material-symbols/svg-400/outlined/live_tv.svg'
import Book from '@material-symbols/svg-400/outlined/menu_book.svg'
import Film from '@material-symbols/svg-400/outlined/movie.svg'
import { MEDIA, MEDIUM_NAMES, type Medium } from '@tercet/contract'
import { ArtCard, Question, type ArtCardProps } from '../molecules'

export const MEDIUM_CARDS: Record<Medium, Pick<ArtCardProps, 'pitch' | 'icon' | 'art'>> = {
	film: {
		pitch: 'A whole story in one evening',
		icon: Film,
		art: { motif: 'projector', palette: 'velvet' }
	},
	series: {
		pitch: 'Something to settle into',
		icon: Television,
		art: { motif: 'sofa', palette: 'lagoon' }
	},
	book: {
		pitch: 'A few chapters before bed',
		icon: Book,
		art: { motif: 'book', palette: 'dusk' }
	}
}

interface Props {
	hint: string
	onChoose: (medium: Medium) => void
}

export const MediumCards = ({ hint, onChoose }: Props) => (
	<>
		<Question title='What are you after?' hint={hint} />
		{MEDIA.map(medium => (
			<ArtCard
				key={medium}
				title={MEDIUM_NAMES[medium].label}
				{...MEDIUM_CARDS[medium]}
				onPress={() => onChoose(medium)}
			/>
		))}
	</>
)
