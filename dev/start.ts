import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { setTimeout as sleep } from 'node:timers/promises'
import { parseArgs } from 'node:util'
import { loadEnvFile } from '@tercet/server/platform/envFile.ts'
import { startInbox } from './inbox.ts'
import { ensureSampleEditor, SAMPLE_EDITOR } from './sampleEditor.ts'

const BACKENDS: Partial<Record<string, string[]>> = {
	server: ['server/bin/tercet.js', 'serve'],
	'stand-in': [...process.execArgv, 'dev/stand-in/main.ts']
}

const lanAddress = () => {
	const found = Object.values(networkInterfaces())
		.flat()
		.find(entry => entry?.family === 'IPv4' && !entry.internal)
	if (!found) throw new Error('This computer is on no network that a phone could share.')
	return found.address
}

loadEnvFile()
const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values
const { PORT = '4000', TERCET_BACKEND = 'server' } = process.env
const backendArguments = BACKENDS[TERCET_BACKEND]
if (!backendArguments) throw new Error('TERCET_BACKEND is either server or stand-in.')

const url = `http://${lan ? lanAddress() : '127.0.0.1'}:${PORT}`
const inbox = await startInbox()
const backend = spawn(process.execPath, backendArguments, {
	stdio: 'inherit',
	env: {
		HOST: lan ? '0.0.0.0' : '127.0.0.1',
		PORT,
		PUBLIC_URL: url,
		SMTP_URL: inbox.smtpUrl,
		MAIL_FROM: 'Tercet <hello@tercet.localhost>',
		LOG_LEVEL: 'warn',
		...process.env
	}
})
const exited = once(backend, 'exit')
const isRunning = () => backend.exitCode === null && backend.signalCode === null
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => backend.kill(signal))

const healthUrl = `http://127.0.0.1:${PORT}/health`
const answers = async () => (await fetch(healthUrl).catch(() => null))?.ok
do await sleep(250)
while (isRunning() && !(await answers()))

if (isRunning()) {
	console.log(`
Tercet is running.

  App    ${url}
  Inbox  ${inbox.pageUrl}
  API    ${url}/docs

Sign in with any address. Its code appears here and in the inbox.
`)
	if (TERCET_BACKEND === 'server' && !process.env.SMTP_URL) {
		await ensureSampleEditor()
		console.log(`For the Editor Console, sign in as ${SAMPLE_EDITOR} and open Profile.\n`)
	}
	if (lan) {
		console.log(`For a phone on this network, copy app/.env.example to app/.env and set

  TERCET_SERVER_URL=${url}

Then run \`npm run android\` or \`npm run ios\` in another terminal.
`)
	}
}

await exited
await inbox.stop()
process.exit(backend.exitCode ?? 0)
