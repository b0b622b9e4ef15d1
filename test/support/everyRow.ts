/** All that a database holds, by table, in an order that does not depend on its engine. */
export const readEveryRow = async db => {
	const tables = {}
	for (const { name } of await db.introspection.getTables()) {
		const rows = await db.selectFrom(name).selectAll().execute()
		tables[name] = rows.map(row => JSON.stringify(row)).sort()
	}
	return tables
}
