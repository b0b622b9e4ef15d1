import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { askBeforeUnload } from '@/device/unload'
import { useGoToStart, useStepBack } from '@/hooks'
import { Confirmation } from '../Confirmation'

/** Asks before a game under way is left, whether by button, swipe, Android's back or a browser. */
export const LeaveGuard = ({ active }: { active: boolean }) => {
	const navigation = useNavigation()
	const goToStart = useGoToStart()
	const [exit, setExit] = useState<NavigationAction>()
	usePreventRemove(active, ({ data }) => setExit(data.action))
	useEffect(() => (active ? askBeforeUnload() : undefined), [active])
	// With no screen behind it, Android's back button would close the app and remove nothing.
	useStepBack(active && !navigation.canGoBack() ? goToStart : undefined)

	return (
		<Confirmation
			visible={exit !== undefined}
			title='Leave this game?'
			text='The rounds you have played will be lost.'
			confirmLabel='Leave the game'
			cancelLabel='Keep playing'
			destructive
			onCancel={() => setExit(undefined)}
			onConfirm={() => {
				setExit(undefined)
				if (exit) navigation.dispatch(exit)
			}}
		/>
	)
}
