import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'

/** What limits by client count. One home holds a whole IPv6 /64, so its addresses count as one. */
export const clientNetwork = ({ ip }: Pick<FastifyRequest, 'ip'>) => {
	if (!ipaddr.isValid(ip)) return 'unknown'
	const address = ipaddr.process(ip)
	return address.toByteArray().slice(0, 8).join('.')
}
