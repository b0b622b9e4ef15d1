import { StackActions, useNavigation } from '@react-navigation/native'
import type { AppliedImport, ImportPreview } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button } from '@/components/atoms'
import { Banner } from '@/components/molecules'
import { useGoBack, useUser } from '@/hooks'
import { SPACE } from '@/theme'
import { counted } from '@/utils'
import { Screen } from '../Screen'
import { Outcome } from './Outcome'
import { UndoImport } from './UndoImport'

const POSTER_WIDTH = 108

interface Props {
	preview: ImportPreview
	applied: AppliedImport
	onStartAgain: () => void
}

export const Imported = ({ preview, applied, onStartAgain }: Props) => {
	const navigation = useNavigation()
	const goBack = useGoBack()
	const { onboardingDone } = useUser()
	const { added, waiting } = applied
	const seeDna = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Profile' }))
	const next = onboardingDone
		? { label: 'See my Culture DNA', onPress: seeDna }
		: { label: 'Continue', onPress: goBack }

	return (
		<Screen
			narrow
			title='Import'
			footer={
				<>
					<Button label='Import another file' look='link' onPress={onStartAgain} />
					<View style={styles.buttons}>
						<UndoImport applied={applied} onUndone={onStartAgain} />
						<Button {...next} style={styles.next} />
					</View>
				</>
			}>
			<Outcome
				works={preview.matched.map(({ work }) => work)}
				posterWidth={POSTER_WIDTH}
				title={added > 0 ? `${counted(added, 'title')} added` : 'Imported'}
				hint={
					added > 0
						? 'Your picks now follow this history, and leave out what you already know.'
						: 'There was no new title to add for now.'
				}
			/>
			{waiting > 0 && (
				<Banner
					text={`${counted(waiting, 'more title is', 'more titles are')} kept, to be added once the catalogue has a sure match.`}
				/>
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: 'row', gap: SPACE.gutter },
	next: { flex: 1 }
})
