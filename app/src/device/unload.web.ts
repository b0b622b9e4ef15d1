/** Has the browser ask before the tab is closed or reloaded, until the result is called. */
export const askBeforeUnload = () => {
	const ask = (event: BeforeUnloadEvent) => event.preventDefault()
	window.addEventListener('beforeunload', ask)
	return () => window.removeEventListener('beforeunload', ask)
}
