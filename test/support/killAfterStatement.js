// Loaded into a real `tercet` with `node --import`. It sends the process SIGKILL once KILL_COUNT
// statements that match KILL_AFTER have run, so that a kill lands at the same spot on any machine.
import { isMainThread } from 'node:worker_threads'
import Sqlite from 'better-sqlite3'
import pg from 'pg'

const pattern = new RegExp(process.env.KILL_AFTER)
let matched = 0

const watch = (prototype, method, textOf) => {
	const run = prototype[method]
	prototype[method] = function (...values) {
		if (matched >= Number(process.env.KILL_COUNT)) process.kill(process.pid, 'SIGKILL')
		if (pattern.test(textOf(this, ...values))) matched += 1
		return run.apply(this, values)
	}
}

const statement = Object.getPrototypeOf(new Sqlite(':memory:').prepare('select 1'))
for (const method of ['run', 'all']) watch(statement, method, ({ source }) => source)
watch(pg.Client.prototype, 'query', (_, query) => query.text ?? query)

if (isMainThread) process.on('exit', () => console.log(`Statements matched: ${matched}`))
