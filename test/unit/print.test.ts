import { ignoreBrokenPipe, printJson } from '@tercet/server/cli/print.ts'
import { expect, onTestFinished, test, vi } from 'vitest'

test('printJson escapes every control character in a value', () => {
	const log = vi.spyOn(console, 'log').mockReturnValue()
	onTestFinished(() => log.mockRestore())
	printJson({ text: 'a\n\u001b\u009b\u202e' })
	expect(log).toHaveBeenCalledWith('{\n  "text": "a\\n\\u001b\\u009b\\u202e"\n}')
})

const createError = (code: string) => Object.assign(new Error(code), { code })

test('ignoreBrokenPipe swallows EPIPE', () => {
	expect(() => ignoreBrokenPipe(createError('EPIPE'))).not.toThrow()
})

test('ignoreBrokenPipe rethrows any other write error', () => {
	expect(() => ignoreBrokenPipe(createError('ENOSPC'))).toThrow('ENOSPC')
})
