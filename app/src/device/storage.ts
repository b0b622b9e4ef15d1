import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { z } from 'zod'

const database = createAsyncStorage('tercet')

// One at a time, so that a slow write can never land on top of a later one.
let last: Promise<unknown> = Promise.resolve()
const inTurn = <T>(operation: () => Promise<T>) => {
	const result = last.then(operation, operation)
	last = result
	return result
}

const keysUnder = async (prefix: string) =>
	(await database.getAllKeys()).filter(key => key.startsWith(prefix))

export const storage = {
	/** A value that is missing, damaged or of another shape reads as undefined. */
	read: async <T>(key: string, shape: z.ZodType<T>) => {
		try {
			return shape.parse(JSON.parse((await inTurn(() => database.getItem(key))) ?? ''))
		} catch {
			return undefined
		}
	},
	write: (key: string, value: unknown) =>
		inTurn(() => database.setItem(key, JSON.stringify(value))),
	/** An unreadable database has no keys, so that the app still starts and signs in. */
	keysUnder: (prefix: string) => inTurn(() => keysUnder(prefix)).catch((): string[] => []),
	remove: (keys: string[]) => inTurn(() => database.removeMany(keys)),
	removeUnder: (prefix: string) => inTurn(async () => database.removeMany(await keysUnder(prefix)))
}
