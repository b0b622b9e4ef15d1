export type Some<T> = readonly [T, ...T[]]

/** FNV-1a, so that seeds which differ by one letter start far apart. */
const hash = (text: string) =>
	Array.from(text).reduce(
		(sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 0x01000193),
		0x811c9dc5
	)

/** Chance that repeats: one seed gives the same throws on every device. */
export const createDice = (seed: string) => {
	let state = hash(seed)
	// A Weyl sequence through MurmurHash3's finaliser.
	const next = () => {
		state = (state + 0x9e3779b9) | 0
		const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b)
		const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35)
		return ((twice ^ (twice >>> 16)) >>> 0) / 2 ** 32
	}
	return {
		between: (low: number, high: number) => low + next() * (high - low),
		whole: (low: number, high: number) => low + Math.floor(next() * (high - low + 1)),
		chance: (odds: number) => next() < odds,
		pick: <T>(options: Some<T>) => options[Math.floor(next() * options.length)] ?? options[0]
	}
}

export type Dice = ReturnType<typeof createDice>
