import { afterAll, expect, test } from 'vitest'
import { expectMementoWithBadge } from '../support/halfRememberedFilm.ts'
import { copyRealCatalogue } from '../support/realCatalogue.ts'
import { startTestServer } from '../support/server.ts'

const { environment, remove } = await copyRealCatalogue()
const server = await startTestServer({ environment })
afterAll(() => server.close().then(remove))
await server.features.language.getLibrary()
const person = await server.signIn({ country: 'US' })

test('acceptance check 8, on the real catalogue alone and with no model', () =>
	expectMementoWithBadge(person))

test.each([
	['up', 'Up'],
	['shawshenk redemtion', 'The Shawshank Redemption'],
	['LES MISERABLES', 'Les Misérables'],
	['chemistry teacher makes drugs', 'Breaking Bad']
])('“%s” finds %s first among 66,000 works', async (text, title) => {
	expect((await person.post('/v1/search', { text })).results[0].work.title).toBe(title)
})

test('“nothing scary” brings ten imported films and no horror', async () => {
	const text = 'Awful day, I need something warm, nothing scary.'
	const { results } = await person.post('/v1/mood', { text, medium: 'film' })
	expect(results).toHaveLength(10)
	expect(results[0].work.tones).toContain('warm')
	expect(results.flatMap(({ work }) => work.genres)).not.toContain('horror')
})
