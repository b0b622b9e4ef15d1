import { clientNetwork } from '@tercet/server/platform/http/clientNetwork.ts'
import { expect, test } from 'vitest'

test.each([
	['192.0.2.1', '::ffff:192.0.2.1', true],
	['192.0.2.1', '192.0.2.2', false],
	['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', true],
	['2001:db8:0:1::1', '2001:db8:0:2::1', false]
])('%s and %s count as one client: %s', (one, other, same) => {
	expect(clientNetwork({ ip: one }) === clientNetwork({ ip: other })).toBe(same)
})
