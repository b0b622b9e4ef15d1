import { getPriority, setPriority } from 'node:os'
import { extname } from 'node:path'
import { parentPort, Worker, workerData } from 'node:worker_threads'
import type { ProgressListener } from './progress.ts'

type ThreadMessage<Output> = { output: Output } | { fraction: number; step: string }

/** The `<name>.thread` file beside the caller. The build makes each one an entry of its own. */
export const threadFile = (name: string, callerUrl: string) =>
	new URL(`./${name}.thread${extname(callerUrl)}`, callerUrl)

/** Runs one task off the request thread. Its memory goes back to the system when it ends. */
export const runInThread = <Output>(
	file: URL,
	input: unknown,
	signal?: AbortSignal,
	onProgress?: ProgressListener
) =>
	new Promise<Output>((resolve, reject) => {
		signal?.throwIfAborted()
		const thread = new Worker(file, { workerData: input })
		const stop = () => void thread.terminate()
		signal?.addEventListener('abort', stop)
		thread.on('message', (message: ThreadMessage<Output>) => {
			if ('output' in message) resolve(message.output)
			else onProgress?.(message.fraction, message.step)
		})
		thread.once('error', reject)
		thread.once('exit', () => {
			signal?.removeEventListener('abort', stop)
			reject(new Error('A background task stopped before it finished.'))
		})
	})

const postMessage = (message: ThreadMessage<unknown>) => parentPort?.postMessage(message)

/** The other half of `runInThread`, called by the thread's file. */
export const answerWith = async (task: (input: never, onProgress: ProgressListener) => unknown) => {
	const output = await task(workerData as never, (fraction, step) =>
		postMessage({ fraction, step })
	)
	postMessage({ output })
}

/** Only Linux has per-thread priorities. Elsewhere, `setPriority` would slow the requests too. */
export const lowerThreadPriority = () => {
	if (process.platform === 'linux') setPriority(Math.min(getPriority() + 5, 19))
}
