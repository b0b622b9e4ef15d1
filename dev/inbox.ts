import { MailDev } from 'maildev'
import { freePort } from './ports.ts'

const LOOPBACK = '127.0.0.1'

/** Catches the server's mail, shows it on a page and prints each sign-in code. */
export const startInbox = async () => {
	const smtp = await freePort(1025)
	const web = await freePort(1080)
	const maildev = new MailDev({ smtp, web, ip: LOOPBACK, webIp: LOOPBACK, silent: true })
	const servers = await maildev.start()
	servers.smtp.on('new', ({ to, text }: { to: { address: string }[]; text?: string }) => {
		const code = text?.match(/\d{8}/)?.[0]
		if (code) console.log(`Sign-in code for ${to.map(({ address }) => address).join()}: ${code}`)
	})
	return {
		smtpUrl: `smtp://${LOOPBACK}:${smtp}`,
		pageUrl: `http://${LOOPBACK}:${web}`,
		stop: () => maildev.stop()
	}
}
