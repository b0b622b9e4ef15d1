import { existsSync, readFileSync } from 'node:fs'
import dotenv from 'dotenv'
import { decodeText } from './files/text.ts'

/** Node's own parser silently loses the variable after a byte-order mark, a tab or a malformed line. */
export const parseEnvFile = (bytes: Uint8Array) => dotenv.parse(decodeText(bytes))

/** Adds the variables of `.env` in the working directory. Those already in the environment win. */
export const loadEnvFile = () => {
	if (existsSync('.env')) dotenv.populate(process.env, parseEnvFile(readFileSync('.env')))
}
