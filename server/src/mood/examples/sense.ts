import type { Genre, Tone } from '@tercet/contract'

export type Label = Genre | Tone

/** One thing that people mean, some ways they say it, and its labels with the strongest first. */
export interface Sense {
	tones: Tone[]
	genres: Genre[]
	sayings: string[]
	/** Single words that are evidence for the sense, but never an exact match. */
	cueWords?: string[]
}

/** `sayings` is separated by semicolons, and `cueWords` by whitespace. */
export const defineSense = (
	tones: Tone[],
	genres: Genre[],
	sayings: string,
	cueWords?: string
): Sense => ({
	tones,
	genres,
	sayings: sayings.replace(/\s+/g, ' ').split('; '),
	cueWords: cueWords?.split(/\s+/)
})
