import { existsSync } from 'node:fs'
import { readdir, stat } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import type { Settings } from '../../platform/settings.ts'

export const isModelOff = ({ TERCET_MODEL }: Settings) => TERCET_MODEL === 'off'

export const isHubName = (model: string) =>
	/^\w[\w.-]*\/\w[\w.-]*$/.test(model) && !existsSync(model)

export const modelFolder = ({ TERCET_MODEL, TERCET_CACHE_DIR }: Settings) =>
	isHubName(TERCET_MODEL) ? join(TERCET_CACHE_DIR, TERCET_MODEL) : resolve(TERCET_MODEL)

/** Changes whenever the folder's files do. Empty if there are none. */
export const folderStamp = async (folder: string) => {
	try {
		const names = await readdir(folder, { recursive: true })
		const files = await Promise.all(names.map(name => stat(join(folder, name))))
		return files.map(({ size, ctimeMs }) => `${size} ${ctimeMs}`).join()
	} catch {
		return ''
	}
}
