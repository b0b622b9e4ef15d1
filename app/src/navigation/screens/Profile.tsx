import Television from '@material-symbols/svg-400/outlined/live_tv.svg'
import Masks from '@material-symbols/svg-400/outlined/theater_comedy.svg'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { Text } from '@/components/atoms'
import { PreferenceRow } from '@/components/molecules'
import { Screen, SignOutButton } from '@/components/organisms'
import { useUser } from '@/hooks'

export const Profile = () => {
	const navigation = useNavigation()
	const { displayName, email } = useUser()
	return (
		<Screen title={displayName} back={false} footer={<SignOutButton />}>
			<Text colour='muted'>{email}</Text>
			<View>
				<PreferenceRow
					icon={Television}
					label='My Services'
					onPress={() => navigation.navigate('MyServices')}
				/>
				<PreferenceRow
					icon={Masks}
					label='Favourite Genres'
					onPress={() => navigation.navigate('FavouriteGenres')}
				/>
			</View>
		</Screen>
	)
}
