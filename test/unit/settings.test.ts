import { homedir } from 'node:os'
import { join } from 'node:path'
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
	for (const anyone of ['true', '1', '*', '0.0.0.0/0'])
		expect(() => read(anyone)).toThrow('expected an address')
})

test('whitespace around a value is ignored, and a blank value means unset', () => {
	expect(readSettings({ HOST: '::1\r', PORT: ' ' })).toMatchObject({ HOST: '::1', PORT: 4000 })
})

test('a list may end with a comma', () => {
	const settings = readSettings({ TERCET_TRUSTED_PROXIES: 'loopback,' })
	expect(settings.TERCET_TRUSTED_PROXIES).toEqual(['loopback'])
})

test('a leading ~ in a directory is the home directory', () => {
	const settings = readSettings({ TERCET_DATA_DIR: '~/tercet' })
	expect(settings.TERCET_DATA_DIR).toBe(join(homedir(), 'tercet'))
})

test.each(['ab/cd', '12/cd', '12?cd', '12#cd'])(
	'the unencoded password %s is refused',
	password => {
		const readUrls = () =>
			readSettings({
				DATABASE_URL: `postgres://me:${password}@localhost/tercet`,
				SMTP_URL: `smtps://me:${password}@localhost`
			})
		expect(readUrls).toThrow(/DATABASE_URL.*Percent-encode.*\n.*SMTP_URL.*Percent-encode/)
		expect(readUrls).not.toThrow(password)
	}
)

test.each([
	'postgres://me:a%2Fb@c@localhost:5432/tercet',
	'postgres://me@/tercet?host=/run/postgresql',
	'postgresql://localhost/tercet?user=me@example.com'
])('%s is a valid DATABASE_URL', DATABASE_URL => {
	const settings = readSettings({ DATABASE_URL, TERCET_SECRET: 'x'.repeat(16) })
	expect(settings.DATABASE_URL).toBe(DATABASE_URL)
})

test.each(['"Tercet <hello@example.com>"', '@tercet'])('%s is not a valid sender', MAIL_FROM => {
	expect(() => readSettings({ MAIL_FROM })).toThrow('MAIL_FROM')
})
