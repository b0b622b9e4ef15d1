import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readVectorFile } from '@tercet/server/language/semantic/vectorFile.ts'
import { afterAll, expect, test } from 'vitest'

const directory = await mkdtemp(join(tmpdir(), 'tercet-vectors-'))
afterAll(() => rm(directory, { recursive: true }))

const parseVectors = async (content: string) => {
	const filePath = join(directory, 'vectors.txt')
	await writeFile(filePath, content)
	const { vectorByTerm } = await readVectorFile(filePath)
	return Object.fromEntries([...vectorByTerm].map(([term, vector]) => [term, [...vector]]))
}

test.each([
	['the GloVe format', 'cat 1 0.5\ndog -1 2\n'],
	['a word2vec header', '2 2\ncat 1 0.5 \ndog -1 2 \n'],
	['a byte-order mark', '\ufeffcat 1 0.5\ndog -1 2'],
	['CRLF line endings', 'cat 1 0.5\r\ndog -1 2\r\n'],
	['empty lines', '\ncat 1 0.5\n\ndog -1 2\n\n'],
	['tab separators', 'cat\t1\t0.5\ndog\t-1\t2'],
	['several forms of one word', 'Cats 1 0.5\ndog -1 2\ncat 9 9']
])('reads a file with %s', async (_, content) => {
	expect(await parseVectors(content)).toEqual({ cat: [1, 0.5], dog: [-1, 2] })
})

test('reads a no-break space as a word', async () => {
	expect(await parseVectors('cat 1 0.5\n\u00a0 -1 2')).toEqual({ cat: [1, 0.5], '\u00a0': [-1, 2] })
})

test.each([
	['no content', '', /contains no word vectors/],
	['a truncated line', 'cat 1 0.5\ndog -1', /Line 2 .* 2 numbers/],
	['a value that is not a number', 'cat 1 0.5\ndog -1 x', /Line 2 .* 2 numbers/]
])('rejects a file with %s', async (_, content, expectedMessage) => {
	await expect(parseVectors(content)).rejects.toThrow(expectedMessage)
})
