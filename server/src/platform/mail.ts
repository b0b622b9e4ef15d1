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

export type SendMail = (mail: Mail) => Promise<void>

const DEADLINE = 8 * SECOND

// Nodemailer times each step of the exchange, so a slow server could outlast them all.
const deadline = async () => {
	await sleep(DEADLINE, undefined, { ref: false })
	throw Object.assign(new Error('The mail server took too long.'), { code: 'ETIMEDOUT' })
}

export const createMailer = ({ SMTP_URL, MAIL_FROM }: Settings): SendMail => {
	if (!SMTP_URL || !MAIL_FROM) {
		throw new Error('Set SMTP_URL and MAIL_FROM: people sign in with a code sent by mail.')
	}
	const url = new URL(SMTP_URL)
	for (const step of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
		url.searchParams.set(step, String(DEADLINE))
	}
	const transport = createTransport(url.href, { from: MAIL_FROM })
	return async mail => {
		await Promise.race([transport.sendMail(mail), deadline()])
	}
}
