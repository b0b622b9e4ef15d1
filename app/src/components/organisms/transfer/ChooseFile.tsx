import UploadFile from '@material-symbols/svg-400/outlined/upload_file.svg'
import { HISTORY_SOURCES } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Text } from '@/components/atoms'
import { Banner, Monogram, Question } from '@/components/molecules'
import { useIsOnline } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Screen } from '../Screen'
import { EarlierImports } from './EarlierImports'
import type { UploadState } from './useUpload'

export const ChooseFile = ({ upload: { sending, problem, pick } }: { upload: UploadState }) => {
	const isOnline = useIsOnline()
	return (
		<Screen
			title='Import'
			footer={
				<>
					{problem ? <Banner isError text={problem} /> : null}
					{!isOnline && <Banner text='Importing needs a connection.' />}
					<Button
						icon={UploadFile}
						label={sending ? 'Reading your file' : 'Choose a file'}
						busy={Boolean(sending)}
						disabled={!isOnline}
						onPress={pick}
					/>
				</>
			}>
			<Question
				title='Bring your history'
				hint='Download it from any of these sites, then choose the file just as it came.'
			/>
			<View tabIndex={0} style={styles.sources}>
				{Object.values(HISTORY_SOURCES).map(({ name, where }) => (
					<View key={name} accessible style={styles.source}>
						<Monogram name={name} size={36} />
						<View style={styles.words}>
							<Text variant='row'>{name}</Text>
							<Text variant='meta' colour='muted'>
								{where}
							</Text>
						</View>
					</View>
				))}
			</View>
			<Text variant='reason' colour='muted'>
				You see what we found before anything changes, and the file itself is never kept.
			</Text>
			<EarlierImports />
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	sources: {
		gap: SPACE.inset,
		padding: SPACE.inset,
		borderRadius: RADIUS.panel,
		backgroundColor: theme.colours.surface
	},
	source: { flexDirection: 'row', alignItems: 'center', gap: 12 },
	words: { flex: 1 }
}))
