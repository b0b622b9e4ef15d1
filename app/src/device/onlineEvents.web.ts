const EVENT_TYPES = ['online', 'offline']

/**
 * Where `navigator.connection` exists, NetInfo listens only to its `change` event, which Chromium
 * does not always fire when the connection drops. Returns a function that removes `listener`.
 */
export const addOnlineEventListener = (listener: () => void) => {
	for (const type of EVENT_TYPES) window.addEventListener(type, listener)
	return () => {
		for (const type of EVENT_TYPES) window.removeEventListener(type, listener)
	}
}
