import { useRef, useState } from 'react'
import { showFailure } from '@/store'

/**
 * A setting that shows its new value at once and saves itself. Saves go one at a time, so the
 * last choice wins; if that one fails, the saved value returns with an offer to try again.
 */
export const useAutosave = <Value>(
	saved: Value,
	save: (value: Value) => Promise<{ error?: unknown }>
) => {
	const [draft, setDraft] = useState<{ value: Value }>()
	const latest = useRef(draft)
	const saving = useRef(Promise.resolve())

	const change = (value: Value) => {
		const choice = { value }
		latest.current = choice
		setDraft(choice)
		saving.current = saving.current.then(async () => {
			if (latest.current !== choice) return
			const { error } = await save(value)
			setDraft(current => (current === choice ? undefined : current))
			if (error && latest.current === choice) showFailure(error, () => change(value))
		})
	}

	return [draft ? draft.value : saved, change] as const
}
