import { LIMITS, type ImportPreview } from '@tercet/contract'
import { useState } from 'react'
import { pickFiles } from '@/device/filePicker'
import { useAppDispatch } from '@/hooks'
import { failureOf, sendQueue, usePreviewImportMutation, type Upload } from '@/store'

const { megabytes, advice } = LIMITS.historyUpload

export type UploadState = ReturnType<typeof useUpload>

/** The server keeps no file, so choosing a profile or a date order sends the same ones again. */
export const useUpload = () => {
	const dispatch = useAppDispatch()
	const [previewImport] = usePreviewImportMutation()
	const [read, setRead] = useState<{ upload: Upload; preview: ImportPreview }>()
	const [sending, setSending] = useState<Upload>()
	const [problem, setProblem] = useState<string>()

	const send = async (upload: Upload) => {
		setProblem(undefined)
		setSending(upload)
		// The import gives way to choices made in the app, so the server must have them all.
		await dispatch(sendQueue())
		const { data, error } = await previewImport(upload)
		if (data) setRead({ upload, preview: data })
		else setProblem(failureOf(error).detail)
		setSending(undefined)
	}

	const pick = async () => {
		const files = await pickFiles().catch(() => setProblem('This device could not open that file.'))
		if (!files?.length) return
		const bytes = files.reduce((total, { size }) => total + size, 0)
		if (bytes <= megabytes * 2 ** 20) await send({ files })
		else setProblem(`That is more than the ${megabytes} MB that an upload can hold. ${advice}`)
	}

	return {
		preview: read?.preview,
		sending,
		problem,
		pick: () => void pick(),
		sendWith: (options: Omit<Upload, 'files'>) =>
			void (read && send({ ...read.upload, ...options })),
		clear: () => {
			setRead(undefined)
			setProblem(undefined)
		}
	}
}
