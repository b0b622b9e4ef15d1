import {
	errorCodes,
	isErrorWithCode,
	pick,
	releaseSecureAccess
} from '@react-native-documents/picker'

export interface PickedFile {
	/** In bytes, or 0 where the device cannot say. */
	size: number
	/** What this platform's `FormData` takes for a file. */
	formPart: unknown
}

let openUris: string[] = []

/** Gives none if the person cancels. Any type can be picked, as phones disagree on what a CSV is. */
export const pickFiles = async (): Promise<PickedFile[]> => {
	try {
		await releaseSecureAccess(openUris)
		// A file is sent again once a profile is chosen, and iOS soon deletes the copy that `import` makes.
		const files = await pick({ mode: 'open', allowMultiSelection: true })
		openUris = files.map(({ uri }) => uri)
		return files.map(({ uri, name, type, size }) => ({
			size: size ?? 0,
			formPart: { uri, name: name ?? 'history', type: type ?? 'application/octet-stream' }
		}))
	} catch (error) {
		if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
		throw error
	}
}
