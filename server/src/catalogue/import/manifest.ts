import { readFile, stat } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import { Country, OfferType, ServiceId, StorableText } from '@tercet/contract'
import JSON5 from 'json5'
import { z } from 'zod'
import { decodeText } from '../../platform/files/text.ts'
import { Refusal } from '../../platform/refusal.ts'
import { describeError } from './report.ts'
import { inAnyCase, TypedDay } from './typedValues.ts'

const LARGEST_MANIFEST_BYTES = 1_000_000

const SourceFile = z
	.object({
		file: StorableText.min(1),
		source: StorableText.min(1).max(100).optional(),
		asOf: TypedDay.optional(),
		service: inAnyCase(ServiceId).optional(),
		country: Country.optional(),
		type: inAnyCase(OfferType).optional(),
		skipCountries: z.array(Country).optional()
	})
	.refine(({ service, asOf }) => !service || asOf, {
		path: ['asOf'],
		error: 'A service’s catalogue needs its date.'
	})
	// A misspelt `service` would otherwise import the works and silently drop their availability.
	.refine(
		({ service, country, type, skipCountries }) => service ?? !(country ?? type ?? skipCountries),
		{
			path: ['service'],
			error: 'It is required with country, type or skipCountries.'
		}
	)

/** A data file, with what a manifest says about it. */
export type SourceFile = z.infer<typeof SourceFile>

/** A file that is a service's whole catalogue on its date. */
export type ServiceFile = SourceFile & { service: string; asOf: string }

export const isServiceFile = (source: SourceFile): source is ServiceFile => Boolean(source.service)

const Manifest = z.object({ sources: z.array(SourceFile) })

/** The files that a manifest lists, or nothing if the file at this path is not a manifest. */
export const readManifest = async (path: string): Promise<SourceFile[] | undefined> => {
	if (!/\.json$/i.test(path) || (await stat(path)).size > LARGEST_MANIFEST_BYTES) return undefined
	const text = decodeText(await readFile(path))
	if (/^\s*\[|"externalId"\s*:/.test(text)) return undefined
	try {
		const { sources } = Manifest.parse(JSON5.parse(text))
		return sources.map(source => ({ ...source, file: resolve(dirname(path), source.file) }))
	} catch (error) {
		throw new Refusal(400, 'bad_manifest', `The manifest is not valid. ${describeError(error)}`)
	}
}
