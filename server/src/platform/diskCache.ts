import { readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Deserializer, Serializer } from 'node:v8'
import { codeStamp } from '../installation.ts'
import { withDraft } from './drafts.ts'
import type { Platform } from './platform.ts'

// Node's own `deserialize` copies most typed arrays, yet keeps the whole file in memory for the rest.
const serialize = (value: unknown) => {
	const writer = new Serializer()
	writer.writeHeader()
	writer.writeValue(value)
	return writer.releaseBuffer()
}

const deserialize = (bytes: Buffer): unknown => {
	const reader = new Deserializer(bytes)
	reader.readHeader()
	return reader.readValue()
}

/** Keeps something slow to build for the next start. Losing the file only costs that time. */
export const keptOnDisk = async <Value>(
	{ settings, log }: Pick<Platform, 'settings' | 'log'>,
	{ name, version }: { name: string; version: string },
	build: () => Promise<Value>
) => {
	const file = join(settings.TERCET_DATA_DIR, `${name}.cache`)
	const key = `${codeStamp()} ${version}`
	const kept = await readFile(file)
		.then(bytes => deserialize(bytes) as { key: string; value: Value })
		.catch(() => undefined)
	if (kept?.key === key) return kept.value

	const value = await build()
	await withDraft(settings.TERCET_DATA_DIR, async draft => {
		await writeFile(draft, serialize({ key, value }), { flush: true })
		await rename(draft, file)
	}).catch((err: unknown) => log.warn({ err, cache: name }, 'cache not saved'))
	return value
}
