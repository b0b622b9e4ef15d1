import { useNavigation } from '@react-navigation/native'
import { ArtCard, Banner } from '@/components/molecules'
import { useIsOnline } from '@/hooks'
import { FINDERS } from './finders'

export const FinderCards = () => {
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	return (
		<>
			{!isOnline && (
				<Banner text='These need a connection. Today’s picks are still waiting on Home.' />
			)}
			{FINDERS.map(({ open, ...card }) => (
				<ArtCard key={card.title} {...card} disabled={!isOnline} onPress={() => open(navigation)} />
			))}
		</>
	)
}
