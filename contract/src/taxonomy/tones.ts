import { z } from 'zod'
import { idsOf } from './ids.ts'

/** How a work feels, whatever it is about. */
export const TONES = {
	atmospheric: { label: 'Atmospheric' },
	bittersweet: { label: 'Bittersweet' },
	bleak: { label: 'Bleak' },
	cerebral: { label: 'Cerebral' },
	cosy: { label: 'Cosy' },
	dark: { label: 'Dark' },
	dreamlike: { label: 'Dreamlike' },
	eerie: { label: 'Eerie' },
	epic: { label: 'Epic' },
	exciting: { label: 'Exciting' },
	funny: { label: 'Funny' },
	gentle: { label: 'Gentle' },
	gritty: { label: 'Gritty' },
	light: { label: 'Light' },
	moving: { label: 'Moving' },
	nostalgic: { label: 'Nostalgic' },
	quirky: { label: 'Quirky' },
	reflective: { label: 'Reflective' },
	romantic: { label: 'Romantic' },
	sad: { label: 'Sad' },
	scary: { label: 'Scary' },
	stylish: { label: 'Stylish' },
	tense: { label: 'Tense' },
	twisty: { label: 'Twisty' },
	uplifting: { label: 'Uplifting' },
	violent: { label: 'Violent' },
	warm: { label: 'Warm' },
	whimsical: { label: 'Whimsical' },
	witty: { label: 'Witty' }
}

export const TONE_IDS = idsOf(TONES)

export const Tone = z.enum(TONE_IDS, 'That is not a tone Tercet knows.')
export type Tone = z.infer<typeof Tone>
