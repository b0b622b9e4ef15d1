import Close from '@material-symbols/svg-400/outlined/close.svg'
import CloudOff from '@material-symbols/svg-400/outlined/cloud_off.svg'
import { StackActions, useNavigation } from '@react-navigation/native'
import { GAME_ROUNDS } from '@tercet/contract'
import { useEffect } from 'react'
import { StateBlock } from '@/components/molecules'
import { LeaveGuard, MediumCards, Screen } from '@/components/organisms'
import { Dealing, Round } from '@/components/organisms/game'
import { useAnnouncement, useAppDispatch, useAppSelector, useIsOnline } from '@/hooks'
import { leaveGame, pickWork, showSnackbar, startGame } from '@/store'

const Stage = () => {
	const dispatch = useAppDispatch()
	const isOnline = useIsOnline()
	const { request, failure, game, chosenId } = useAppSelector(state => state.game)

	if (!isOnline) {
		return (
			<StateBlock
				icon={CloudOff}
				title='This or That needs a connection'
				hint={`${game ? 'Your game carries on' : 'You can play'} as soon as you are back online.`}
			/>
		)
	}
	if (!request) {
		return (
			<MediumCards
				hint='Ten quick rounds, and one winner.'
				onChoose={medium => void dispatch(startGame({ medium }))}
			/>
		)
	}
	if (!game) return <Dealing request={request} failure={failure} />
	if (!game.pair) return null
	return (
		<Round
			pair={game.pair}
			streak={game.streak}
			chosenId={chosenId}
			onChoose={workId => void dispatch(pickWork({ round: game.round, workId }))}
		/>
	)
}

export const ThisOrThat = () => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const game = useAppSelector(state => state.game.game)
	const round = game?.state === 'active' ? game.round : undefined
	const winner = game?.winner

	useAnnouncement(game?.pair?.map(({ title }) => title).join(', or '))
	useEffect(() => () => dispatch(leaveGame()), [dispatch])
	useEffect(() => {
		if (!winner) return
		navigation.dispatch(StackActions.replace('WorkDetail', { id: winner.id }))
		showSnackbar({ text: `Your winner: ${winner.title}` })
	}, [navigation, winner])

	return (
		<Screen
			title='This or That'
			back={round ? { icon: Close, label: 'Leave' } : undefined}
			progress={round ? { unit: 'Round', value: round, max: GAME_ROUNDS } : undefined}>
			<Stage />
			<LeaveGuard
				active={round !== undefined}
				title='Leave this game?'
				text='The rounds you have played will be lost.'
				confirmLabel='Leave the game'
				cancelLabel='Keep playing'
			/>
		</Screen>
	)
}
