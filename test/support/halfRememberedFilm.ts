import { expect } from 'vitest'
import type { signIn } from './client.ts'

export const HALF_REMEMBERED = 'a film where a man loses his memory and uses tattoos'

/** Acceptance check 8, for someone in the United States. */
export const expectMementoWithBadge = async (person: Awaited<ReturnType<typeof signIn>>) => {
	const [best] = (await person.post('/v1/search', { text: HALF_REMEMBERED })).results
	expect(best.work).toMatchObject({ title: 'Memento', medium: 'film', year: 2000 })
	expect(best.work.availability.offers).toContainEqual(
		expect.objectContaining({ serviceId: 'hbo-max', type: 'flatrate' })
	)
	expect(best.snippet).toMatch(/tattoo/)
}
