import type { Dice } from './dice'
import type { Palette } from './palettes'

/** The props of one SVG path. All that shares a colour is one path, which keeps lists light. */
export interface Layer {
	d: string
	fill: string
	stroke?: string
	strokeWidth?: number
	strokeLinecap?: 'round' | 'butt'
	strokeLinejoin?: 'round'
	fillOpacity?: number
	strokeOpacity?: number
	transform?: string
}

/** The edges of the picture. The subject stands within 40 units of the origin; scenery runs on. */
export interface Frame {
	left: number
	right: number
	bottom: number
}

export type Scene = Frame & Palette & { dice: Dice }

export type Motif = (scene: Scene) => Layer[]

export const fill = (colour: string, d: string, fillOpacity = 1): Layer => ({
	d,
	fill: colour,
	fillOpacity
})

export const stroke = (
	colour: string,
	strokeWidth: number,
	d: string,
	strokeOpacity = 1
): Layer => ({
	d,
	fill: 'none',
	stroke: colour,
	strokeWidth,
	strokeOpacity,
	strokeLinecap: 'round',
	strokeLinejoin: 'round'
})

export const squareEnded = (layer: Layer): Layer => ({ ...layer, strokeLinecap: 'butt' })

export const place = ({ x = 0, y = 0, turn = 0, scale = 1 }, ...layers: Layer[]) =>
	layers.map(layer => ({
		...layer,
		transform: `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${turn.toFixed(1)}) scale(${scale.toFixed(2)})`
	}))
