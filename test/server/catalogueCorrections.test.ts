import { readServiceDirectory } from '@tercet/server/availability/directory.ts'
import { addWork, applyCorrections } from '@tercet/server/catalogue/corrections.ts'
import { readWorks } from '@tercet/server/catalogue/works.ts'
import { expect, test } from 'vitest'
import { csv, listedFilm, openTestCatalogue } from '../support/catalogue.ts'

const open = async () => {
	const catalogue = await openTestCatalogue()
	const importOn = (asOf: string, rows = [listedFilm(1)]) =>
		catalogue.importListed({ service: 'hulu', country: 'US', asOf }, csv(rows))
	await importOn('2026-01-01')
	const [{ id: workId }] = await catalogue.works()
	const read = async (id = workId) => (await readWorks(catalogue.db, [id])).get(id)
	return { ...catalogue, workId, importOn, read }
}

const onHulu = (on: boolean) => ({
	country: 'US',
	serviceId: 'hulu',
	type: 'flatrate' as const,
	on
})

test('a correction outlasts older sources, and yields only where a newer one speaks', async () => {
	const { workId, importOn, read, ...catalogue } = await open()
	const facts = { runtimeMin: 95, year: null, pitch: 'a storm in a lighthouse' }
	await applyCorrections(catalogue, [{ workId, facts, offer: onHulu(false) }])
	await importOn('2026-12-01')
	expect(await read()).toMatchObject({ ...facts, offers: [] })

	catalogue.clock.set('2027-03-01T00:00:00Z')
	await importOn('2027-02-01', [listedFilm(1, { runtime: 97 })])
	expect(await read()).toMatchObject({
		runtimeMin: 97,
		year: 2001,
		pitch: facts.pitch,
		offers: [{ asOf: '2027-02-01' }]
	})
})

test('a retired work stays readable, stays retired and leaves the counts', async () => {
	const { workId, importOn, read, ...catalogue } = await open()
	await applyCorrections(catalogue, [{ workId, facts: { retired: true } }])
	catalogue.clock.set('2027-03-01T00:00:00Z')
	await importOn('2027-02-01')
	expect((await read()).retired).toBe(true)
	expect((await readServiceDirectory(catalogue.db)).US.find(({ id }) => id === 'hulu').films).toBe(
		0
	)
	await applyCorrections(catalogue, [{ workId, facts: { retired: false } }])
	expect((await read()).retired).toBe(false)
})

test('an added work can be completed, and keeps its id when an import finds it', async () => {
	const { importOn, read, ...catalogue } = await open()
	const workId = await addWork(catalogue, {
		medium: 'film',
		title: 'Harbour 2',
		year: 2001,
		genres: ['war']
	})
	expect((await read(workId)).recommendable).toBe(false)
	await applyCorrections(catalogue, [
		{ workId, facts: { summary: 'A siege.' }, offer: onHulu(true) }
	])
	await importOn('2026-12-01')
	await catalogue.import({ 'more.csv': csv([listedFilm(2)]) })
	expect(await read(workId)).toMatchObject({
		id: workId,
		summary: 'A siege.',
		genres: ['war'],
		runtimeMin: 100,
		recommendable: true,
		offers: [{ serviceId: 'hulu', asOf: '2027-01-07' }]
	})

	catalogue.clock.set('2027-03-01T00:00:00Z')
	await importOn('2027-02-01')
	expect((await read(workId)).offers).toEqual([])
})

test('a batch that names an unknown work changes nothing', async () => {
	const { workId, read, ...catalogue } = await open()
	const corrections = [workId, 'missing'].map(id => ({ workId: id, facts: { year: 1999 } }))
	await expect(applyCorrections(catalogue, corrections)).rejects.toMatchObject({ status: 404 })
	expect((await read()).year).toBe(2001)
})
