import { existsSync } from 'node:fs'
import { join } from 'node:path'
import type { ModelReply } from './modelProcess.ts'

const [source = '', downloadTo] = process.argv.slice(2)

const load = async () => {
	const { env, pipeline } = await import('@huggingface/transformers')
	env.allowRemoteModels = Boolean(downloadTo)
	env.useFSCache = Boolean(downloadTo)
	env.cacheDir = downloadTo ?? null
	const isQuantised = downloadTo ?? existsSync(join(source, 'onnx/model_quantized.onnx'))
	return pipeline('feature-extraction', source, {
		dtype: isQuantised ? 'q8' : 'fp32',
		session_options: { intraOpNumThreads: 1 }
	})
}

let loading: ReturnType<typeof load> | undefined

// One text at a time: in a batch, a quantised model's answer depends on the other texts.
const embed = async (text: string): Promise<ModelReply> => {
	try {
		const extract = await (loading ??= load())
		const meaning = await extract(text, { pooling: 'mean', normalize: true })
		return { vector: meaning.data as Float32Array }
	} catch (error) {
		return { failure: error instanceof Error ? error.message : String(error) }
	}
}

let lastReply: Promise<unknown> = Promise.resolve()
process.on('message', (text: string) => {
	lastReply = lastReply.then(async () => process.send?.(await embed(text)))
})

// It ends when its parent lets go, so Ctrl+C never takes the model from a request under way.
process.on('SIGINT', () => undefined)
process.on('disconnect', () => process.kill(process.pid))
