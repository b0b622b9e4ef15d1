import { chooseMotif } from './cues/chooseMotif'
import { MOTIFS, type MotifName } from './motifs'
import { PALETTES, PALETTES_BY_TONE } from './palettes'
import { STAGE } from './scene'
import { diceFor, tonesOf, type CoverWork } from './work'

/** The sky stays nearly flat behind the title, and brightens between these heights. */
export const SKY = { from: -62, to: 22 }

/** A cover is 100 units by 150, with its subject this far down. */
export const COVER_CENTRE = 0.65

const READ_LEFT_TO_RIGHT: MotifName[] = ['fortune', 'globe', 'piano', 'pulse', 'record', 'supper']

export const choosePalette = (work: CoverWork) => {
	const dice = diceFor(work, 'palette')
	const [first = 'reflective', second = first] = tonesOf(work)
	return PALETTES[dice.pick(PALETTES_BY_TONE[dice.pick([first, first, second])])]
}

export const drawWork = (work: CoverWork) => {
	const dice = diceFor(work, 'drawing')
	const palette = choosePalette(work)
	const motif = chooseMotif(work)
	return {
		palette,
		isMirrored: dice.chance(0.5) && !READ_LEFT_TO_RIGHT.includes(motif),
		layers: MOTIFS[motif]({ ...STAGE, ...palette, dice }).filter(layer => layer.d)
	}
}
