import { createTransport } from 'nodemailer'
import { SECOND } from './clock.ts'
import type { Settings } from './settings.ts'

export interface Mail {
	to: string
	subject: string
	text: string
	html: string
}

const SEND_TIMEOUT = 8 * SECOND

export const requireMailSettings = ({ SMTP_URL, MAIL_FROM }: Settings) => {
	if (SMTP_URL && MAIL_FROM) return { url: new URL(SMTP_URL), from: MAIL_FROM }
	throw new Error('Set SMTP_URL and MAIL_FROM: people sign in with a code sent by mail.')
}

/**
 * Closes the connection at `SEND_TIMEOUT`, so that a slow server does not get a mail reported as failed.
 * One that has already received the whole message may still deliver it.
 */
export const sendMail = async (settings: Settings, mail: Mail) => {
	const { url, from } = requireMailSettings(settings)
	const signal = AbortSignal.timeout(SEND_TIMEOUT)
	await createTransport(url.href).sendMail({ from, ...mail, signal })
}

/** The loggable fields. Only a socket error keeps its message: an SMTP reply may quote the recipient. */
export const describeMailError = (error: unknown) => {
	const { code, responseCode, message } = error as Record<string, unknown>
	return { cause: code, responseCode, detail: code === 'ESOCKET' ? message : undefined }
}
