import Cards from '@material-symbols/svg-400/outlined/playing_cards.svg'
import { useNavigation } from '@react-navigation/native'
import type { GameRequest } from '@tercet/contract'
import { Button } from '@/components/atoms'
import { QueryState, StateBlock } from '@/components/molecules'
import { useAppDispatch } from '@/hooks'
import { leaveGame, startGame, type Failure } from '@/store'

interface Props {
	request: GameRequest
	failure: Failure | null
}

/** The wait for the first round or, if it cannot come, why not and what would help. */
export const Dealing = ({ request, failure }: Props) => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const start = (body: GameRequest) => void dispatch(startGame(body))

	if (!failure?.code.startsWith('too-few')) {
		return (
			<QueryState query={{ error: failure, isFetching: !failure, refetch: () => start(request) }} />
		)
	}
	return (
		<StateBlock icon={Cards} title='Not enough for a game' hint={failure.detail}>
			{failure.code === 'too-few-on-services' && (
				<>
					<Button
						label='Play with every service'
						onPress={() => start({ ...request, onlyMyServices: false })}
					/>
					<Button
						label='Add a service'
						look='link'
						onPress={() => {
							dispatch(leaveGame())
							navigation.navigate('MyServices')
						}}
					/>
				</>
			)}
			<Button
				label={request.fromWatchlist ? 'Play from the catalogue' : 'Choose another medium'}
				look='link'
				onPress={() => dispatch(leaveGame())}
			/>
		</StateBlock>
	)
}
