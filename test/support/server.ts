import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Medium } from '@tercet/contract'
import { importCatalogue } from '@tercet/server/catalogue/import/importCatalogue.ts'
import type { WorkLine } from '@tercet/server/catalogue/import/layouts/tercet.ts'
import { ensureStarterCatalogue } from '@tercet/server/catalogue/import/starter.ts'
import { allWorks } from '@tercet/server/catalogue/works.ts'
import { openFeatures } from '@tercet/server/features.ts'
import { createApi } from '@tercet/server/routes.ts'
import { createClient, signIn, type Profile } from './client.ts'
import { startInbox } from './inbox.ts'
import { openTestPlatform } from './platform.ts'
import { getStarterFiles } from './starterFiles.ts'

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/**
 * The real server in this process: its own database, real SMTP and a set clock. It holds `works`,
 * or else the starter catalogue. Jobs run only when the test runs them.
 */
export const startTestServer = async ({
	works,
	environment
}: { works?: WorkLine[]; environment?: Record<string, string> } = {}) => {
	const inbox = await startInbox()
	const canCopyStarter =
		!works && !environment?.TERCET_DATA_DIR && process.env.TERCET_TEST_ENGINE !== 'postgres'
	const platform = await openTestPlatform(
		{
			TERCET_CODES_PER_CLIENT_HOUR: '10000',
			...inbox.environment,
			...environment
		},
		canCopyStarter ? await getStarterFiles() : {}
	)

	const store = async (lines: WorkLine[]) => {
		const file = join(platform.storage.folder, `${randomUUID()}.jsonl`)
		await writeFile(file, lines.map(line => JSON.stringify(line)).join('\n'))
		await importCatalogue(platform, [file])
	}
	await (works ? store(works) : ensureStarterCatalogue(platform))

	const features = await openFeatures(platform)
	const api = await createApi(platform, features)
	const url = await api.listen({ host: '127.0.0.1', port: 0 })
	platform.settings.PUBLIC_URL = environment?.PUBLIC_URL ?? url

	return {
		...platform,
		url,
		api,
		inbox,
		features,
		stranger: createClient(url),
		signIn: (profile?: Profile) => signIn({ url, inbox, now: platform.now }, profile),

		async importWorks(lines: WorkLine[]) {
			await store(lines)
			await features.catalogue.refresh()
		},

		async findWork(title: string, medium?: Medium) {
			for await (const work of allWorks(platform.db)) {
				if (work.title === title && work.medium === (medium ?? work.medium)) return work
			}
			throw new Error(`No work is called ${title}.`)
		},

		async runJob(name: string) {
			const job = features.jobs.find(job => job.name === name)
			if (!job) throw new Error(`No job is called ${name}.`)
			await job.run(new AbortController().signal)
		},

		async close() {
			api.server.closeAllConnections()
			await api.close()
			await features.close()
			await inbox.close()
			await platform.close()
		}
	}
}

/** Node would fill the `Date` header from the real clock. */
export const sendTestClockInDateHeader = ({ api, now }: TestServer) =>
	api.server.prependListener('request', (_, response) =>
		response.setHeader('date', new Date(now()).toUTCString())
	)
