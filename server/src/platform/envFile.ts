import { existsSync, readFileSync } from 'node:fs'
import { decodeText } from './files/text.ts'

const ASSIGNMENT = /^(?:export\s+)?(?<name>[A-Za-z_][\w.-]*)\s*=(?<value>.*)$/
const QUOTED_VALUE = /^\s*(["'])(?<content>.*?)\1\s*(#.*)?$/
const TRAILING_COMMENT = /\s#.*$/

const parseValue = (value: string) =>
	QUOTED_VALUE.exec(value)?.groups?.content ?? value.replace(TRAILING_COMMENT, '').trim()

/**
 * Node's `parseEnv` silently loses the variable after a byte-order mark, a tab, a line of spaces or
 * a malformed line, and truncates a password at its `#`.
 */
export const parseEnvFile = (bytes: Uint8Array) => {
	const variables: Record<string, string> = {}
	const lines = decodeText(bytes)
		.split(/\r\n?|\n/)
		.map(line => line.trim())
	for (const [index, line] of lines.entries()) {
		if (line === '' || line.startsWith('#')) continue
		const { name, value = '' } = ASSIGNMENT.exec(line)?.groups ?? {}
		// The line is not quoted, since it may hold a password.
		if (!name) throw new Error(`Line ${index + 1} of .env is not NAME=value or a # comment.`)
		variables[name] = parseValue(value)
	}
	return variables
}

/** Adds the variables of `.env` in the working directory. Those already in the environment win. */
export const loadEnvFile = () => {
	if (!existsSync('.env')) return
	for (const [name, value] of Object.entries(parseEnvFile(readFileSync('.env')))) {
		process.env[name] ??= value
	}
}
