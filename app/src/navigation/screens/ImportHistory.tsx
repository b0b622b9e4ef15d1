import type { AppliedImport } from '@tercet/contract'
import { useState } from 'react'
import {
	ChooseFile,
	ChooseProfile,
	Imported,
	Preview,
	useUpload
} from '@/components/organisms/transfer'
import { useStepBack } from '@/hooks'

export const ImportHistory = () => {
	const upload = useUpload()
	const { preview, clear } = upload
	const [applied, setApplied] = useState<AppliedImport>()
	useStepBack(preview && preview.id !== applied?.id ? clear : undefined)

	if (!preview) return <ChooseFile upload={upload} />
	if (preview.id === applied?.id) {
		return <Imported preview={preview} applied={applied} onStartAgain={clear} />
	}
	if (preview.profiles.length > 0 && !preview.profile) {
		return <ChooseProfile profiles={preview.profiles} upload={upload} />
	}
	return <Preview preview={preview} upload={upload} onApplied={setApplied} />
}
