import type { Tone } from '@tercet/contract'
import { mix } from './colour'
import type { Some } from './dice'

const palette = (
	sky: string,
	haze: string,
	mid: string,
	deep: string,
	glow: string,
	accent: string
) => ({
	sky,
	haze,
	far: mix(haze, mid, 0.5),
	mid,
	near: mix(mid, deep, 0.55),
	deep,
	glow,
	accent,
	paper: mix('#fffdf7', glow, 0.1)
})

type Colours = Parameters<typeof palette>

const night = (...colours: Colours) => {
	const shades = palette(...colours)
	return { ...shades, ink: shades.paper, isNight: true }
}

const day = (...colours: Colours) => {
	const shades = palette(...colours)
	return { ...shades, ink: shades.deep, isNight: false }
}

export type Palette = ReturnType<typeof day>

/** Each reads: top of the sky, horizon, middle distance, foreground, sun or moon, second colour. */
export const PALETTES = {
	abyss: night('#04122b', '#1f7396', '#0d3f63', '#030c1c', '#b5f0f5', '#ff7a5c'),
	absinthe: night('#0b1a12', '#6b9a3c', '#2a5228', '#06100a', '#f0f5a3', '#f2622e'),
	aurora: night('#0c1238', '#1fae96', '#14566b', '#070b24', '#e2ffd1', '#ff6fa5'),
	blood: night('#14060a', '#c21f25', '#650f18', '#0d0407', '#ffe3c2', '#ff9f2e'),
	bronze: night('#1c130b', '#b97a2c', '#62391a', '#130b06', '#ffe7a8', '#d8402a'),
	cobalt: night('#0d1b6b', '#3f7df2', '#1c3aa8', '#080f3d', '#ffd95a', '#ff6a55'),
	dusk: night('#25164f', '#f58a5e', '#7d3075', '#1c1040', '#ffe6a3', '#e5416f'),
	ember: night('#220b0a', '#ec6a22', '#8c2414', '#170706', '#ffd877', '#1f9a96'),
	fir: night('#0a2220', '#5c9c78', '#1f5445', '#061715', '#f7edb0', '#ee7b3c'),
	harbour: night('#0d2b3e', '#e9a067', '#2f6272', '#081c2a', '#fff0c9', '#dc4a38'),
	indigo: night('#11123a', '#7470cf', '#35327f', '#0b0b28', '#ffe9c4', '#ff8d7e'),
	neon: night('#16063a', '#e0308f', '#5c168c', '#0e0428', '#7df4f0', '#ffd23f'),
	noir: night('#101215', '#727d86', '#333a42', '#08090b', '#f5efe0', '#ea3a3d'),
	petrol: night('#05232b', '#158c8c', '#0a4f59', '#03161c', '#ffc95e', '#f4573f'),
	plum: night('#2a0c2c', '#bd4a72', '#681f52', '#1b071e', '#ffd9b8', '#ffae42'),
	storm: night('#172231', '#7d99ab', '#3b5268', '#0d141e', '#f7dc8b', '#e0603f'),
	velvet: night('#3d0a1e', '#e4525a', '#8f1838', '#230512', '#ffd27d', '#2aa79b'),
	violet: night('#2b1070', '#b478f0', '#5f2fb5', '#190846', '#fff08f', '#ff6b9d'),
	apricot: day('#ffe9d1', '#ffb488', '#dd6a55', '#43192f', '#fff8e6', '#1f8585'),
	blush: day('#fde3df', '#f7a9a8', '#cf5470', '#421230', '#fff6e5', '#2f5fa8'),
	butter: day('#ffd84a', '#ffb42b', '#e2661f', '#2a1a0c', '#fff9e6', '#128f85'),
	candy: day('#ffc4dc', '#ff92b5', '#a8479f', '#2f1250', '#fff3ad', '#1487b8'),
	coral: day('#ff9d7e', '#ffd0a0', '#d9534f', '#2c1533', '#fff7e0', '#22689c'),
	fog: day('#e6e7e4', '#b4bcbb', '#66777d', '#1a2329', '#fffdf5', '#cf3a30'),
	glacier: day('#e3f1f6', '#9cc9da', '#3f7fa3', '#0e2a45', '#fffaf0', '#ec6547'),
	lagoon: day('#8fe0d8', '#e6f5cf', '#1f9c9c', '#0b3446', '#ffc93c', '#f2545b'),
	lilac: day('#e6dcfa', '#f5bdd2', '#8468c4', '#261a52', '#fffbe8', '#ee6a3c'),
	meadow: day('#f6f2cc', '#cfe09a', '#57995a', '#14382e', '#ffb838', '#dd4f3a'),
	mint: day('#d3f2df', '#8dd6b4', '#2b8f7b', '#0e3034', '#fffbe8', '#f0566a'),
	morning: day('#9fd4f5', '#ffedc9', '#4a88bf', '#15284f', '#ffb52e', '#ea4f47'),
	olive: day('#e8e2c0', '#c2ba80', '#73783f', '#22260f', '#fff9e3', '#c4402a'),
	parchment: day('#f7eedb', '#e8d1a6', '#4f7f86', '#1c2b36', '#f0a33a', '#c93d2e'),
	sand: day('#f7e6c4', '#eeb273', '#b65c2c', '#40190d', '#fff6e0', '#1f6f78'),
	tangerine: day('#ffab3d', '#ff7b47', '#c23545', '#2e0f2c', '#fff3d4', '#26479e')
}

