import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker'

export interface PickedFile {
	/** In bytes, or 0 where the device cannot say. */
	size: number
	/** What this platform's `FormData` takes for a file. */
	formPart: unknown
}

/** Gives none if the person cancels. Any type can be picked, as phones disagree on what a CSV is. */
export const pickFiles = async (): Promise<PickedFile[]> => {
	try {
		const files = await pick({ allowMultiSelection: true })
		return files.map(({ uri, name, type, size }) => ({
			size: size ?? 0,
			formPart: { uri, name: name ?? 'history', type: type ?? 'application/octet-stream' }
		}))
	} catch (error) {
		if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
		throw error
	}
}
