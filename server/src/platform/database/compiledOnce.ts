import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely'
import { isPostgres, type Database } from './connect.ts'

class Slot {
	constructor(readonly position: number) {}
}

/** Stands for one of a query's values while the query is built. */
export type Given<Value = string> = RawBuilder<Value>

/** For the queries that run most: building one takes longer than SQLite takes to answer it. */
export const compiledOnce = <Values extends unknown[], Row>(
	build: (db: Database, ...slots: { [At in keyof Values]: Given<Values[At]> }) => Compilable<Row>
) => {
	const byShape = new Map<string, CompiledQuery<Row>>()
	return async (db: Database, ...values: Values) => {
		const shape = `${isPostgres(db) ? 'postgres' : 'sqlite'} ${values.length}`
		let query = byShape.get(shape)
		if (!query) {
			const slots = values.map((_, position) => sql.val(new Slot(position)))
			query = build(db, ...(slots as { [At in keyof Values]: Given<Values[At]> })).compile()
			byShape.set(shape, query)
		}
		const parameters = query.parameters.map(each =>
			each instanceof Slot ? values[each.position] : each
		)
		return (await db.executeQuery<Row>({ ...query, parameters })).rows
	}
}
