import { setTimeout as sleep } from 'node:timers/promises'
import { endpoints } from '@tercet/contract'
import { ensureModel } from '@tercet/server/language/model/download.ts'
import { isModelOff } from '@tercet/server/language/model/folder.ts'
import { readSettings } from '@tercet/server/platform/settings.ts'

const REPORT_EVERY_MS = 30_000

const reportProgress = async (healthUrl: string) => {
	for (let isUnderWay = false; ; isUnderWay = true) {
		await sleep(REPORT_EVERY_MS)
		const health = endpoints.getHealth.reply.parse(await (await fetch(healthUrl)).json())
		if (health.search === 'hybrid' && isUnderWay) console.log('Search now goes by meaning too.')
		if (health.search !== 'indexing') return
		console.log(`The model has read ${Math.floor(100 * health.embedded)}% of the catalogue.`)
	}
}

/** Fetches the model beside a running server, which takes it up once it is on disk. */
export const provideModel = async (healthUrl: string) => {
	const settings = readSettings(process.env)
	if (isModelOff(settings)) return
	try {
		await ensureModel(settings, () =>
			console.log('Downloading the search model. Until it is ready, search goes by words alone.')
		)
	} catch (error) {
		console.log(`${(error as Error).message} Search and Mood go by words alone.`)
		return
	}
	await reportProgress(healthUrl).catch(() => undefined)
}
