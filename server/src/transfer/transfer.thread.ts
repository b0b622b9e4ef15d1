import { connect, type Database } from '../platform/database/connect.ts'
import { asOutage } from '../platform/outages.ts'
import { Refusal } from '../platform/refusal.ts'
import type { Settings } from '../platform/settings.ts'
import { TASKS, type Outcome, type Tasks } from './tasks.ts'

interface Request {
	settings: Settings
	now: number
	task: keyof Tasks
	input: unknown
}

const runTask = async ({ settings, now, task, input }: Request): Promise<Outcome<unknown>> => {
	const db = connect(settings)
	try {
		const run = TASKS[task] as (db: Database, now: number, input: unknown) => Promise<unknown>
		return { result: await run(db, now, input) }
	} catch (error) {
		const refusal = error instanceof Refusal ? error : asOutage(error)
		if (!refusal) throw error
		return { refusal: { status: refusal.status, code: refusal.code, message: refusal.message } }
	} finally {
		await db.destroy()
	}
}

export default runTask
