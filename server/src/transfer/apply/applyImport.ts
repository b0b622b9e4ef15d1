import type { ImportDecisions } from '@tercet/contract'
import { withAccount } from '../../accounts/users.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { Refusal } from '../../platform/refusal.ts'
import type { Entry, MarkedWork } from '../entry.ts'
import {
	importsOf,
	presentImport,
	PREVIEW_LIFETIME,
	SUMMARY,
	unknownImport
} from '../importRows.ts'
import type { ImportPlan } from '../plan.ts'
import { MOST_ROWS } from '../read/readHistory.ts'
import { restoreBelongings } from './belongings.ts'
import { writeChanges } from './changes.ts'

const takePlan = async (transaction: Database, userId: string, id: string, now: number) => {
	const preview = await transaction
		.deleteFrom('importPreviews')
		.where(row => row.and({ id, userId }))
		.where('createdAt', '>', now - PREVIEW_LIFETIME)
		.returning('plan')
		.executeTakeFirstOrThrow(unknownImport)
	const plan = fromJson(preview.plan)
	if (plan.awaitsProfile) {
		const detail = 'The file holds several profiles. Send it again, naming one as the profile.'
		throw new Refusal(409, 'profile-needed', detail)
	}
	return plan
}

const decide = ({ unmatched }: ImportPlan, choices: ImportDecisions['choices'] = {}) => {
	const chosen = Object.entries(choices).map(([key, workId]): MarkedWork => {
		const entry = unmatched[Number(key)]
		if (entry?.choiceIds.includes(workId)) return { workId, marks: entry.marks }
		throw new Refusal(400, 'unknown-choice', 'Choose among the works that the preview offered.')
	})
	const left = unmatched.flatMap(({ clue, marks }, key) => (choices[key] ? [] : { clue, marks }))
	return { chosen, left }
}

const signsOf = ({ clue, marks }: Entry) => {
	const { medium, externalIds, title, year, creators } = clue
	return marks.map(({ kind }) => [medium, externalIds, title, year, creators, kind].join('\n'))
}

/** Leaves out what an earlier import is already waiting for. */
const notYetWaiting = async (transaction: Database, userId: string, entries: Entry[]) => {
	const imports = await importsOf(transaction, userId).select('waitingEntries').execute()
	const waiting = imports.flatMap(({ waitingEntries }) => fromJson(waitingEntries))
	const signs = new Set(waiting.flatMap(signsOf))
	const fresh = entries.filter(entry => signsOf(entry).some(sign => !signs.has(sign)))
	if (waiting.length + fresh.length > MOST_ROWS) {
		const limit = MOST_ROWS.toLocaleString('en')
		const detail = `At most ${limit} titles can wait for the catalogue. Undo an earlier import first.`
		throw new Refusal(409, 'too-many-waiting', detail)
	}
	return fresh
}

export const applyImport = (
	db: Database,
	now: number,
	{ userId, id, choices, keepProfile }: ImportDecisions & { userId: string; id: string }
) =>
	withAccount(db, userId, async (transaction, account) => {
		const summary = importsOf(transaction, userId).select(SUMMARY).where('id', '=', id)
		const earlier = await summary.executeTakeFirst()
		if (earlier) return presentImport(earlier)

		const plan = await takePlan(transaction, userId, id, now)
		const { chosen, left } = decide(plan, choices)
		const waiting = await notYetWaiting(transaction, userId, left)
		const importing = { id, account, now }
		const changes = await writeChanges(transaction, importing, [...plan.matched, ...chosen])
		const restoration =
			plan.belongings &&
			(await restoreBelongings(transaction, importing, plan.belongings, keepProfile))

		await transaction
			.insertInto('imports')
			.values({
				id,
				userId,
				sources: toJson(plan.sources),
				appliedAt: now,
				added: changes.added,
				waiting: waiting.length,
				catalogueVersion: plan.catalogueVersion,
				restoration: restoration ? toJson(restoration) : null,
				overwritten: toJson(changes.overwritten),
				waitingEntries: toJson(waiting)
			})
			.execute()
		return presentImport(await summary.executeTakeFirstOrThrow())
	})
