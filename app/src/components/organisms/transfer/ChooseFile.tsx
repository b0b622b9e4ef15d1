import UploadFile from '@material-symbols/svg-400/outlined/upload_file.svg'
import { Button, Text } from '@/components/atoms'
import { Banner, Question } from '@/components/molecules'
import { useIsOnline } from '@/hooks'
import { Screen } from '../Screen'
import { EarlierImports } from './EarlierImports'
import { Sources } from './Sources'
import type { UploadState } from './useUpload'

export const ChooseFile = ({ upload: { sending, problem, pick } }: { upload: UploadState }) => {
	const isOnline = useIsOnline()
	return (
		<Screen
			narrow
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
			<Sources />
			<Text variant='reason' colour='muted'>
				You see what we found before anything changes, and the file itself is never kept.
			</Text>
			<EarlierImports />
		</Screen>
	)
}
