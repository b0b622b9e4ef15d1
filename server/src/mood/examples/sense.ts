import type { Genre, Tone } from '@tercet/contract'

export type Label = Genre | Tone

/** One thing that people mean, some ways they say it, and its labels with the strongest first. */
export interface Sense {
	tones: Tone[]
	genres: Genre[]
	sayings: string[]
}

/** Takes the sayings as one text, with a semicolon between them. */
export const sense = (tones: Tone[], genres: Genre[], sayings: string): Sense => ({
	tones,
	genres,
	sayings: sayings.replace(/\s+/g, ' ').split('; ')
})
