import { setTimeout as sleep } from 'node:timers/promises'
import { createTransport } from 'nodemailer'
import { SECOND } from './clock.ts'
import type { Settings } from './settings.ts'

export interface Mail {
	to: string
	subject: string
	text: string
	html: string
}

const DEADLINE = 8 * SECOND

// Nodemailer times each step of the exchange, so a slow server could outlast them all.
const deadline = async () => {
	await sleep(DEADLINE, undefined, { ref: false })
	throw Object.assign(new Error('The mail server took too long.'), { code: 'ETIMEDOUT' })
}

export const requireMailSettings = ({ SMTP_URL, MAIL_FROM }: Settings) => {
	if (SMTP_URL && MAIL_FROM) return { url: new URL(SMTP_URL), from: MAIL_FROM }
	throw new Error('Set SMTP_URL and MAIL_FROM: people sign in with a code sent by mail.')
}

export const sendMail = async (settings: Settings, mail: Mail) => {
	const { url, from } = requireMailSettings(settings)
	for (const step of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
		url.searchParams.set(step, String(DEADLINE))
	}
	await Promise.race([createTransport(url.href).sendMail({ from, ...mail }), deadline()])
}
