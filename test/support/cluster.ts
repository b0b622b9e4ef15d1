import { execFile, execFileSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { steadyPort } from './site.ts'

// Debian keeps these programs off the PATH.
const DEBIAN = '/usr/lib/postgresql'
const BIN = existsSync(DEBIAN) ? join(DEBIAN, String(Math.max(...readdirSync(DEBIAN))), 'bin') : ''

const idOfPostgres = flag => Number(execFileSync('id', [flag, 'postgres']))

/** A PostgreSQL of the test's own, which it may stop and start. */
export const startCluster = async () => {
	const folder = await mkdtemp(join(tmpdir(), 'tercet-cluster-'))
	// PostgreSQL refuses to run as root.
	const owner = process.getuid() === 0 && { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') }
	if (owner) await chown(folder, owner.uid, owner.gid)
	const run = (program, ...words) =>
		promisify(execFile)(join(BIN, program), ['-D', 'data', ...words], { cwd: folder, ...owner })

	const port = await steadyPort()
	const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off`
	const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start')
	const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', '-m', mode, 'stop')

	await run('initdb', '-U', 'tercet', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync')
	await start()

	return {
		environment: {
			DATABASE_URL: `postgres://tercet@127.0.0.1:${port}/postgres`,
			TERCET_SECRET: 'shared by the processes of one test'
		},
		start,
		stop,
		async remove() {
			await Promise.allSettled([stop('immediate')])
			await rm(folder, { recursive: true })
		}
	}
}
