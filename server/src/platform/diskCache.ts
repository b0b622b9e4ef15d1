import { readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Deserializer, Serializer } from 'node:v8'
import { codeStamp } from '../installation.ts'
import { withDraft } from './drafts.ts'
import type { Platform } from './platform.ts'
import type { Settings } from './settings.ts'

interface CacheHeader {
	codeVersion: string
	version: string
}

const getCachePath = (settings: Settings, name: string) =>
	join(settings.TERCET_DATA_DIR, `${name}.cache`)

// Node's own `deserialize` copies most typed arrays, yet keeps the whole file in memory for the rest.
const serializeEntry = (version: string, value: unknown) => {
	const serializer = new Serializer()
	serializer.writeHeader()
	serializer.writeValue({ codeVersion: codeStamp(), version } satisfies CacheHeader)
	serializer.writeValue(value)
	return serializer.releaseBuffer()
}

const deserializeEntry = (bytes: Buffer, expectedVersion?: string): unknown => {
	const deserializer = new Deserializer(bytes)
	deserializer.readHeader()
	const { codeVersion, version } = deserializer.readValue() as CacheHeader
	const isValid = codeVersion === codeStamp() && version === (expectedVersion ?? version)
	return isValid ? deserializer.readValue() : undefined
}

/** Returns undefined on a cache miss. Without a `version`, a value of any version is a hit. */
export const readDiskCache = <Value>(settings: Settings, name: string, version?: string) =>
	readFile(getCachePath(settings, name))
		.then(bytes => deserializeEntry(bytes, version) as Value | undefined)
		.catch(() => undefined)

/** Caches the result of `build` for the next start. Losing the file only costs the build time. */
export const withDiskCache = async <Value>(
	{ settings, log }: Pick<Platform, 'settings' | 'log'>,
	{ name, version }: { name: string; version: string },
	build: () => Promise<Value>
) => {
	const cachedValue = await readDiskCache<Value>(settings, name, version)
	if (cachedValue) return cachedValue

	const value = await build()
	await withDraft(settings.TERCET_DATA_DIR, async temporaryPath => {
		await writeFile(temporaryPath, serializeEntry(version, value), { flush: true })
		await rename(temporaryPath, getCachePath(settings, name))
	}).catch((err: unknown) => log.warn({ err, cache: name }, 'cache not saved'))
	return value
}
