import { useState } from 'react'
import { Button } from '@/components/atoms'
import { editorialApi, showFailure } from '@/store'
import { Confirmation } from '../../Confirmation'

export const WithdrawButton = ({ id, onWithdrawn }: { id: string; onWithdrawn: () => void }) => {
	const [asking, setAsking] = useState(false)
	const [withdraw, { isLoading }] = editorialApi.useWithdrawNoteMutation()
	const confirm = async () => {
		setAsking(false)
		const { error } = await withdraw({ params: { id } })
		if (error) showFailure(error)
		else onWithdrawn()
	}

	return (
		<>
			<Button look='link' label='Withdraw' busy={isLoading} onPress={() => setAsking(true)} />
			<Confirmation
				visible={asking}
				title='Withdraw this note?'
				text='It will go into no more bulletins. Those already made keep it.'
				confirmLabel='Withdraw the note'
				destructive
				onConfirm={() => void confirm()}
				onCancel={() => setAsking(false)}
			/>
		</>
	)
}
