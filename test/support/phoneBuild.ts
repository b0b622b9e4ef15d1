import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const ROOT = join(import.meta.dirname, '../..')
export const APP = join(ROOT, 'app')

export const readInApp = (path: string) => readFileSync(join(APP, path), 'utf8')

export const runInApp = (program: string, args: string[], env = {}) =>
	promisify(execFile)(program, args, {
		cwd: APP,
		// Vitest sets NODE_ENV to "test", in which some Babel plugins turn themselves off.
		env: { ...process.env, NODE_ENV: 'production', ...env },
		maxBuffer: Infinity
	})

export const reactNative = (...args: string[]) =>
	runInApp(process.execPath, [join(ROOT, 'node_modules/react-native/cli.js'), ...args])

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
	darwin: 'osx-bin',
	win32: 'win64-bin'
}

export const HERMESC = join(
	ROOT,
	'node_modules/hermes-compiler/hermesc',
	HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
	'hermesc'
)

/** A release bundle and its source map, as in Gradle and Xcode, which leave minifying to Hermes. */
export const bundleFor = (platform: string, output: string) =>
	reactNative(
		'bundle',
		`--platform=${platform}`,
		'--entry-file=index.js',
		'--dev=false',
		'--minify=false',
		`--bundle-output=${output}`,
		`--sourcemap-output=${output}.map`
	)
