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

/**
 * A subject stands within about 40 units of the origin, and scenery runs out to these edges. Every
 * size crops this one stage, so a work's cover, hero and backdrop are the same picture.
 */
export const STAGE = { left: -90, right: 90, bottom: 110 }

export type Scene = typeof STAGE & Palette & { dice: Dice }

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
