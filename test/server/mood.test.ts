import { GENRE_IDS, TONE_IDS, type Recommendation } from '@tercet/contract'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWork, inventWorks, offer } from '../support/works.ts'

const film = (title: string, genres: string, tones: string, more = {}) =>
	inventWork('film', title, {
		genres: genres.split(' '),
		tones: tones.split(' '),
		availability: [offer('netflix')],
		...more
	})

const server = await startTestServer({
	environment: { TERCET_SEARCHES_PER_MINUTE: '10000' },
	works: [
		film('Marmalade Street', 'comedy family', 'warm uplifting', { creators: ['Ada Finch'] }),
		film('Plum Season', 'comedy family', 'warm uplifting', { creators: ['Bo Larsen'] }),
		film('Elsewhere', 'comedy', 'warm', { availability: [offer('hulu')] }),
		film('Finch Before', 'drama', 'reflective', { creators: ['Ada Finch'] }),
		film('Larsen Before', 'drama', 'reflective', { creators: ['Bo Larsen'] }),
		film('Hug of the Dead', 'comedy horror', 'warm scary', { keywords: ['zombies'] }),
		film('Shamblers', 'horror', 'scary', { keywords: ['zombies'] }),
		film('The Cellar', 'horror', 'scary eerie'),
		film('Last Letter', 'drama romance', 'sad moving'),
		film('Deep Run', 'war', 'tense', { keywords: ['submarine'] }),
		film('Periscope', 'action', 'exciting', { keywords: ['submarine'] }),
		film('Good Boy', 'adventure', 'exciting', { keywords: ['dog'] }),
		...inventWorks(30, position => ({ tones: [TONE_IDS[position % TONE_IDS.length]] }))
	]
})
afterAll(() => server.close())
const person = await server.signIn()

const ask = (text: string, more = {}, who = person) =>
	who.post('/v1/mood', { text, medium: 'film', ...more })

const titlesOf = ({ results }: { results: Recommendation[] }) =>
	results.map(({ work }) => work.title)

test('gives what is wished for and nothing that is refused, each with a true reason', async () => {
	const reply = await ask('Awful day, I need something warm, nothing scary.')
	expect(reply.understood.tones[0]).toBe('warm')
	expect(reply.avoided).toEqual(['Nothing scary'])
	expect(titlesOf(reply).slice(0, 2).sort()).toEqual(['Marmalade Street', 'Plum Season'])
	expect(titlesOf(reply)).not.toContain('Hug of the Dead')
	expect(reply.results[0].reason).toBe(
		`A warm and uplifting comedy from ${reply.results[0].work.creators[0]}`
	)
})

test.each([
	['I’m sad today', 'warm', 'sad'],
	['I’m sad, make me cry', 'sad', 'warm'],
	['I want something sad', 'sad', 'warm'],
	['I am so scared about tomorrow', 'gentle', 'scary'],
	['a sad film about a dog', 'sad', 'warm'],
	['angry at the world', 'exciting', 'whimsical'],
	['I’m not happy at all', 'warm', 'sad'],
	['can’t sleep again', 'gentle', 'tense'],
	['I don’t mind gore, scare me', 'scary', 'light']
])('takes “%s” as a call for %s, and not for %s', async (text, wanted, unwanted) => {
	const { understood, avoided } = await ask(text)
	expect(understood.tones).toContain(wanted)
	expect(understood.tones).not.toContain(unwanted)
	expect(avoided).toEqual([])
})

test.each([
	['nothing too heavy', ['Nothing heavy']],
	['anything but horror', ['Nothing scary']],
	['a thriller that isnt violent', ['No violence']],
	['I’m not in the mood for romance', ['No romance']],
	['I don’t want anything that makes me cry', ['Nothing sad']],
	['no romance just explosions', ['No romance']],
	['no horror, war or cartoons, but lots of jokes', ['Nothing scary', 'No animation', 'No war']],
	['no horror, gore, zombies', ['Nothing scary', 'No violence', 'No zombies']],
	['not scary, funny, warm', ['Nothing scary']],
	['scary stuff is not for me, I like romance', ['Nothing scary']],
	['I like jokes but horror isn’t my thing', ['Nothing scary']],
	['romance is the last thing I need', ['No romance']],
	['Horror? No thanks. Something sweet', ['Nothing scary']],
	['horror gives me nightmares', ['Nothing scary']],
	['I get scared easily, something fun', ['Nothing scary']],
	['take my mind off the war', ['No war']],
	['something that scares me', []],
	['less kissing more explosions', ['No romance']]
])('hears the refusals in “%s”', async (text, avoided) => {
	expect((await ask(text)).avoided).toEqual(avoided)
})

test.each([
	'stay away from horror please',
	'leave out the horror, I want suspense',
	'instead of horror give me fantasy',
	'I’ve had my fill of horror',
	'too much horror lately',
	'too fragile for anything scary',
	'my wife hates horror',
	'I’m not really a horror person',
	'I am scared of horror films',
	'horror makes me anxious',
	'horror is a no, comedy is a yes',
	'Horror? Absolutely not.',
	'horror not allowed',
	'tense is fine, horror is not',
	'horror films are boring',
	'a horror-free evening',
	'something scary but not too scary'
])('rules out horror for “%s”', async text => {
	const { results } = await ask(text)
	expect(results).not.toEqual([])
	expect(results.flatMap(({ work }) => work.genres)).not.toContain('horror')
})

