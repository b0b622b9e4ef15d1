import { parseEnvFile } from '@tercet/server/platform/envFile.ts'
import { expect, test } from 'vitest'

test.each([
	['a byte-order mark and CRLF', Buffer.from('\ufeffA=1\r\nB=2\r\n')],
	['UTF-16', Buffer.from('\ufeffA=1\r\nB=2', 'utf16le')],
	['a line of spaces', Buffer.from('A=1\n   \nB=2')],
	['tabs and spaces', Buffer.from('A = 1 \n\tB\t=\t2')],
	['comments and export', Buffer.from('export A=1 # one\nB="2" # "two"\n# C=3')],
	['a repeated name', Buffer.from('A=0\nB=2\nA=1')]
])('a file with %s gives every variable', (_, bytes) => {
	expect(parseEnvFile(bytes)).toEqual({ A: '1', B: '2' })
})

test.each([
	['pass#word$1=', 'pass#word$1='],
	["'one # two'", 'one # two'],
	['"Tercet <hello@example.com>"', 'Tercet <hello@example.com>'],
	['"Tercet" <hello@example.com>', '"Tercet" <hello@example.com>'],
	[' # unset', '']
])('A=%s gives %j', (value, expected) => {
	expect(parseEnvFile(Buffer.from(`A=${value}`))).toEqual({ A: expected })
})

test('a malformed line is named by its number, without its text', () => {
	const parseMalformed = () =>
		parseEnvFile(Buffer.from('A=1\nSMTP_URL: smtp://me:hunter2@mail?a=b'))
	expect(parseMalformed).toThrow(/^Line 2 of \.env is not NAME=value or a # comment\.$/)
})
