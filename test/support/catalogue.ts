import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import {
	importCatalogue,
	type ImportOptions
} from '@tercet/server/catalogue/import/importCatalogue.ts'
import type { CatalogueWork } from '@tercet/server/catalogue/work.ts'
import { allWorks } from '@tercet/server/catalogue/works.ts'
import type { Database } from '@tercet/server/platform/database/connect.ts'
import Papa from 'papaparse'
import { expect, onTestFinished } from 'vitest'
import { openTestPlatform } from './platform.ts'

export const jsonLines = (lines: object[]) =>
	lines.map(line => `${JSON.stringify(line)}\n`).join('')

export const csv = (rows: object[]) => `${Papa.unparse(rows)}\r\n`

export const listWorks = async (db: Database) => {
	const works: CatalogueWork[] = []
	for await (const work of allWorks(db)) works.push(work)
	return works
}

export const PLOT =
	'The keeper of a remote lighthouse finds a stranger on the rocks and hides her from the men who come looking.'

/** A row in JustWatch's layout. */
export const listedFilm = (number: number, cells: object = {}) => ({
	id: `tm${number}`,
	title: `Harbour ${number}`,
	type: 'MOVIE',
	description: PLOT,
	release_year: 2001,
	runtime: 100,
	genres: "['thriller']",
	imdb_id: `tt${9_000_000 + number}`,
	imdb_score: 7.3,
	imdb_votes: '41234.0',
	...cells
})

/** An empty catalogue with a folder for its files. It closes when the test ends. */
export const openTestCatalogue = async () => {
	const platform = await openTestPlatform()
	onTestFinished(platform.close)
	const folder = join(platform.storage.folder, 'files')
	await mkdir(folder)
	platform.settings.TERCET_CATALOGUE_DIR = folder

	const write = async (name: string, content: string | Buffer) => {
		await writeFile(join(folder, name), content)
		return join(folder, name)
	}

	return {
		...platform,
		folder,
		write,
		works: () => listWorks(platform.db),

		async work(title: string) {
			const found = (await listWorks(platform.db)).filter(work => work.title === title)
			expect(found).toHaveLength(1)
			return found[0]
		},

		async import(files: Record<string, string | Buffer>) {
			const paths = await Promise.all(Object.entries(files).map(file => write(...file)))
			return importCatalogue(platform, paths)
		},

		/** Imports one file through a manifest, which stays in the folder. */
		async importListed(source: object, content: string | Buffer, options?: ImportOptions) {
			const entry = { file: 'titles.csv', ...source }
			await write(entry.file, content)
			const manifest = await write('manifest.json', JSON.stringify({ sources: [entry] }))
			return (await importCatalogue(platform, [manifest], options)).files[0]
		}
	}
}
