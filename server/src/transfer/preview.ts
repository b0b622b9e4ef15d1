import { randomUUID } from 'node:crypto'
import {
	InteractionKind,
	type ImportOptions,
	type ImportPreview,
	type UnmatchedTitle,
	type Work
} from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import { withAccount } from '../accounts/users.ts'
import { readServiceDirectory } from '../availability/directory.ts'
import { presentWork } from '../catalogue/presentWork.ts'
import type { CatalogueWork } from '../catalogue/work.ts'
import { catalogueVersion } from '../catalogue/works.ts'
import { toJson } from '../platform/database/columns.ts'
import type { Database } from '../platform/database/connect.ts'
import { findBelongings } from './apply/belongings.ts'
import { planChanges } from './apply/changes.ts'
import { marksFor, mergeBy, mergeByWork, type Entry, type Mark, type MarkedWork } from './entry.ts'
import { matchEntries } from './match/matchEntries.ts'
import type { ImportPlan } from './plan.ts'
import type { UploadedFile } from './read/archive.ts'
import { readHistory } from './read/readHistory.ts'
import type { TransferTables } from './tables.ts'

const EARLIER_PREVIEWS_KEPT = 9

const kindsOf = (marks: Mark[]) =>
	InteractionKind.options.filter(kind => marks.some(mark => mark.kind === kind))

const sortEntries = async (db: Database, account: Account, entries: Entry[]) => {
	const directory = await readServiceDirectory(db)
	const works = new Map<string, Work>()
	const keep = (work: CatalogueWork) => {
		if (!works.has(work.id)) works.set(work.id, presentWork(work, account, directory))
		return work.id
	}

	const matched: MarkedWork[] = []
	const unmatched: (ImportPlan['unmatched'][number] & { title: string })[] = []
	for await (const [{ clue, marks }, { work, choices, heading }] of matchEntries(db, entries)) {
		if (work) matched.push({ workId: keep(work), marks: marksFor(work, marks) })
		else unmatched.push({ clue, marks, choiceIds: choices.map(keep), title: heading ?? clue.title })
	}
	return {
		works,
		matched: mergeByWork(matched),
		unmatched: mergeBy(unmatched, ({ clue, title }) => JSON.stringify({ ...clue, title }))
	}
}

const storePreview = (db: Database, preview: TransferTables['importPreviews']) =>
	withAccount(db, preview.userId, async transaction => {
		const { userId } = preview
		const kept = transaction
			.selectFrom('importPreviews')
			.select('id')
			.where('userId', '=', userId)
			.orderBy('createdAt', 'desc')
			.limit(EARLIER_PREVIEWS_KEPT)
		await transaction
			.deleteFrom('importPreviews')
			.where('userId', '=', userId)
			.where('id', 'not in', kept)
			.execute()
		await transaction.insertInto('importPreviews').values(preview).execute()
	})

interface Upload extends ImportOptions {
	account: Account
	files: UploadedFile[]
}

/** Reads and matches an upload, and keeps only the outcome, where any server can apply it. */
export const previewImport = async (
	db: Database,
	now: number,
	{ account, files, limit, ...options }: Upload
): Promise<ImportPreview> => {
	const { entries, exported, ...told } = await readHistory(files, { ...account, ...options, now })
	const version = await catalogueVersion(db)
	const { works, matched, unmatched } = await sortEntries(db, account, entries)
	// An account's own export can hold nothing newer than the account does.
	const isFromElsewhere = exported && exported.account.id !== account.id
	const belongings = isFromElsewhere ? await findBelongings(db, exported) : undefined

	const id = randomUUID()
	const plan = { sources: told.sources, catalogueVersion: version, matched, unmatched, belongings }
	const awaitsProfile = told.profiles.length > 0 && !told.profile
	await storePreview(db, {
		id,
		userId: account.id,
		createdAt: now,
		plan: toJson<ImportPlan>({ ...plan, awaitsProfile })
	})

	const { added } = await planChanges(db, { id, account, now }, matched)
	const titles = unmatched.map(({ clue, title, marks, choiceIds }, key): UnmatchedTitle => ({
		key,
		title,
		year: clue.year ?? null,
		creator: clue.creators?.[0] ?? null,
		kinds: kindsOf(marks),
		reason: choiceIds.length > 0 ? 'ambiguous' : 'not-in-catalogue',
		choices: choiceIds.flatMap(workId => works.get(workId) ?? [])
	}))
	const ambiguous = titles.filter(({ reason }) => reason === 'ambiguous')
	const missing = titles.filter(({ reason }) => reason !== 'ambiguous')

	return {
		...told,
		id,
		restoresProfile: Boolean(belongings),
		counts: {
			matched: matched.length,
			known: matched.length - added,
			ambiguous: ambiguous.length,
			missing: missing.length
		},
		matched: matched.slice(0, limit).flatMap(({ workId, marks }) => {
			const work = works.get(workId)
			return work ? { work, kinds: kindsOf(marks) } : []
		}),
		unmatched: [...ambiguous.slice(0, limit), ...missing.slice(0, limit)]
	}
}
