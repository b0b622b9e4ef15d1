import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

export const createDice = (seed: number) => {
	const generator = xoroshiro128plus(seed)
	const below = (limit: number) => uniformInt(generator, 0, Math.max(limit - 1, 0))
	return {
		below,
		oneIn: (odds: number) => below(odds) === 0,
		pick: items => items[below(items.length)]
	}
}

export const AWKWARD_TEXTS = [
	...['', ' ', '\0', 'a null\0in the middle of it', '\ud83d half of a pair', '\r\n\t', '\u202e'],
	...['__proto__', 'constructor', 'toString', 'null', 'NaN', '"', "'", '\\', '%', '$&', '(?[*'],
	...[
		'<b>bold</b> &#0; &#xd800; &amp',
		'... --- !!! ??? ... ---',
		'👩‍👩‍👧‍👦'.repeat(20),
		'映画'.repeat(15)
	],
	...['İß'.repeat(20), 'a'.repeat(280), 'no '.repeat(90), `e${'\u0301'.repeat(3000)}`],
	// PostgreSQL indexes a key only if it compresses to under 2.7 kB.
	Array.from({ length: 1500 }, (_, at) => Math.sin(at).toString(36).slice(-4)).join('')
]

export const AWKWARD_NUMBERS = [
	0,
	-1,
	0.5,
	2 ** 31,
	-(2 ** 31) - 1,
	2 ** 53 - 1,
	-(2 ** 53) + 1,
	1e21
]

export const AWKWARD_DAYS = [
	...['0000-01-01', '0000-01-03', '0001-01-01', '1969-12-29', '2024-02-29', '2025-02-29'],
	...['9999-12-27', '9999-12-31']
]

export const AWKWARD_VALUES = [...AWKWARD_TEXTS, ...AWKWARD_NUMBERS, ...AWKWARD_DAYS]
