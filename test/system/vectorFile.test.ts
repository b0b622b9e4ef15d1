import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterEach, expect, test } from 'vitest'
import { closeSites, openSite } from '../support/site.ts'
import { spawnTercet } from '../support/tercet.ts'
import { inventWork } from '../support/works.ts'

const VALID_VECTORS = 'lighthouse 1 0 0\nteapot 1 0.1 0\nviolin 0 1 0\ndesert 0 0 1\n'
const TRUNCATED_VECTORS = VALID_VECTORS.slice(0, 25)
const work = inventWork('film', 'Far Lantern', { keywords: ['lighthouse'] })

afterEach(closeSites)

const openSiteWithTruncatedVectors = async () => {
	const site = await openSite({ works: [work] })
	const writeVectors = content => writeFile(join(site.folder, 'vectors.txt'), content)
	await writeVectors(TRUNCATED_VECTORS)
	return { site, writeVectors, settings: { ...site.settings, TERCET_MODEL: site.folder } }
}

const getSearchMode = async server => (await server.stranger.get('/health')).search

const searchTitles = async (server, text) => {
	const user = await server.signIn()
	const { results } = await user.post('/v1/search', { text })
	return results.map(result => result.work.title)
}

test('catalogue index names the invalid line of a truncated vector file', async () => {
	const { settings } = await openSiteWithTruncatedVectors()
	expect(await spawnTercet(settings, ['catalogue', 'index']).ended).toMatchObject({
		code: 1,
		stderr: expect.stringContaining('Line 2 of')
	})
})

test('the server falls back to lexical search while the vector file is truncated', async () => {
	const { site, settings } = await openSiteWithTruncatedVectors()
	const server = await site.serve(settings)
	await server.logged(/The embedding model .* failed to load/)

	expect(await getSearchMode(server)).toBe('lexical')
	expect(await searchTitles(server, 'lighthouse')).toEqual([work.title])
})

test('the server uses a repaired vector file without a restart', async () => {
	const { site, settings, writeVectors } = await openSiteWithTruncatedVectors()
	const server = await site.serve(settings)
	await server.logged(/The embedding model .* failed to load/)

	await writeVectors(VALID_VECTORS)
	await expect.poll(() => getSearchMode(server)).toBe('hybrid')
	expect(await searchTitles(server, 'teapot')).toEqual([work.title])
})
