import { useState } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { useAppDispatch } from '@/hooks'
import { failureOf, forgetAccount, useDeleteMeMutation } from '@/store'
import { Confirmation } from '../Confirmation'

export const DeleteAccount = () => {
	const dispatch = useAppDispatch()
	const [deleteMe, { error, isLoading, reset }] = useDeleteMeMutation()
	const [asking, setAsking] = useState(false)

	const ask = () => {
		reset()
		setAsking(true)
	}

	const remove = async () => {
		if (!(await deleteMe()).error) await dispatch(forgetAccount())
	}

	return (
		<>
			<Touchable onPress={ask} style={styles.button}>
				<Text variant='button' colour='dangerText' centred>
					Delete account
				</Text>
			</Touchable>
			<Confirmation
				visible={asking}
				title='Delete your account?'
				text='Your likes, history, watchlist, reports and everything shared with you will be erased, and the links you sent will stop working. This cannot be undone.'
				confirmLabel='Delete everything'
				cancelLabel='Keep my account'
				destructive
				busy={isLoading}
				error={error && failureOf(error).detail}
				onConfirm={() => void remove()}
				onCancel={() => setAsking(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } })
