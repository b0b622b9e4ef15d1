import { mkdtemp, readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { DAY } from './clock.ts'

const PREFIX = '.tercet-draft-'

const remove = (path: string) => rm(path, { recursive: true, force: true })

const removeIfAbandoned = async (path: string) => {
	if ((await stat(path)).mtimeMs < Date.now() - DAY) await remove(path)
}

/** Lends a private path in `folder` and clears it afterwards, with any that a killed process left. */
export const withDraft = async <Result>(
	folder: string,
	use: (draft: string) => Promise<Result>
) => {
	const others = (await readdir(folder)).filter(name => name.startsWith(PREFIX))
	await Promise.allSettled(others.map(name => removeIfAbandoned(join(folder, name))))
	const scratch = await mkdtemp(join(folder, PREFIX))
	return use(join(scratch, 'draft')).finally(() => remove(scratch))
}
