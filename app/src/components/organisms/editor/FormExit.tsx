import { useEffect, useEffectEvent } from 'react'
import { useGoBack } from '@/hooks'
import { showSnackbar } from '@/store'
import { LeaveGuard } from '../LeaveGuard'

interface Props {
	unsaved: boolean
	/** Once given, the form is finished: this is said, and the screen is left without a question. */
	outcome?: string | false
	/** Takes the place of going back. */
	onFinished?: () => void
}

export const FormExit = ({ unsaved, outcome, onFinished }: Props) => {
	const goBack = useGoBack()
	const leave = useEffectEvent(onFinished ?? goBack)
	useEffect(() => {
		if (!outcome) return
		showSnackbar({ text: outcome })
		leave()
	}, [outcome])

	return (
		<LeaveGuard
			active={unsaved && !outcome}
			title='Leave without saving?'
			text='Your latest changes have not been saved.'
			confirmLabel='Leave'
			cancelLabel='Keep editing'
		/>
	)
}
