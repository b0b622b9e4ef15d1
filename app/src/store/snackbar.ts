import { failureOf } from './failure'

export interface SnackbarMessage {
	text: string
	action?: { label: string; onPress: () => void }
}

// Messages hold callbacks, which do not belong in Redux state.
const watchers = new Set<(message: SnackbarMessage) => void>()

export const watchSnackbar = (watcher: (message: SnackbarMessage) => void) => {
	watchers.add(watcher)
	return () => void watchers.delete(watcher)
}

export const showSnackbar = (message: SnackbarMessage) =>
	watchers.forEach(watcher => watcher(message))

export const showFailure = (error: unknown, retry?: () => void) =>
	showSnackbar({
		text: failureOf(error).detail,
		action: retry && { label: 'Try again', onPress: retry }
	})
