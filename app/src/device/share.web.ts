export const openShareSheet = async (text: string, url: string) => {
	await navigator.share({ text, url }).catch((error: unknown) => {
		const wasCancelled = error instanceof DOMException && error.name === 'AbortError'
		if (!wasCancelled) throw error
	})
}
