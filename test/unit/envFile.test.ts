import { parseEnvFile } from '@tercet/server/platform/envFile.ts'
import { expect, test } from 'vitest'

test.each([
	['a byte-order mark and CRLF', Buffer.from('\ufeffA=1\r\nB=2\r\n')],
	['UTF-16', Buffer.from('\ufeffA=1\r\nB=2', 'utf16le')],
	['a line of spaces', Buffer.from('A=1\n   \nB=2')],
	['tabs and spaces', Buffer.from('A = 1 \n\tB\t=\t2')],
	['comments and export', Buffer.from('export A=1 # one\nB="2" # "two"\n# C=3')],
	['a malformed line', Buffer.from('A=1\nMail settings\nB=2')],
	['a repeated name', Buffer.from('A=0\nB=2\nA=1')]
])('a file with %s gives every variable', (_, bytes) => {
	expect(parseEnvFile(bytes)).toEqual({ A: '1', B: '2' })
})

test.each([
	['pass$word=', 'pass$word='],
	["'one # two'", 'one # two'],
	['"Tercet <hello@example.com>"', 'Tercet <hello@example.com>'],
	['"Tercet" <hello@example.com>', '"Tercet" <hello@example.com>'],
	[' # unset', '']
])('A=%s gives %j', (value, expected) => {
	expect(parseEnvFile(Buffer.from(`A=${value}`))).toEqual({ A: expected })
})
