import { unescape } from 'node:querystring'
import {
	EXPORT_TYPES,
	exportName,
	type ExportFormat,
	type ImportDecisions,
	type ImportOptions
} from '@tercet/contract'
import { Piscina } from 'piscina'
import type { Account } from '../accounts/account.ts'
import { readAccountByEmail } from '../accounts/users.ts'
import { catalogueVersion } from '../catalogue/works.ts'
import { HOUR, MINUTE, SECOND, toDay } from '../platform/clock.ts'
import { Encoded } from '../platform/http/encoded.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import { threadFile } from '../platform/threads.ts'
import type { Arrivals } from './arrivals.ts'
import { importsBehind, listImports, PREVIEW_LIFETIME } from './importRows.ts'
import type { Outcome, Tasks } from './tasks.ts'

export const createTransfers = ({ db, now, settings }: Platform, arrivals: Arrivals) => {
	// A thread stays long enough for a preview's apply to find it warm, then gives its memory back.
	const threads = new Piscina({
		filename: threadFile('transfer', import.meta.url).href,
		minThreads: 0,
		maxThreads: 2,
		idleTimeout: MINUTE
	})

	const run = async <Task extends keyof Tasks>(
		task: Task,
		input: Parameters<Tasks[Task]>[2],
		signal?: AbortSignal
	) => {
		const request = { settings, now: now(), task, input }
		const outcome = (await threads.run(request, { signal })) as Outcome<
			Awaited<ReturnType<Tasks[Task]>>
		>
		if ('result' in outcome) return outcome.result
		throw new Refusal(outcome.refusal.status, outcome.refusal.code, outcome.refusal.message)
	}

	const jobs: Job[] = [
		{
			name: 'settle-waiting-rows',
			every: 5 * SECOND,
			async run(signal) {
				const behind = await importsBehind(db, await catalogueVersion(db))
					.limit(1)
					.execute()
				// Halfway through a catalogue import, a remake may look like the only work of its name.
				const unmerged = await db.selectFrom('staleWorks').select('id').limit(1).execute()
				if (behind.length > 0 && unmerged.length === 0) await run('settle', undefined, signal)
			}
		},
		{
			name: 'sweep-import-previews',
			every: HOUR,
			run: () =>
				db
					.deleteFrom('importPreviews')
					.where('createdAt', '<=', now() - PREVIEW_LIFETIME)
					.execute()
		}
	]

	return {
		async preview(account: Account, { file, ...options }: ImportOptions & { file: File[] }) {
			const files = await Promise.all(
				file.map(async each => ({
					// React Native sends a file's name percent-encoded.
					path: unescape(each.name),
					bytes: new Uint8Array(await each.arrayBuffer())
				}))
			)
			return new Encoded(await run('preview', { ...options, account, files }))
		},

		async apply(account: Account, id: string, decisions?: ImportDecisions | null) {
			const applied = await run('apply', { ...decisions, account, id })
			await arrivals.review(await readAccountByEmail(db, account.email))
			return applied
		},

		undo: (userId: string, id: string) => run('undo', { userId, id }),

		list: async (userId: string) => ({ imports: await listImports(db, userId) }),

		async export(account: Account, format: ExportFormat) {
			const bytes = await run('export', { account, format })
			return new Encoded(bytes, EXPORT_TYPES[format], exportName(toDay(now()), format))
		},

		jobs,
		close: () => threads.destroy()
	}
}
