import type { KeyboardEvent } from 'react'

/** react-native-web lets Space press buttons, but not checkboxes, switches, radios or tabs. */
export const pressWithSpace = {
	onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
		const { key, repeat, currentTarget } = event
		if (key !== ' ' || currentTarget.role === 'button') return
		event.preventDefault()
		if (!repeat) currentTarget.click()
	}
}
