import { useState } from 'react'
import { useAppDispatch, useAppSelector } from '@/hooks'
import { selectUnsentCount, signOut } from '@/store'
import { counted } from '@/utils'
import { Button, type Look } from '../atoms'
import { Confirmation } from './Confirmation'

export const SignOutButton = ({ look = 'surface' }: { look?: Look }) => {
	const dispatch = useAppDispatch()
	const unsent = useAppSelector(selectUnsentCount)
	const [asking, setAsking] = useState(false)
	const leave = () => void dispatch(signOut())

	return (
		<>
			<Button label='Sign out' look={look} onPress={unsent > 0 ? () => setAsking(true) : leave} />
			<Confirmation
				visible={asking}
				title='Sign out now?'
				text={`You would lose ${counted(unsent, 'change')} that this device has not been able to send yet.`}
				confirmLabel='Sign out anyway'
				cancelLabel='Stay signed in'
				destructive
				onConfirm={leave}
				onCancel={() => setAsking(false)}
			/>
		</>
	)
}
