import type { Account } from '../accounts/account.ts'
import { serviceFilterState } from '../accounts/serviceFilter.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Schedule } from '../editorial/schedule.ts'
import type { Learning } from '../learning/learning.ts'
import { explain, type Explained } from '../recommend/explain.ts'
import { writeReasons, type NoteSubject } from '../recommend/notes/index.ts'
import type { Person, ServiceFilter } from '../recommend/person.ts'
import type { Ranked } from '../recommend/rank.ts'
import { similarWorks } from '../recommend/similarWorks.ts'
import type { Taste } from '../recommend/taste.ts'
import { worksToRate } from '../recommend/worksToRate.ts'
import type { TasteReader } from './tasteReader.ts'

export type Recommender = ReturnType<typeof createRecommender>

/** Feeds the pure pipeline from the database, and turns what it picks back into works. */
export const createRecommender = (
	tastes: TasteReader,
	catalogue: Catalogue,
	learning: Learning,
	schedule: Schedule
) => {
	const serviceFilterFor = async (account: Account): Promise<ServiceFilter | null> => {
		if (serviceFilterState(account, catalogue.snapshot().directory) !== 'on') return null
		const dropped = await catalogue.attachWorks(account.droppedOffers, account)
		const droppedOffers = dropped.filter(
			({ work, serviceId }) =>
				!work.availability?.offers.some(
					offer => offer.serviceId === serviceId && offer.type === 'flatrate'
				)
		)
		return { country: account.country, serviceIds: account.serviceIds, droppedOffers }
	}

	const tasteFor = async (account: Account, known: Partial<Omit<Person, 'interactions'>> = {}) => {
		const person: Omit<Person, 'interactions'> = {
			favouriteGenres: account.favouriteGenres,
			serviceFilter: await serviceFilterFor(account),
			recentPicks: [],
			boosts: known.boosts ?? (await schedule.featuredFor(account)).boosts,
			seed: account.id,
			...known
		}
		const snapshot = catalogue.snapshot()
		return tastes.read(account.id, person, snapshot, learning.affinitiesFor(snapshot.index))
	}

	const subjectOf = async (pick: Explained): Promise<NoteSubject> => {
		const works = await catalogue.read([pick.workId, ...pick.likedIds])
		const liked = pick.likedIds.flatMap(id => works.get(id) ?? [])
		return { pick, work: await catalogue.readOne(pick.workId), liked }
	}

	const presentWorks = async (ids: string[], account: Account) => {
		const rows = await catalogue.attachWorks(
			ids.map(workId => ({ workId })),
			account
		)
		return { works: rows.map(({ work }) => work) }
	}

	return {
		serviceFilterFor,
		tasteFor,
		subjectOf,

		/** Ranked works as result rows, each with its one-line reason. */
		async withReasons(account: Account, taste: Taste, ranked: Ranked[]) {
			const subjects = await Promise.all(ranked.map(pick => subjectOf(explain(taste, pick))))
			return writeReasons(subjects).map(({ work, reason }) => ({
				work: catalogue.present(work, account),
				reason
			}))
		},

		async similarTo(account: Account, workId: string) {
			const { id } = await catalogue.readOne(workId)
			return presentWorks(similarWorks(await tasteFor(account), id), account)
		},

		worksToRate: async (account: Account) =>
			presentWorks(worksToRate(await tasteFor(account)), account)
	}
}
