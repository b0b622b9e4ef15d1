import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

type Settings = Record<string, string>

export const BUILT_TERCET = [
	process.execPath,
	fileURLToPath(new URL('../../server/bin/tercet.js', import.meta.url))
]

// None of the caller's own settings pass, so that no test or benchmark can reach a live database.
const OWN_SETTING = /^(TERCET_|(DATABASE|PUBLIC|SMTP)_URL$|MAIL_FROM$)/
const inherited = Object.entries(process.env).filter(([name]) => !OWN_SETTING.test(name))
const DEFAULTS = { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', TERCET_MODEL: 'off' }

const running = new Set<() => Promise<unknown>>()

/** Ends whatever `spawnTercet` started here and is still running. */
export const killEveryTercet = () => Promise.all([...running].map(kill => kill()))

/**
 * Starts a command of the built `tercet` as a process of its own, in its data folder. `launcher`
 * can name another copy, or put a wrapper or Node's options in front.
 */
export const spawnTercet = (settings: Settings, words: string[], launcher = BUILT_TERCET) => {
	const [program = '', ...rest] = [...launcher, ...words]
	const child = spawn(program, rest, {
		cwd: settings.TERCET_DATA_DIR,
		env: { ...Object.fromEntries(inherited), ...DEFAULTS, ...settings },
		stdio: ['ignore', 'pipe', 'pipe']
	})
	const output = { stdout: '', stderr: '' }
	for (const name of ['stdout', 'stderr'] as const) {
		child[name].setEncoding('utf8').on('data', (text: string) => (output[name] += text))
	}

	const ended = once(child, 'close').then(() => {
		running.delete(kill)
		return { code: child.exitCode, ...output }
	})
	const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
		child.kill(signal)
		return ended
	}
	const kill = () => stop('SIGKILL')
	running.add(kill)

	/** Waits until the log matches, and fails if the process ends first. */
	const logged = (pattern: RegExp) =>
		new Promise<RegExpExecArray>((resolve, reject) => {
			const look = () => {
				const match = pattern.exec(output.stderr)
				if (match) resolve(match)
				else child.stderr.once('data', look)
			}
			look()
			ended.then(({ stderr }) => {
				reject(new Error(`tercet ${words.join(' ')} ended before it logged ${pattern}:\n${stderr}`))
			}, reject)
		})

	return { pid: child.pid, output, ended, stop, kill, logged, isRunning: () => running.has(kill) }
}

/** Runs a command that must succeed, and gives what it printed. */
export const runTercet = async (settings: Settings, ...words: string[]) => {
	const { code, stdout, stderr } = await spawnTercet(settings, words).ended
	if (code !== 0) throw new Error(`tercet ${words.join(' ')} failed:\n${stderr}`)
	return stdout
}

const STARTED = /"msg":"started"/

export const startWorker = async (settings: Settings, launcher?: string[]) => {
	const worker = spawnTercet(settings, ['worker'], launcher)
	await worker.logged(STARTED)
	return worker
}

/** `settings` must lead to a mail server: see `startInbox`. */
export const startServer = async (settings: Settings, launcher?: string[]) => {
	const server = spawnTercet(settings, ['serve'], launcher)
	await server.logged(STARTED)
	const [url] = await server.logged(/(?<=listening at )http:[^"]+/)
	return { ...server, url }
}
