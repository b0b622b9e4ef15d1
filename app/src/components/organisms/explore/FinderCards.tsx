import { useNavigation } from '@react-navigation/native'
import { ArtCard, Banner, Grid } from '@/components/molecules'
import { useGrid, useIsOnline } from '@/hooks'
import { SPACE } from '@/theme'
import { FINDERS } from './finders'

export const FinderCards = () => {
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const { isSplit } = useGrid()
	return (
		<>
			{!isOnline && (
				<Banner text='These need a connection. Today’s picks are still waiting on Home.' />
			)}
			<Grid rowGap={isSplit ? SPACE.column : SPACE.gutter}>
				{FINDERS.map(({ open, ...card }) => (
					<ArtCard
						key={card.title}
						{...card}
						tall={isSplit}
						disabled={!isOnline}
						onPress={() => open(navigation)}
					/>
				))}
			</Grid>
		</>
	)
}