test.each([
	'I wouldn’t say no to a horror',
	'I love horror, no matter how gory',
	'don’t leave out the gore, I want horror',
	'I can never get enough horror',
	'you can’t have too much horror',
	'nothing cheers me up like a good horror',
	'no kids tonight so bring on the horror',
	'horror, why not'
])('does not rule out horror for “%s”', async text => {
	expect((await ask(text)).understood.genres).toContain('horror')
})

test.each(['too much coffee today', 'I’m over the moon', 'far away from my family'])(
	'finds no refusal in “%s”',
	async text => {
		expect((await ask(text)).avoided).toEqual([])
	}
)

test('maps the company of a young child to the family genre', async () => {
	expect((await ask('on a train with my 7-year-old')).understood.genres[0]).toBe('family')
})

test('returns only family works for a child, whatever else is asked for', async () => {
	const { results } = await ask('a scary film for my six year old')
	expect(results).not.toEqual([])
	for (const { work } of results) expect(work.genres).toContain('family')
})

test('does not read “night” as a wish for horror', async () => {
	expect((await ask('I want a city at night')).understood.genres).not.toContain('horror')
})

test('does not read “long” as longing', async () => {
	expect((await ask('Long week. Nothing heavy, please')).understood.tones).not.toContain(
		'bittersweet'
	)
})

test('maps cue words to a sense when no example matches', async () => {
	expect((await ask('heading to the burial tomorrow')).understood.tones[0]).toBe('gentle')
})

test('defaults to light and warm for a personal statement that matches no sense', async () => {
	expect((await ask('my submarine, my periscope')).understood.tones).toEqual(['light', 'warm'])
})

test('never returns a refused genre, a repeat or more than ten', async () => {
	const genre = fc.constantFrom(...GENRE_IDS)
	const refusal = fc.constantFrom('no', 'not', 'without any', 'I don’t want', 'I’m sick of')
	await fc.assert(
		fc.asyncProperty(genre, refusal, genre, async (wanted, no, refused) => {
			const reply = await ask(`some good ${wanted}, ${no} ${refused}`)
			expect(reply.results.flatMap(({ work }: Recommendation) => work.genres)).not.toContain(
				refused
			)
			expect(titlesOf(reply)).toEqual([...new Set(titlesOf(reply))].slice(0, 10))
		}),
		{ seed: 6, numRuns: 120 }
	)
})

test('reads subjects as keywords, wanted or refused', async () => {
	const reply = await ask('something with submarines')
	expect(reply.understood).toEqual({ genres: [], tones: [], keywords: ['submarines'] })
	expect(titlesOf(reply).sort()).toEqual(['Deep Run', 'Periscope'])

	const titles = titlesOf(await ask('horror but no zombies'))
	expect(titles[0]).toBe('The Cellar')
	expect(titles).not.toContain('Shamblers')
})

test('reads what follows “about” as a subject, and not as the person’s news', async () => {
	const reply = await ask('a film about a dog')
	expect(reply.understood).toEqual({ genres: [], tones: [], keywords: ['dog'] })
	expect(titlesOf(reply)).toEqual(['Good Boy'])
})

test('does not read a worry as a subject', async () => {
	expect((await ask('I’m worried about my dog')).understood.keywords).toEqual([])
})

test('keeps a tone that is asked for beside a refusal of its neighbour', async () => {
	const reply = await ask('something spooky, but no horror')
	expect(reply.understood.tones[0]).toBe('eerie')
	expect(titlesOf(reply)).not.toContain('The Cellar')
})

test('takes a named work as a wish for others of its kind', async () => {
	const reply = await ask('something like marmalade street, please')
	expect(reply.understood).toMatchObject({ genres: ['comedy', 'family'] })
	expect(titlesOf(reply)[0]).toBe('Plum Season')
	expect(titlesOf(reply)).not.toContain('Marmalade Street')

	const refusing = await ask('a sad film, nothing like Marmalade Street')
	expect(refusing.understood.genres).not.toContain('comedy')
})

test('leaves out what the person removed, and adds nothing in its place', async () => {
	const text = 'something warm, nothing scary'
	const before = await ask(text)
	const after = await ask(text, { ignore: ['family', 'Nothing scary'] })
	expect(before.understood.genres).toEqual(['comedy', 'family'])
	expect(after).toMatchObject({
		understood: { ...before.understood, genres: ['comedy'] },
		avoided: []
	})
})

test.each([
	['Finch Before', 'Marmalade Street'],
	['Larsen Before', 'Plum Season']
])('lets a like for %s put %s first', async (liked, first) => {
	const fan = await server.signIn()
	await fan.mark((await server.findWork(liked)).id, 'like')
	const [best] = (await ask('something warm', {}, fan)).results
	expect(best.work.title).toBe(first)
	expect(best.reason).toContain(`since you liked ${liked}`)
})

test('keeps to unseen works on the person’s services', async () => {
	const viewer = await server.signIn({ country: 'US', serviceIds: ['netflix'] })
	await viewer.mark((await server.findWork('Plum Season')).id, 'watched')
	expect(titlesOf(await ask('something warm, no horror', {}, viewer))).toEqual(['Marmalade Street'])
})

test('finds nothing for nonsense, refuses a short text and logs neither', async () => {
	expect((await ask('xqzvw plorgh zzkt')).results).toEqual([])
	const short = await person.send('POST', '/v1/mood', { text: '  plorgh   ', medium: 'film' })
	expect(short.status).toBe(400)
	expect(server.logged.join()).not.toContain('plorgh')
})
