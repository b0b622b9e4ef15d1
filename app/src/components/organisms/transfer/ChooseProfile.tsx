import Person from '@material-symbols/svg-400/outlined/person.svg'
import { Spinner } from '@/components/atoms'
import { Banner, PreferenceRow, Question } from '@/components/molecules'
import { Screen } from '../Screen'
import type { UploadState } from './useUpload'

interface Props {
	profiles: string[]
	upload: UploadState
}

export const ChooseProfile = ({
	profiles,
	upload: { sending, problem, sendWith, clear }
}: Props) => (
	<Screen
		narrow
		title='Import'
		back={{ onPress: clear }}
		footer={problem ? <Banner isError text={problem} /> : null}>
		<Question
			title='Which one is you?'
			hint='The file holds the whole household. Only your profile is imported.'
		/>
		{profiles.map(profile => (
			<PreferenceRow
				key={profile}
				look='surface'
				icon={Person}
				label={profile}
				disabled={Boolean(sending)}
				trailing={sending?.profile === profile ? <Spinner /> : undefined}
				onPress={() => sendWith({ profile })}
			/>
		))}
	</Screen>
)
