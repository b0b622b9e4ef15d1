import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { askBeforeUnload } from '@/device/unload'
import { useGoToStart, useStepBack } from '@/hooks'
import { Confirmation } from './Confirmation'

interface Props {
	active: boolean
	title: string
	text: string
	confirmLabel: string
	cancelLabel: string
}

/** Asks before something unfinished is left, whether by button, swipe, Android's back or a browser. */
export const LeaveGuard = ({ active, ...question }: Props) => {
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
			{...question}
			destructive
			onCancel={() => setExit(undefined)}
			onConfirm={() => {
				setExit(undefined)
				if (exit) navigation.dispatch(exit)
			}}
		/>
	)
}
