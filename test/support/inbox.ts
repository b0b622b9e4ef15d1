import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export type Inbox = Awaited<ReturnType<typeof startInbox>>

/** A real SMTP server on loopback that keeps what it is sent. */
export const startInbox = async () => {
	const mails: (ParsedMail & { recipient?: string })[] = []
	const state = { refusing: false, hanging: false, leftHanging: 0 }
	const smtp = new SMTPServer({
		disabledCommands: ['STARTTLS', 'AUTH'],
		disableReverseLookup: true,
		onMailFrom(_address, _session, done) {
			if (state.hanging) state.leftHanging += 1
			else done()
		},
		onRcptTo: ({ address }, _session, done) =>
			done(state.refusing ? new Error(`No mail for ${address} today`) : null),
		onData(stream, { envelope }, done) {
			simpleParser(stream).then(mail => {
				mails.push({ ...mail, recipient: envelope.rcptTo[0]?.address })
				done()
			}, done)
		}
	})
	// A sender that is killed resets its connection.
	smtp.on('error', () => undefined)
	const server = smtp.listen(0, '127.0.0.1')
	await once(server, 'listening')

	return {
		environment: {
			SMTP_URL: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
			MAIL_FROM: 'Tercet <hello@tercet.example>'
		},
		mails,
		state,
		codeFor(email: string) {
			const mail = mails.findLast(({ recipient }) => recipient === email)
			const code = mail?.text?.match(/\d{8}/)?.[0]
			if (!code) throw new Error(`No code was mailed to ${email}.`)
			return code
		},
		close: () => new Promise<void>(resolve => smtp.close(resolve))
	}
}
