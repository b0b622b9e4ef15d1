import { lstat } from 'node:fs/promises'
import { basename, dirname } from 'node:path'
import { Refusal } from './refusal.ts'

// Matched by name, since SQLite's side files can be empty or absent while a server is running.
const RESERVED_FILE_NAME = /^(tercet\.sqlite(-wal|-shm|-journal)?|secret|\.env)$/i

/** Refuses a `path` that a rename must never replace. Returns the size of the file there, or 0. */
export const checkOutputPath = async (path: string) => {
	const refusePath = (reason: string) => new Refusal(400, 'bad_output_path', `${path} ${reason}`)

	if (RESERVED_FILE_NAME.test(basename(path))) {
		throw refusePath('has the name of a file that Tercet runs on. Choose another name.')
	}
	const stats = await lstat(path).catch(() => undefined)
	if (stats?.isSymbolicLink()) throw refusePath('is a symbolic link. Name its target instead.')
	if (path.endsWith('/') || (stats && !stats.isFile())) {
		throw refusePath('is not a regular file, so it is left alone.')
	}
	if (!(await lstat(dirname(path)).catch(() => undefined))) {
		throw refusePath('is in a directory that does not exist or cannot be read.')
	}
	return stats?.size ?? 0
}
