import { AWKWARD_VALUES } from './dice.ts'

const splice = (bytes, start, length, insert = '') =>
	Buffer.concat([bytes.subarray(0, start), Buffer.from(insert), bytes.subarray(start + length)])

/** Puts an awkward value in the place of a cell, a key or a JSON value. */
const replaceValue = (bytes, { pick }) => {
	const text = bytes.toString('latin1')
	const found = pick([...text.matchAll(/[^,:"[\]{}\r\n]+/g)])
	const value = String(pick(AWKWARD_VALUES))
	const written = /^[[{]/.test(text) ? JSON.stringify(value).slice(1, -1) : value
	return found ? splice(bytes, found.index, found[0].length, written) : bytes
}

const MUTATIONS = [
	(bytes, { below }) => bytes.subarray(0, below(bytes.length)),
	(bytes, { below }) => splice(bytes, below(bytes.length), 1, [below(256)]),
	(bytes, { below }) => splice(bytes, below(bytes.length), below(40)),
	(bytes, { below }) => splice(bytes, below(bytes.length), 0, bytes.subarray(below(bytes.length))),
	(bytes, { below, pick }) => splice(bytes, below(bytes.length), 0, pick('",;\n[]{}')),
	(bytes, { pick }) => splice(bytes, 0, 0, Buffer.from(pick(['efbbbf', 'fffe', 'feff']), 'hex')),
	...Array(12).fill(replaceValue)
]

/** A file with one to three things wrong. */
export const mutate = (content, dice) =>
	Array.from({ length: 1 + dice.below(3) }).reduce(
		bytes => dice.pick(MUTATIONS)(bytes, dice),
		Buffer.from(content)
	)
