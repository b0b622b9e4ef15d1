import { CoverArt, type CoverWork } from '@/covers'

/** `title` is a word that calls for a motif, such as "balloon", and the tones colour it. */
export type Cue = Pick<CoverWork, 'title' | 'tones'>

const NO_WORK: Omit<CoverWork, keyof Cue> = {
	medium: 'film',
	year: null,
	seasons: null,
	creators: [],
	genres: [],
	subcategories: [],
	keywords: []
}

/** A picture in the style of the covers, for something that is not a work. */
export const CueArt = ({ cue, ...size }: { cue: Cue; width: number; height: number }) => (
	<CoverArt work={{ ...NO_WORK, ...cue }} {...size} />
)
