import { GENRE_IDS, genreLabel, type Segment } from '@tercet/contract'
import { Chip, Wrap } from '@/components/atoms'
import { Segments } from '@/components/molecules'
import { useUser } from '@/hooks'
import { CountryPicker } from '../../services'

const KINDS = [
	{ value: 'everyone', label: 'Everyone' },
	{ value: 'country', label: 'A country' },
	{ value: 'genre', label: 'A genre' }
] as const

const kindOf = ({ country, genre }: Segment) => {
	if (genre) return 'genre'
	return country ? 'country' : 'everyone'
}

interface Props {
	segment: Segment
	onChange: (segment: Segment) => void
}

export const SegmentPicker = ({ segment, onChange }: Props) => {
	const { country } = useUser()
	const firstOfKind = { everyone: {}, country: { country }, genre: { genre: 'drama' } } as const
	return (
		<>
			<Segments
				label='Who it is for'
				options={KINDS}
				value={kindOf(segment)}
				onChange={kind => onChange(firstOfKind[kind])}
			/>
			{segment.country ? (
				<CountryPicker
					title='Country'
					country={segment.country}
					onChange={code => onChange({ country: code })}
				/>
			) : null}
			{segment.genre !== undefined && (
				<Wrap role='radiogroup' aria-label='Favourite genre'>
					{GENRE_IDS.map(genre => (
						<Chip
							key={genre}
							role='radio'
							label={genreLabel(genre)}
							selected={genre === segment.genre}
							onPress={() => onChange({ genre })}
						/>
					))}
				</Wrap>
			)}
		</>
	)
}
