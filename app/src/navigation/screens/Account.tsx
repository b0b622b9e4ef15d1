import Info from '@material-symbols/svg-400/outlined/info.svg'
import Shield from '@material-symbols/svg-400/outlined/shield.svg'
import Upload from '@material-symbols/svg-400/outlined/upload.svg'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { PreferenceRow, Section } from '@/components/molecules'
import { Screen, SignOutButton } from '@/components/organisms'
import { DeleteAccount, Identity, Reminder, ThemePicker } from '@/components/organisms/account'
import { MyCountry } from '@/components/organisms/services'
import { ExportData } from '@/components/organisms/transfer'
import { SPACE } from '@/theme'

export const Account = () => {
	const navigation = useNavigation()
	return (
		<Screen narrow title='Account'>
			<Identity />
			<MyCountry />
			<Section title='Theme'>
				<ThemePicker />
			</Section>
			<View>
				<Reminder />
				<PreferenceRow
					icon={Upload}
					label='Import your history'
					hint='From Letterboxd, Goodreads, Netflix and more'
					onPress={() => navigation.navigate('ImportHistory')}
				/>
				<ExportData />
				<PreferenceRow
					icon={Shield}
					label='Privacy'
					onPress={() => navigation.navigate('Privacy')}
				/>
				<PreferenceRow icon={Info} label='About' onPress={() => navigation.navigate('About')} />
			</View>
			<View style={styles.exits}>
				<SignOutButton />
				<DeleteAccount />
			</View>
		</Screen>
	)
}

const styles = StyleSheet.create({
	exits: { marginTop: 'auto', gap: SPACE.small, paddingTop: SPACE.large }
})
