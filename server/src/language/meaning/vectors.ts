/** Embeddings in memory, a byte for each dimension. */
export interface Vectors {
	dimensions: number
	values: Int8Array
	/** The same with a bit for each dimension, set where it is positive. */
	signs: Uint8Array
	/** One over each vector's length, or 0 while it is missing. */
	scales: Float32Array
}

const signBytes = (dimensions: number) => Math.ceil(dimensions / 8)

export const emptyVectors = (count: number, dimensions: number): Vectors => ({
	dimensions,
	values: new Int8Array(count * dimensions),
	signs: new Uint8Array(count * signBytes(dimensions)),
	scales: new Float32Array(count)
})

export const hasVector = ({ scales }: Vectors, position: number) => scales[position] !== 0

export const setVector = (vectors: Vectors, position: number, bytes: Uint8Array) => {
	const { dimensions, values, signs, scales } = vectors
	const [start, signStart] = [position * dimensions, position * signBytes(dimensions)]
	values.set(bytes, start)
	let squares = 0
	for (let at = 0; at < dimensions; at++) {
		const value = values[start + at] ?? 0
		const byte = signStart + (at >> 3)
		signs[byte] = (signs[byte] ?? 0) | (Number(value > 0) << (at & 7))
		squares += value * value
	}
	scales[position] = squares ** -0.5
}

/** A stored vector at length 1, if there is one. */
export const vectorAt = (
	{ dimensions, values, scales }: Vectors,
	position: number
): Float32Array | undefined => {
	const [scale, start] = [scales[position], position * dimensions]
	if (!scale) return undefined
	return Float32Array.from(values.subarray(start, start + dimensions), value => value * scale)
}

/** The cosine between a stored vector and one of length 1. */
export const likeness = (vectors: Vectors, position: number, meaning: Float32Array) => {
	const { dimensions, values, scales } = vectors
	const start = position * dimensions
	let sum = 0
	for (let at = 0; at < dimensions; at++) sum += (values[start + at] ?? 0) * (meaning[at] ?? 0)
	return sum * (scales[position] ?? 0)
}

/** The same for the mean of several stored vectors. */
export const likenessToMean = (
	{ dimensions, values, scales }: Vectors,
	positions: number[],
	meaning: Float32Array
) => {
	let [product, squares] = [0, 0]
	for (let at = 0; at < dimensions; at++) {
		let sum = 0
		for (const position of positions) {
			sum += (values[position * dimensions + at] ?? 0) * (scales[position] ?? 0)
		}
		product += sum * (meaning[at] ?? 0)
		squares += sum * sum
	}
	return squares && product / Math.sqrt(squares)
}

/** Estimates `likeness` from the signs alone, eight dimensions at a step, to draw up a shortlist. */
export const roughLikeness = ({ dimensions, signs }: Vectors, meaning: Float32Array) => {
	const width = signBytes(dimensions)
	// A sign keeps √(2/π) of a normally distributed value.
	const scale = Math.sqrt(Math.PI / 2 / dimensions)
	const sums = new Float32Array(width * 256)
	for (let at = 0; at < dimensions; at++) {
		const [table, known, step] = [(at >> 3) << 8, 1 << (at & 7), scale * (meaning[at] ?? 0)]
		for (let entry = table; entry < table + known; entry++) {
			sums[entry + known] = (sums[entry] ?? 0) + step
			sums[entry] = (sums[entry] ?? 0) - step
		}
	}
	return (position: number) => {
		const start = position * width
		let sum = 0
		for (let byte = 0; byte < width; byte++)
			sum += sums[(byte << 8) | (signs[start + byte] ?? 0)] ?? 0
		return sum
	}
}
