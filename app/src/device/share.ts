import Share from 'react-native-share'

/** Rejects if the sheet cannot be shown. Cancelling is not a failure. */
export const openShareSheet = async (message: string, url: string) => {
	await Share.open({ message, url, subject: message, failOnCancel: false })
}
