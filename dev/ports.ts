import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'

/** A loopback port that is free now: the preferred one if it can be had. */
export const freePort = async (preferred = 0) => {
	const probe = createServer()
	await once(probe.listen(preferred, '127.0.0.1'), 'listening').catch(() =>
		once(probe.listen(0, '127.0.0.1'), 'listening')
	)
	const { port } = probe.address() as AddressInfo
	await once(probe.close(), 'close')
	return port
}
