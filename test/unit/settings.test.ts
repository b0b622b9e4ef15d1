import { readSettings } from '@tercet/server/platform/settings.ts'
import { expect, test } from 'vitest'

test('the server keeps to loopback unless told otherwise, and an empty value means unset', () => {
	expect(readSettings({ HOST: '', PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 })
})

test('every bad setting is named, without its value', () => {
	const read = () => readSettings({ PORT: 'eighty', SMTP_URL: 'me:hunter2@mail' })
	expect(read).toThrow(/PORT[^]*SMTP_URL/)
	expect(read).not.toThrow(/hunter2/)
})

test('PostgreSQL needs a secret that its servers share', () => {
	expect(() => readSettings({ DATABASE_URL: 'postgres://localhost/tercet' })).toThrow(
		'TERCET_SECRET'
	)
})

test('a proxy is trusted by its address, never wholesale', () => {
	const read = TERCET_TRUSTED_PROXIES => readSettings({ TERCET_TRUSTED_PROXIES })
	expect(read('loopback, 10.0.0.0/8').TERCET_TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8'])
	for (const anyone of ['true', '1', '*']) expect(() => read(anyone)).toThrow('expected an address')
})
