import { queryInBatches } from '../platform/database/batches.ts'
import type { Database } from '../platform/database/connect.ts'
import { groupBy, unique } from '../platform/lists.ts'
import { idKey, titleKey } from './keys.ts'

const lookUpBy =
	(toKey: (text: string) => string) => async (db: Database, texts: Iterable<string>) => {
		const wanted = unique(texts).map(text => ({ text, key: toKey(text) }))
		const rows = await queryInBatches(unique(wanted.map(({ key }) => key)), keys =>
			db
				.selectFrom('workKeys')
				.innerJoin('works', 'works.id', 'workKeys.workId')
				.select(['key', 'workId'])
				.where('key', 'in', keys)
		)
		const found = groupBy(rows, ({ key }) => key)
		return new Map(
			wanted.map(({ text, key }) => [text, found.get(key)?.map(({ workId }) => workId) ?? []])
		)
	}

/** The ids of the works, in any medium, under each outside id. Either form of an ISBN will do. */
export const findByExternalIds = lookUpBy(idKey)

/** The ids of the works, in any medium, that some source gave each title. */
export const findByTitles = lookUpBy(titleKey)
