const KEPT_MS = 5000

/** Adds the text to the page's live region, unless an alert is already saying it. */
export const announce = (text: string) => {
	const alerts = Array.from(document.querySelectorAll('[role=alert]'))
	if (alerts.some(({ textContent }) => textContent.includes(text))) return
	const line = Object.assign(document.createElement('p'), { textContent: text })
	document.getElementById('announcements')?.append(line)
	setTimeout(() => line.remove(), KEPT_MS)
}
