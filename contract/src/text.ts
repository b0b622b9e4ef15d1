import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

/** Length as people see it: a flag or a family emoji is one character. */
export const countCharacters = (text: string) => countGraphemes(text.trim())

/** PostgreSQL cannot store NUL, so no text may hold it. */
export const StorableText = z
	.string()
	.refine(text => !text.includes('\0'), 'Remove the control characters.')

export const typedText = ({ min, max }: { min: number; max: number }) =>
	StorableText.trim()
		.refine(
			text => countCharacters(text) >= min,
			min === 1 ? 'This cannot be empty.' : `Write at least ${min} characters.`
		)
		.refine(text => countCharacters(text) <= max, `Keep it to ${max} characters.`)
