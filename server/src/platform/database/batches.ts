import { batchesOf } from '../lists.ts'

const ITEMS_PER_STATEMENT = 500

/** Runs a query over any number of items, none included, within the engines' parameter limits. */
export const queryInBatches = async <Item, Row>(
	items: readonly Item[],
	query: (batch: Item[]) => { execute: () => Promise<Row[]> }
) => {
	const results: Row[][] = []
	for (const batch of batchesOf(items, ITEMS_PER_STATEMENT)) {
		results.push(await query(batch).execute())
	}
	return results.flat()
}
