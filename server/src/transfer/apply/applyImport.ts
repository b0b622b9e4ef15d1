import type { ImportDecisions } from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import { withAccount } from '../../accounts/users.ts'
import { catalogueVersion } from '../../catalogue/works.ts'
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
import { prepareChanges, type Importing } from './changes.ts'

const readPlan = async (db: Database, { id, account, now }: Importing) => {
	const preview = await db
		.selectFrom('importPreviews')
		.select('plan')
		.where(row => row.and({ id, userId: account.id }))
		.where('createdAt', '>', now - PREVIEW_LIFETIME)
		.executeTakeFirst()
	if (!preview) return undefined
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
const notYetWaiting = async (db: Database, userId: string, entries: Entry[]) => {
	const imports = await importsOf(db, userId).select('waitingEntries').execute()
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

/** Changes with all that an import is worked out from. */
const readStamp = async (db: Database, userId: string) =>
	JSON.stringify([
		await catalogueVersion(db),
		await db.selectFrom('dnaSnapshots').select('revision').where('userId', '=', userId).execute(),
		await importsOf(db, userId).select(['id', 'catalogueVersion']).execute()
	])

export const applyImport = async (
	db: Database,
	now: number,
	{ account, id, choices, keepProfile }: ImportDecisions & { account: Account; id: string }
) => {
	const userId = account.id
	const readApplied = async (reader: Database) => {
		const summary = importsOf(reader, userId).select(SUMMARY).where('id', '=', id)
		return presentImport(await summary.executeTakeFirstOrThrow(unknownImport))
	}

	const plan = await readPlan(db, { id, account, now })
	if (!plan) return readApplied(db)
	const { chosen, left } = decide(plan, choices)
	const workOut = async (reader: Database) => ({
		stamp: await readStamp(reader, userId),
		waiting: await notYetWaiting(reader, userId, left),
		changes: await prepareChanges(reader, { id, account, now }, [...plan.matched, ...chosen])
	})
	// On SQLite everyone's writes wait for a transaction, so the slow part comes before it.
	const early = await workOut(db)

	return withAccount(db, userId, async (transaction, locked) => {
		const taken = await transaction
			.deleteFrom('importPreviews')
			.where('id', '=', id)
			.returning('id')
			.executeTakeFirst()
		if (!taken) return readApplied(transaction)

		const isCurrent = early.stamp === (await readStamp(transaction, userId))
		const { waiting, changes } = isCurrent ? early : await workOut(transaction)
		await changes.write(transaction)
		const restoration =
			plan.belongings &&
			(await restoreBelongings(
				transaction,
				{ id, account: locked, now },
				plan.belongings,
				keepProfile
			))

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
		return readApplied(transaction)
	})
}
