import { chooseMotif } from './cues/chooseMotif'
import { createDice } from './dice'
import { MOTIFS, type MotifName } from './motifs'
import { PALETTES, PALETTES_BY_TONE, type PaletteName } from './palettes'
import { STAGE } from './scene'
import { diceFor, seedOf, tonesOf, type CoverWork } from './work'

export interface Art {
	motif: MotifName
	palette: PaletteName
	/** Picks one of the motif's variations. */
	seed?: string
}

/** The sky stays nearly flat behind the title, and brightens between these heights. */
export const SKY = { from: -62, to: 22 }

/** A cover is 100 units by 150, with its subject this far down. */
export const COVER_CENTRE = 0.65

const NEVER_MIRRORED: MotifName[] = ['fortune', 'globe', 'piano', 'pulse', 'record', 'supper']

const paletteNameFor = (work: CoverWork) => {
	const dice = diceFor(work, 'palette')
	const [first = 'reflective', second = first] = tonesOf(work)
	return dice.pick(PALETTES_BY_TONE[dice.pick([first, first, second])])
}

export const choosePalette = (work: CoverWork) => PALETTES[paletteNameFor(work)]

export const chooseArt = (work: CoverWork): Art => ({
	motif: chooseMotif(work),
	palette: paletteNameFor(work),
	seed: seedOf(work)
})

export const draw = ({ motif, palette, seed = '' }: Art) => {
	const dice = createDice(seed)
	return {
		isMirrored: dice.chance(0.5) && !NEVER_MIRRORED.includes(motif),
		layers: MOTIFS[motif]({ ...STAGE, ...PALETTES[palette], dice }).filter(layer => layer.d)
	}
}
