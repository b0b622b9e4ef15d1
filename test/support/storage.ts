import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

const administer = async (statement: string) => {
	const url = process.env.TERCET_TEST_DATABASE_URL
	if (!url) throw new Error('Set TERCET_TEST_DATABASE_URL to a PostgreSQL that tests may write to.')
	const client = new pg.Client(url)
	await client.connect()
	await client.query(statement).finally(() => client.end())
	return url
}

/** An empty data folder and database, as the settings that lead a server to them. */
export const createStorage = async (engine = process.env.TERCET_TEST_ENGINE) => {
	const folder = await mkdtemp(join(tmpdir(), 'tercet-'))
	const environment: Record<string, string> = { TERCET_DATA_DIR: folder }
	const database = `tercet_${randomBytes(8).toString('hex')}`
	if (engine === 'postgres') {
		const url = new URL(await administer(`create database ${database}`))
		url.pathname = database
		environment.DATABASE_URL = url.href
		environment.TERCET_SECRET = randomBytes(32).toString('hex')
	}
	const remove = async () => {
		if (engine === 'postgres') await administer(`drop database ${database} with (force)`)
		await rm(folder, { recursive: true, force: true })
	}
	return { folder, environment, remove }
}
