import { readdirSync, readFileSync } from 'node:fs'
import { MEDIA } from '@tercet/contract'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { mix } from '../../app/src/covers/colour.ts'
import { chooseMotif } from '../../app/src/covers/cues/chooseMotif.ts'
import { WORDS } from '../../app/src/covers/cues/words.ts'
import { chooseArt, COVER_CENTRE, draw, SKY } from '../../app/src/covers/design.ts'
import { createDice } from '../../app/src/covers/dice.ts'
import { measure } from '../../app/src/covers/lettering/faces.ts'
import { CREDIT, setTitle, TREATMENTS } from '../../app/src/covers/lettering/treatments.ts'
import { MOTIFS } from '../../app/src/covers/motifs/index.ts'
import { PALETTES } from '../../app/src/covers/palettes.ts'
import { STAGE } from '../../app/src/covers/scene.ts'
import { rays } from '../../app/src/covers/scenery.ts'

const aWork = fields => ({
	medium: 'film',
	title: 'Untitled',
	year: 2000,
	seasons: null,
	creators: [],
	genres: [],
	subcategories: [],
	tones: [],
	keywords: [],
	...fields
})

const STARTER = new URL('../../server/data/starter/', import.meta.url)
const starterWorks = readdirSync(STARTER)
	.filter(name => name.endsWith('.jsonl'))
	.flatMap(name => readFileSync(new URL(name, STARTER), 'utf8').trim().split('\n'))
	.map(row => aWork(JSON.parse(row)))

const drawWork = work => draw(chooseArt(work))

const sceneOf = (palette, seed = '') => ({ ...STAGE, ...palette, dice: createDice(seed) })

const ARGUMENTS = { a: 7, c: 6, h: 1, l: 2, m: 2, q: 4, s: 4, t: 2, v: 1 }

const malformedCommands = d =>
	(d.match(/[a-z][^a-z]*/gi) ?? []).filter(command => {
		const count = command.match(/\d*\.\d+|\d+/g)?.length ?? 0
		return command !== 'Z' && !(count > 0 && count % ARGUMENTS[command[0].toLowerCase()] === 0)
	})

// https://www.w3.org/TR/WCAG22/#dfn-contrast-ratio
const luminance = hex =>
	[0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
		const value = parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255
		return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
	}, 0)

const contrast = (...colours) => {
	const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b)
	return (lighter + 0.05) / (darker + 0.05)
}

describe('the picture', () => {
	test('is the same every time, whatever was drawn in between', () => {
		const sample = starterWorks.slice(0, 100)
		expect(structuredClone(sample).reverse().map(drawWork).reverse()).toEqual(sample.map(drawWork))
	})

	test('differs between a film and its remake', () => {
		const dune = { title: 'Dune', keywords: ['desert'] }
		expect(drawWork(aWork({ ...dune, year: 1984 }))).not.toEqual(
			drawWork(aWork({ ...dune, year: 2021 }))
		)
	})

	test('is a few well-formed paths, since a malformed one throws on a phone', () => {
		for (const [name, motif] of Object.entries(MOTIFS)) {
			for (const [seed, palette] of Object.entries(PALETTES)) {
				const layers = motif(sceneOf(palette, seed))
				expect(layers.length, name).toBeLessThanOrEqual(12)
				expect(
					layers.flatMap(layer => malformedCommands(layer.d)),
					name
				).toEqual([])
			}
		}
	})

	test('follows a keyword before a subcategory, and a subcategory before a genre', () => {
		const drama = { genres: ['drama'], subcategories: ['royalty'] }
		expect(chooseMotif(aWork({ genres: ['western'] }))).toBe('mesas')
		expect(chooseMotif(aWork(drama))).toBe('crown')
		expect(chooseMotif(aWork({ ...drama, keywords: ['night trains', 'railway'] }))).toBe('train')
	})

	test('is never jolly for a bleak work', () => {
		const birthday = { genres: ['drama'], keywords: ['birthday'] }
		expect(chooseMotif(aWork({ ...birthday, tones: ['warm'] }))).toBe('party')
		expect(chooseMotif(aWork({ ...birthday, tones: ['bleak'] }))).not.toBe('party')
	})

	test('is never modern for a work set long ago', () => {
		const killer = { keywords: ['assassin'] }
		expect(chooseMotif(aWork(killer))).toBe('sights')
		expect(['castle', 'sword']).toContain(
			chooseMotif(aWork({ ...killer, subcategories: ['medieval'] }))
		)
	})

	test('has each cue word under one motif only', () => {
		const words = Object.values(WORDS).flatMap(list => list.split(' '))
		expect(words.filter((word, index) => words.indexOf(word) !== index)).toEqual([])
	})

	test('shares both motif and palette in under one pair of starter works in 500', () => {
		const seen = new Map()
		let alike = 0
		for (const work of starterWorks) {
			const { motif, palette } = chooseArt(work)
			const look = motif + palette
			alike += seen.get(look) ?? 0
			seen.set(look, (seen.get(look) ?? 0) + 1)
		}
		expect(alike / (starterWorks.length ** 2 / 2)).toBeLessThan(1 / 500)
	})
})

describe('the title', () => {
	const withoutSpaces = text => text.toUpperCase().replace(/\s/g, '')

	test('stays inside its space, in any script and at any length', () => {
		const titles = fc.oneof(
			fc.lorem({ maxCount: 40 }),
			fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' })
		)
		fc.assert(
			fc.property(fc.constantFrom(...MEDIA), titles, (medium, title) => {
				const { face, lines, size } = setTitle({ medium, title })
				const { width, height } = TREATMENTS[medium]
				expect(lines.length * size * face.leading).toBeLessThanOrEqual(height)
				for (const line of lines) expect(measure(line, face) * size).toBeLessThan(width + 0.01)
			}),
			{ seed: 4, numRuns: 500 }
		)
	})

	test('of every starter work is shown whole', () => {
		const cut = starterWorks.filter(
			work => withoutSpaces(setTitle(work).lines.join('')) !== withoutSpaces(work.title)
		)
		expect(cut.map(work => work.title)).toEqual([])
	})

	test.each([
		['book', 'The Left Hand of Darkness', ['The Left Hand', 'of Darkness']],
		['film', 'Преступление и наказание', ['Преступление', 'и наказание']],
		['series', '千と千尋の神隠し', ['千と千尋', 'の神隠し']]
	])('of the %s %s breaks evenly', (medium, title, lines) => {
		expect(setTitle({ medium, title }).lines).toEqual(lines)
	})

	test('ends in an ellipsis when it cannot fit', () => {
		expect(setTitle({ medium: 'book', title: 'and so on '.repeat(30) }).lines.at(-1)).toMatch(/…$/)
	})

	test('and the credit keep a contrast of 4.5 on every sky, sun rays included', () => {
		const lowestText =
			Math.max(...Object.values(TREATMENTS).map(({ top, height }) => top + height)) +
			CREDIT.gapUnderDescenders +
			CREDIT.size
		const depth = (lowestText - 150 * COVER_CENTRE - SKY.from) / (SKY.to - SKY.from)
		for (const [name, palette] of Object.entries(PALETTES)) {
			const ray = rays(sceneOf(palette))
			const skies = [palette.sky, mix(palette.sky, palette.haze, depth)]
			for (const sky of skies.flatMap(plain => [plain, mix(plain, ray.fill, ray.fillOpacity)])) {
				expect(contrast(palette.ink, sky), name).toBeGreaterThanOrEqual(4.5)
			}
		}
	})
})
