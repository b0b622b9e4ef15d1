import Share from 'react-native-share'

const readBase64 = (blob: Blob) =>
	new Promise<string>((resolve, reject) => {
		const reader = new FileReader()
		reader.onload = () => resolve((reader.result as string).replace(/^.*?base64,/, ''))
		reader.onerror = () => reject(new Error('The download could not be read.'))
		reader.readAsDataURL(blob)
	})

/** Hands a file to the share sheet, from where it can be saved or sent. Cancelling is not a failure. */
export const saveFile = async (blob: Blob, name: string, type: string) => {
	await Share.open({
		// Only the plural options keep a file's name as given on both platforms.
		urls: [`data:${type};base64,${await readBase64(blob)}`],
		filenames: [name],
		type,
		useInternalStorage: true,
		failOnCancel: false
	})
}
