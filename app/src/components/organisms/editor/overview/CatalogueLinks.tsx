import Paste from '@material-symbols/svg-400/outlined/content_paste.svg'
import Pencil from '@material-symbols/svg-400/outlined/edit.svg'
import AddWork from '@material-symbols/svg-400/outlined/library_add.svg'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { View } from 'react-native'
import { PreferenceRow, Section } from '@/components/molecules'
import { WorkPicker } from '../WorkPicker'

export const CatalogueLinks = () => {
	const navigation = useNavigation()
	const [searching, setSearching] = useState(false)
	return (
		<Section title='Catalogue'>
			<View>
				<PreferenceRow
					icon={Paste}
					label='Arriving and leaving'
					hint='Paste a service’s monthly list'
					onPress={() => navigation.navigate('ArrivingAndLeaving')}
				/>
				<PreferenceRow icon={Pencil} label='Correct a work' onPress={() => setSearching(true)} />
				<PreferenceRow
					icon={AddWork}
					label='Add a missing work'
					onPress={() => navigation.navigate('AddWork')}
				/>
			</View>
			<WorkPicker
				visible={searching}
				title='Correct a work'
				onPick={({ id }) => navigation.navigate('CorrectWork', { id })}
				onClose={() => setSearching(false)}
			/>
		</Section>
	)
}
