/** Embeddings in memory, a byte for each dimension. */
export interface Vectors {
	dimensions: number
	values: Int8Array
	/** The same with a bit for each dimension, set where it is positive. */
	signs: Int32Array
	/** One over each vector's length, or 0 while it is missing. */
	scales: Float32Array
}

const signWords = (dimensions: number) => Math.ceil(dimensions / 32)

const signsOf = (vector: Int8Array | Float32Array) => {
	const signs = new Int32Array(signWords(vector.length))
	for (let at = 0; at < vector.length; at++) {
		signs[at >> 5] = (signs[at >> 5] ?? 0) | (Number((vector[at] ?? 0) > 0) << at)
	}
	return signs
}

export const emptyVectors = (count: number, dimensions: number): Vectors => ({
	dimensions,
	values: new Int8Array(count * dimensions),
	signs: new Int32Array(count * signWords(dimensions)),
	scales: new Float32Array(count)
})

export const hasVector = ({ scales }: Vectors, position: number) => scales[position] !== 0

export const setVector = (vectors: Vectors, position: number, bytes: Uint8Array) => {
	const { dimensions, values, signs, scales } = vectors
	const start = position * dimensions
	values.set(bytes, start)
	signs.set(signsOf(values.subarray(start, start + dimensions)), position * signWords(dimensions))
	let squares = 0
	for (let at = 0; at < dimensions; at++) {
		const value = values[start + at] ?? 0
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

/** `sums` has a table of 256 entries for each byte of a vector's signs. */
const sumOverSigns = (signs: Int32Array, start: number, width: number, sums: Float32Array) => {
	let sum = 0
	for (let at = 0; at < width; at++) {
		const bits = signs[start + at] ?? 0
		const table = at << 10
		sum +=
			(sums[table | (bits & 255)] ?? 0) +
			(sums[table | 256 | ((bits >>> 8) & 255)] ?? 0) +
			(sums[table | 512 | ((bits >>> 16) & 255)] ?? 0) +
			(sums[table | 768 | (bits >>> 24)] ?? 0)
	}
	return sum
}

/** Estimates `likeness` from the signs alone, eight dimensions at a step, to draw up a shortlist. */
export const roughLikeness = ({ dimensions, signs }: Vectors, meaning: Float32Array) => {
	const width = signWords(dimensions)
	// A sign keeps √(2/π) of a normally distributed value.
	const scale = Math.sqrt(Math.PI / 2 / dimensions)
	const sums = new Float32Array(width * 4 * 256)
	for (let at = 0; at < dimensions; at++) {
		const [table, known, step] = [(at >> 3) << 8, 1 << (at & 7), scale * (meaning[at] ?? 0)]
		for (let entry = table; entry < table + known; entry++) {
			sums[entry + known] = (sums[entry] ?? 0) + step
			sums[entry] = (sums[entry] ?? 0) - step
		}
	}
	return (position: number) => sumOverSigns(signs, position * width, width, sums)
}

const countSame = (signs: Int32Array, start: number, own: Int32Array) => {
	let same = 0
	for (let at = 0; at < own.length; at++) {
		// Counts the set bits in pairs, then in fours, then in bytes.
		let bits = ~((signs[start + at] ?? 0) ^ (own[at] ?? 0))
		bits = (bits - ((bits >>> 1) & 0x55555555)) | 0
		bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333)
		same += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24
	}
	return same
}

/** How many signs a stored vector shares with a meaning: rougher still, and quicker. */
export const sameSigns = ({ signs }: Vectors, meaning: Float32Array) => {
	const own = signsOf(meaning)
	return (position: number) => countSame(signs, position * own.length, own)
}
