import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Settings } from '../../platform/settings.ts'
import { isHubName, modelFolder } from './folder.ts'
import { startModelProcess } from './modelProcess.ts'

const tryModel = async (source: string, downloadTo?: string) => {
	const model = startModelProcess(source, { downloadTo })
	await model.embed('').finally(model.stop)
}

/** The files are moved into place once they are known to work, so no server reads half a model. */
const download = async (name: string, folder: string) => {
	await mkdir(dirname(folder), { recursive: true })
	const draft = await mkdtemp(`${folder}.download-`)
	try {
		await tryModel(name, draft)
		await rm(folder, { recursive: true, force: true })
		await rename(join(draft, name), folder)
	} catch (cause) {
		throw new Error(`The model ${name} could not be downloaded.`, { cause })
	} finally {
		await rm(draft, { recursive: true, force: true })
	}
}

/** Downloads the model unless a working copy is on disk. A folder of the operator's is only tried. */
export const ensureModel = async (settings: Settings, onDownload: () => void) => {
	const folder = modelFolder(settings)
	try {
		await tryModel(folder)
	} catch (cause) {
		if (!isHubName(settings.TERCET_MODEL)) {
			throw new Error(`The model in ${folder} could not be loaded.`, { cause })
		}
		onDownload()
		await download(settings.TERCET_MODEL, folder)
	}
}
