import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

const DIMENSIONS = 32
const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz')
const TOKENS = ['[PAD]', '[UNK]', '[CLS]', '[SEP]', ...LETTERS, ...LETTERS.map(each => `##${each}`)]

// Protocol Buffers, with the field numbers of https://github.com/onnx/onnx/blob/main/onnx/onnx.proto
const varint = value => (value < 128 ? [value] : [(value & 127) | 128, ...varint(value >>> 7)])
const field = (number, value) => {
	if (typeof value === 'number') return [...varint(number << 3), ...varint(value)]
	const bytes = value.constructor === Object ? message(value) : Buffer.from(value)
	return [...varint((number << 3) | 2), ...varint(bytes.length), ...bytes]
}
const message = fields =>
	Object.entries(fields).flatMap(([number, values]) =>
		[values].flat().flatMap(value => field(Number(number), value))
	)

const [FLOAT, INT64] = [1, 7]
const tensor = (name, type) => ({ 1: name, 2: { 1: { 1: type } } })

const network = () => {
	const weights = new Float32Array(TOKENS.length * DIMENSIONS).map((_, at) => Math.sin(at * at))
	const graph = {
		1: { 1: ['weights', 'input_ids'], 2: 'last_hidden_state', 4: 'Gather' },
		2: 'letters',
		5: { 1: [TOKENS.length, DIMENSIONS], 2: FLOAT, 8: 'weights', 9: weights.buffer },
		11: tensor('input_ids', INT64),
		12: tensor('last_hidden_state', FLOAT)
	}
	return Buffer.from(message({ 1: 8, 7: graph, 8: { 2: 13 } }))
}

const JSON_FILES = {
	'config.json': { model_type: 'bert' },
	'tokenizer_config.json': {
		tokenizer_class: 'BertTokenizer',
		model_max_length: 512,
		pad_token: '[PAD]'
	},
	'tokenizer.json': {
		added_tokens: [],
		normalizer: { type: 'Lowercase' },
		pre_tokenizer: { type: 'BertPreTokenizer' },
		post_processor: { type: 'BertProcessing', cls: ['[CLS]', 2], sep: ['[SEP]', 3] },
		decoder: null,
		model: {
			type: 'WordPiece',
			unk_token: '[UNK]',
			continuing_subword_prefix: '##',
			vocab: Object.fromEntries(TOKENS.map((token, id) => [token, id]))
		}
	}
}

/** A model of a few kilobytes that the real runtime loads. It knows letters, not meaning. */
export const writeTinyModel = async (folder: string) => {
	await mkdir(join(folder, 'onnx'), { recursive: true })
	for (const [name, content] of Object.entries(JSON_FILES)) {
		await writeFile(join(folder, name), JSON.stringify(content))
	}
	await writeFile(join(folder, 'onnx/model.onnx'), network())
}
