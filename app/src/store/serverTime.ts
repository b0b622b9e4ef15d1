const POLL_INTERVAL_MS = 60_000

let clockLagMs = 0

/** Measures how far the device's clock is behind a response's `Date` header. */
export const recordServerTime = (dateHeader: unknown) => {
	const serverTime = Date.parse(String(dateHeader))
	if (!Number.isNaN(serverTime)) clockLagMs = Math.max(0, serverTime - Date.now())
}

/** `Date.now()`, corrected for a clock that is behind. The server clamps times that are ahead. */
export const getCorrectedTime = () => Date.now() + clockLagMs

/** Calls `onChange` one to two minutes after each local hour, so that the server has passed it too. */
export const watchHour = (onChange: () => void) => {
	const getHour = () => new Date(getCorrectedTime() - POLL_INTERVAL_MS).getHours()
	let lastHour = getHour()
	const timer = setInterval(() => {
		if (getHour() === lastHour) return
		lastHour = getHour()
		onChange()
	}, POLL_INTERVAL_MS)
	return () => clearInterval(timer)
}