export type PaletteName = keyof typeof PALETTES

export const PALETTES_BY_TONE: Record<Tone, Some<PaletteName>> = {
	atmospheric: ['abyss', 'fir', 'storm', 'harbour', 'indigo', 'fog', 'aurora'],
	bittersweet: ['dusk', 'apricot', 'harbour', 'lilac', 'plum', 'parchment'],
	bleak: ['fog', 'noir', 'storm', 'olive', 'bronze'],
	cerebral: ['abyss', 'glacier', 'parchment', 'cobalt', 'fog', 'petrol'],
	cosy: ['apricot', 'meadow', 'parchment', 'mint', 'velvet'],
	dark: ['noir', 'blood', 'abyss', 'plum', 'absinthe', 'bronze'],
	dreamlike: ['lilac', 'indigo', 'aurora', 'violet', 'dusk'],
	eerie: ['absinthe', 'fir', 'fog', 'indigo', 'abyss', 'aurora'],
	epic: ['bronze', 'sand', 'dusk', 'cobalt', 'harbour', 'velvet', 'fir'],
	exciting: ['ember', 'cobalt', 'tangerine', 'petrol', 'dusk', 'velvet', 'morning', 'aurora'],
	funny: ['butter', 'lagoon', 'coral', 'candy', 'morning', 'tangerine', 'mint'],
	gentle: ['meadow', 'glacier', 'mint', 'apricot', 'lilac'],
	gritty: ['noir', 'bronze', 'olive', 'ember', 'storm', 'petrol'],
	light: ['morning', 'mint', 'candy', 'lagoon', 'butter'],
	moving: ['harbour', 'apricot', 'glacier', 'dusk', 'parchment', 'indigo', 'meadow'],
	nostalgic: ['sand', 'parchment', 'dusk', 'coral', 'harbour'],
	quirky: ['mint', 'candy', 'butter', 'lagoon', 'violet', 'coral'],
	reflective: ['glacier', 'parchment', 'fog', 'harbour', 'olive', 'indigo'],
	romantic: ['blush', 'plum', 'lilac', 'velvet', 'coral', 'dusk'],
	sad: ['storm', 'glacier', 'fog', 'indigo', 'abyss'],
	scary: ['blood', 'absinthe', 'noir', 'ember', 'abyss'],
	stylish: ['neon', 'velvet', 'petrol', 'noir', 'tangerine', 'cobalt'],
	tense: ['petrol', 'ember', 'storm', 'blood', 'abyss', 'noir', 'fir', 'sand'],
	twisty: ['plum', 'petrol', 'noir', 'indigo', 'neon', 'velvet'],
	uplifting: ['morning', 'butter', 'coral', 'lagoon', 'cobalt', 'meadow'],
	violent: ['blood', 'ember', 'noir', 'bronze', 'tangerine'],
	warm: ['apricot', 'coral', 'sand', 'butter', 'meadow', 'morning'],
	whimsical: ['violet', 'lagoon', 'lilac', 'candy', 'aurora', 'meadow'],
	witty: ['parchment', 'mint', 'butter', 'blush', 'cobalt', 'glacier']
}
