// Real installs from the registry, with every install script on. They skip one thing: the SQLite
// driver is handed the binary that this checkout has, in place of downloading or compiling one.
import { execFile } from 'node:child_process'
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { MINUTE } from '@tercet/server/platform/clock.ts'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import manifest from '../../package.json' with { type: 'json' }
import { closeSites, complaintsOf, openSite } from '../support/site.ts'

const CHECKOUT = join(import.meta.dirname, '../..')
const SHIPPED = /^(package\.json|README\.md|LICENSE|(app|server)(\/(bin|data|dist)(\/.*)?)?)$/

vi.setConfig({ testTimeout: 20 * MINUTE })

const scratch = await mkdtemp(join(tmpdir(), 'tercet-packaging-'))
const inScratch = (...names) => join(scratch, ...names)

// `npm run` exports this checkout's .npmrc, which someone who installs Tercet does not have.
const OF_THIS_CHECKOUT = /^(NODE_ENV|npm_config_(local_prefix|allow_scripts))$/i
const env = {
	...Object.fromEntries(
		Object.entries(process.env).filter(([name]) => !OF_THIS_CHECKOUT.test(name))
	),
	npm_config_better_sqlite3_local_prebuilds: scratch,
	npm_config_prefer_offline: 'true',
	npm_config_audit: 'false'
}

const run = (folder, program, ...words) => promisify(execFile)(program, words, { cwd: folder, env })

beforeAll(async () => {
	const git = (...words) =>
		run(CHECKOUT, 'git', `--git-dir=${inScratch('git')}`, '--work-tree=.', ...words)
	await run(scratch, 'git', 'init', '--bare', 'git')
	await git('add', '--all')
	await git('-c', 'user.name=Test', '-c', 'user.email=test@tercet.example', 'commit', '-qm', 'All')

	const { platform, arch, versions } = process
	const driver = `better-sqlite3-v${manifest.dependencies['better-sqlite3']}`
	const prebuild = inScratch(`${driver}-node-v${versions.modules}-${platform}-${arch}.tar.gz`)
	const built = join(CHECKOUT, 'node_modules/better-sqlite3')
	await run(built, 'tar', '-czf', prebuild, 'build/Release/better_sqlite3.node')
})

afterAll(async () => {
	await closeSites()
	await rm(scratch, { recursive: true })
})

/** Packs a copy that holds the checkout's build. Installing from git is what runs `prepare`. */
const packTarball = async () => {
	await run(scratch, 'git', 'clone', 'git', 'copy')
	for (const built of ['server/dist', 'app/dist']) {
		await cp(join(CHECKOUT, built), inScratch('copy', built), { recursive: true })
	}
	await run(inScratch('copy'), 'npm', 'pkg', 'delete', 'scripts.prepare')
	await run(inScratch('copy'), 'npm', 'pack')
	return inScratch('copy', `tercet-${manifest.version}.tgz`)
}

test.each([
	['a tarball', packTarball],
	['a git URL', () => `git+file://${inScratch('git')}`]
])('installed from %s, it serves a bulletin and the app', async (name, makeSource) => {
	const home = inScratch(`from ${name}`)
	await mkdir(home)
	await writeFile(join(home, 'package.json'), '{}')
	await run(home, 'npm', 'install', await makeSource())

	const installed = join(home, 'node_modules/tercet')
	const files = await readdir(installed, { recursive: true })
	expect(files.filter(file => !SHIPPED.test(file))).toEqual([])
	for (const file of files.filter(file => /\.(js|html)$/.test(file))) {
		const code = await readFile(join(installed, file), 'utf8')
		expect(
			code.match(/@tercet\/(dev|test)|\/\/ \.\.\/(dev|test|bench)\/|maildev/g),
			file
		).toBeNull()
	}

	const site = await openSite()
	const server = await site.serve({}, [join(home, 'node_modules/.bin/tercet')])
	const person = await server.signIn()
	const { entries } = await person.get('/v1/bulletin')
	expect(entries.map(({ medium }) => medium)).toEqual(['film', 'series', 'book'])
	expect((await person.get('/v1/me/export')).picks).toHaveLength(3)

	const [script] = /\/assets\/[^"]+\.js/.exec(await server.stranger.get('/'))
	expect((await server.stranger.send('GET', script)).headers.get('content-type')).toMatch(/script/)
	await server.stop()
	expect(complaintsOf(server)).toEqual([])
})
