import { genreLabel, MEDIA, MEDIUM_NAMES, type CultureDna } from '@tercet/contract'
import { Deferred } from '@/components/atoms'
import { Facts, Grid, Section } from '@/components/molecules'
import { SPACE } from '@/theme'
import { GenreWheel } from './GenreWheel'
import { MonthlyActivity } from './MonthlyActivity'
import { Tallies } from './Tallies'

export const Portrait = ({ dna }: { dna: CultureDna }) => (
	<>
		<GenreWheel weights={dna.genreWeights} />
		<Tallies counts={dna.counts} />
		<Deferred>
			<Grid rowGap={SPACE.gutter}>
				<Section title='Top genres'>
					<Facts
						facts={MEDIA.map(medium => ({
							label: MEDIUM_NAMES[medium].pluralLabel,
							value:
								dna.topGenres[medium].map(genre => genreLabel(genre, medium)).join(', ') ||
								'None yet'
						}))}
					/>
				</Section>
				<Section title='By month'>
					<MonthlyActivity months={dna.months} />
				</Section>
			</Grid>
		</Deferred>
	</>
)
