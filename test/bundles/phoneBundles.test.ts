import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { bundleFor, HERMESC, reactNative, ROOT, runInApp } from '../support/phoneBuild.ts'

const HERMES_MAGIC = 'c61fbc03c103191f'
const COLD_BUILD_MS = 600_000

// Node and Chromium have all of these, so no other test would notice one.
const MISSING_ON_PHONES = [
	/\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+/,
	/\.(formatRange|formatRangeToParts|toSorted|isWellFormed|toWellFormed|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)\(/,
	/\b(notation|compactDisplay|signDisplay):/,
	/\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|take|drop|toArray)\(/,
	/\b(Array\.fromAsync|AbortSignal\.(timeout|any)|URL\.(canParse|parse)|RegExp\.escape|Promise\.try)\b/,
	/\b(structuredClone\(|crypto\.(randomUUID|subtle)|Temporal\.|new (TextDecoder|FinalizationRegistry|ReadableStream))/
]

const folder = mkdtempSync(join(tmpdir(), 'tercet-bundles-'))
afterAll(() => rmSync(folder, { recursive: true }))

describe.each(['android', 'ios'])('the %s release', platform => {
	const bundle = join(folder, `${platform}.js`)
	let sources: string[]

	beforeAll(async () => {
		await bundleFor(platform, bundle)
		sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(path =>
			relative(ROOT, path)
		)
	}, COLD_BUILD_MS)

	test('compiles to Hermes bytecode', { timeout: COLD_BUILD_MS }, async () => {
		// The optimiser accepts the same programs, and takes most of the time.
		await runInApp(HERMESC, ['-O0', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle])
		expect(readFileSync(`${bundle}.hbc`).toString('hex', 0, 8)).toBe(HERMES_MAGIC)
	})

	test('holds the app and the contract, and nothing meant for development or a browser', () => {
		expect(sources).toEqual(expect.arrayContaining(['app/src/App.tsx', 'contract/src/index.ts']))
		expect(
			sources.filter(path =>
				/^(dev|test|bench|server|app\/(test|web))\/|^app\/src\/.*\.web\./.test(path)
			)
		).toEqual([])
	})

	const findInOurSource = patterns =>
		sources
			.filter(path => /^(app|contract)\/src\//.test(path))
			.flatMap(path => {
				const source = readFileSync(join(ROOT, path), 'utf8')
				return patterns.flatMap(each => each.exec(source)?.[0] ?? []).map(use => `${path}: ${use}`)
			})

	test('uses nothing of ours that Hermes lacks', () => {
		expect(findInOurSource(MISSING_ON_PHONES)).toEqual([])
	})

	test('names no host, and makes its requests in one place', () => {
		expect(findInOurSource([/https?:\/\/\w[\w.-]*/])).toEqual([])
		expect(findInOurSource([/\bfetch\(|XMLHttpRequest|WebSocket|from 'axios'/])).toEqual([
			"app/src/store/request.ts: from 'axios'"
		])
	})

	test('gets its native bindings from codegen', async () => {
		const output = join(folder, platform)
		await reactNative('codegen', `--platform=${platform}`, `--outputPath=${output}`)
		const generated = readdirSync(output, { recursive: true }).join()
		for (const library of [/rnsvg/i, /rnscreens/i, /bootsplash/i, /keychain/i])
			expect(generated).toMatch(library)
	})
})
