/** What only the browser build does. A phone has its share sheet, is the app, and cannot reload. */
export const browser: {
	copy?: (text: string) => Promise<void>
	openInstalledApp?: (path: string) => void
	restart?: () => void
} = {}
