const DOWNLOAD_STARTED_MS = 60_000

export const saveFile = (blob: Blob, name: string) => {
	const href = URL.createObjectURL(blob)
	Object.assign(document.createElement('a'), { href, download: name }).click()
	setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTED_MS)
	return Promise.resolve()
}
