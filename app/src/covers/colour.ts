const channels = (hex: string) => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16))

/** Solid mixes, unlike opacity, keep the sun from showing through the hills. */
export const mix = (from: string, to: string, amount: number) => {
	const target = channels(to)
	const mixed = channels(from).map((value, index) =>
		Math.round(value + ((target[index] ?? value) - value) * amount)
	)
	return `#${mixed.map(value => value.toString(16).padStart(2, '0')).join('')}`
}
