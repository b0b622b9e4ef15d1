import { zodResolver } from '@hookform/resolvers/zod'
import { LIMITS, SignInRequest } from '@tercet/contract'
import { useForm } from 'react-hook-form'
import { Platform } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Text } from '@/components/atoms'
import { Banner, FormField, Question } from '@/components/molecules'
import { deviceCountry, deviceTimeZone } from '@/device/locale'
import { useAppDispatch, useSecondsUntil, useStepBack, type CodeRequest } from '@/hooks'
import { failureOf, openSession, useSignInMutation } from '@/store'
import { FONTS, SPACE } from '@/theme'
import { FormScreen } from '../FormScreen'

const CodeForm = SignInRequest.pick({ code: true })

const ResendButton = ({ request }: { request: CodeRequest }) => {
	const wait = useSecondsUntil(request.resendAt)
	if (wait > 0) {
		return (
			<Text colour='muted' centred style={styles.wait}>
				You can ask for a new code in {wait} s
			</Text>
		)
	}
	return (
		<Button
			look='surface'
			label='Send a new code'
			busy={request.isSending}
			onPress={() => void request.send(request.email)}
		/>
	)
}

export const CodeStep = ({ request }: { request: CodeRequest }) => {
	const dispatch = useAppDispatch()
	const [signIn, { error, isLoading, isSuccess, reset }] = useSignInMutation()
	const { control, handleSubmit, setValue, formState } = useForm({
		resolver: zodResolver(CodeForm),
		defaultValues: { code: '' }
	})
	useStepBack(request.changeAddress)

	const busy = isLoading || isSuccess
	const failure = error && failureOf(error)
	const isAboutCode = failure && failure.status >= 400 && failure.status < 500

	const submit = () =>
		void handleSubmit(async ({ code }) => {
			if (busy) return
			const body = {
				email: request.email,
				code,
				timeZone: deviceTimeZone(),
				country: deviceCountry()
			}
			const { data } = await signIn({ body })
			if (data) await dispatch(openSession(data))
		})()

	const takeDigits = (text: string) => {
		const code = text.replace(/\D/g, '').slice(0, LIMITS.codeDigits)
		setValue('code', code)
		if (error) reset()
		if (code.length === LIMITS.codeDigits) submit()
	}

	return (
		<FormScreen
			narrow
			title='Sign in'
			back={{ label: 'Change the address', onPress: request.changeAddress }}
			footer={<Button label='Sign in' busy={busy} onPress={submit} />}>
			<Question
				title='Check your e-mail'
				hint={`We sent a code to ${request.email}. It works for ${LIMITS.codeMinutes} minutes.`}
			/>
			<FormField
				control={control}
				name='code'
				label={`${LIMITS.codeDigits}-digit code`}
				hint='Nothing yet? Look in your spam folder too.'
				error={isAboutCode ? failure.detail : formState.errors.code?.message}
				autoFocus
				inputMode='numeric'
				// On Android, 'one-time-code' would wait for a text message.
				autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
				onChangeText={takeDigits}
				onSubmitEditing={submit}
				maxFontSizeMultiplier={1.3}
				style={styles.code}
			/>
			{failure && !isAboutCode && (
				<Banner isError text={failure.detail} action={{ label: 'Try again', onPress: submit }} />
			)}
			{request.failure && <Banner isError text={request.failure.detail} />}
			<ResendButton request={request} />
		</FormScreen>
	)
}

const styles = StyleSheet.create({
	wait: { padding: SPACE.inset },
	code: {
		fontFamily: FONTS.semiBold,
		fontSize: 28,
		letterSpacing: 8,
		textAlign: 'center',
		_web: { fontSize: 28 }
	}
})
