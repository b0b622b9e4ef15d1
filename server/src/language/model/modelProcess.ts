import { fork } from 'node:child_process'
import { constants, setPriority } from 'node:os'
import { extname } from 'node:path'

export type ModelReply = { vector: Float32Array } | { failure: string }

export type ModelProcess = ReturnType<typeof startModelProcess>

/** The model refused, as it does when its files are damaged or its runtime is not installed. */
export class ModelFailure extends Error {}

const ENTRY = new URL(`./model.process${extname(import.meta.url)}`, import.meta.url)

/**
 * The model gets a process, not a thread: a fault in its native code then cannot end the server,
 * and bulk work can run at low priority. It reads a folder, or a hub name with `downloadTo`.
 */
export const startModelProcess = (
	source: string,
	{ downloadTo, inBackground }: { downloadTo?: string; inBackground?: boolean } = {}
) => {
	const child = fork(ENTRY, downloadTo ? [source, downloadTo] : [source], {
		serialization: 'advanced',
		stdio: ['ignore', 'ignore', 'ignore', 'ipc']
	})
	if (inBackground && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW)

	const waiting: ((reply?: ModelReply) => void)[] = []
	const failAll = () => {
		for (const settle of waiting.splice(0)) settle()
	}
	child.on('message', (reply: ModelReply) => waiting.shift()?.(reply))
	child.on('error', failAll).on('exit', failAll)

	return {
		isRunning: () => child.connected,

		/** The text's meaning, as a vector of length 1. */
		async embed(text: string) {
			const reply = await new Promise<ModelReply | undefined>(resolve => {
				waiting.push(resolve)
				child.send(text)
			})
			if (!reply) throw new Error('The model’s process has ended.')
			if ('failure' in reply) throw new ModelFailure(reply.failure)
			return reply.vector
		},

		stop: () => void child.kill()
	}
}
