import { zodResolver } from '@hookform/resolvers/zod'
import { DisplayName } from '@tercet/contract'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { Button } from '@/components/atoms'
import { Banner, FormField, Question } from '@/components/molecules'
import { FormScreen } from '@/components/organisms'
import { useAppDispatch } from '@/hooks'
import { failureOf, signOut, useUpdateMeMutation } from '@/store'

const NameForm = z.object({ displayName: DisplayName })

export const YourName = () => {
	const dispatch = useAppDispatch()
	const [updateMe, { error, isLoading }] = useUpdateMeMutation()
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(NameForm),
		defaultValues: { displayName: '' }
	})
	const submit = () => void handleSubmit(body => updateMe({ body }))()

	return (
		<FormScreen
			narrow
			title='Welcome to Tercet'
			back={{ label: 'Use another address', onPress: () => void dispatch(signOut()) }}
			footer={<Button label='Continue' busy={isLoading} onPress={submit} />}>
			<Question
				title='What shall we call you?'
				hint='Friends see this name when you share a pick with them. They never see your address.'
			/>
			<FormField
				control={control}
				name='displayName'
				label='Your name'
				autoFocus
				autoComplete='given-name'
				autoCapitalize='words'
				enterKeyHint='next'
				onSubmitEditing={submit}
			/>
			{error && (
				<Banner
					isError
					text={failureOf(error).detail}
					action={{ label: 'Try again', onPress: submit }}
				/>
			)}
		</FormScreen>
	)
}
