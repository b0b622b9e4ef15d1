import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { endpoints } from '@tercet/contract'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Text, Touchable } from '@/components/atoms'
import { Banner, FormField } from '@/components/molecules'
import { useTextScale } from '@/device/textScale'
import { useAppSelector, type CodeRequest } from '@/hooks'
import { SPACE } from '@/theme'
import { FormScreen } from '../FormScreen'
import { CoverFan } from './CoverFan'

const SESSION_EXPIRED_TEXT = 'You were signed out. A new code will let you back in.'

export const AddressStep = ({ request }: { request: CodeRequest }) => {
	const navigation = useNavigation()
	const textScale = useTextScale()
	const expiredFor = useAppSelector(({ session }) =>
		session.expired ? session.user?.email : undefined
	)
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(endpoints.requestCode.body),
		defaultValues: { email: request.email || (expiredFor ?? '') }
	})
	const submit = () => void handleSubmit(({ email }) => request.send(email))()
	const errorText = request.failure?.detail ?? (expiredFor ? SESSION_EXPIRED_TEXT : undefined)

	return (
		<FormScreen
			footer={
				<View style={styles.form}>
					{errorText ? (
						<Banner isError text={errorText} action={{ label: 'Try again', onPress: submit }} />
					) : null}
					<FormField
						control={control}
						name='email'
						label='E-mail address'
						placeholder='name@example.com'
						inputMode='email'
						autoComplete='email'
						autoCapitalize='none'
						autoCorrect={false}
						enterKeyHint='send'
						onSubmitEditing={submit}
					/>
					<Button label='Send me a code' busy={request.isSending} onPress={submit} />
					<View style={styles.smallPrint}>
						<Text variant='hint' colour='muted'>
							No password needed ·
						</Text>
						<Touchable
							role='link'
							onPress={() => navigation.navigate('Privacy')}
							style={styles.link}>
							<Text variant='hint' colour='muted' style={styles.underlined}>
								Privacy
							</Text>
						</Touchable>
					</View>
				</View>
			}>
			<View style={styles.welcome}>
				<CoverFan />
				<Text role='heading' variant='brand' centred maxFontSizeMultiplier={1.3}>
					Tercet
				</Text>
				<Text variant='prose' colour='muted' centred style={styles.tagline(textScale)}>
					One film, one series and one book, chosen for you every morning.
				</Text>
			</View>
		</FormScreen>
	)
}

const styles = StyleSheet.create({
	welcome: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gutter },
	tagline: (textScale: number) => ({ maxWidth: 280 * textScale, alignSelf: 'center' }),
	form: {
		width: '100%',
		maxWidth: 420,
		alignSelf: 'center',
		gap: SPACE.gutter
	},
	smallPrint: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 4,
		marginTop: -SPACE.small
	},
	link: { justifyContent: 'center' },
	underlined: { textDecorationLine: 'underline' }
})
