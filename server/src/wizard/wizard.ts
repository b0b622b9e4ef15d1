import { WIZARD_RESULTS, type WizardAnswers } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import { serviceFilterState } from '../accounts/serviceFilter.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { allowedRows } from '../recommend/candidates.ts'
import { rankSet } from '../recommend/rank.ts'
import type { Recommender } from '../taste/recommender.ts'
import { conditionsOf } from './conditions.ts'
import { countMatches } from './counts.ts'
import { withFit } from './fitInWords.ts'
import { findRelaxations } from './relaxations.ts'

export const createWizard = (catalogue: Catalogue, recommender: Recommender) => {
	const begin = async (
		saved: Account,
		{ medium, onlyMyServices, exceptWorkIds }: WizardAnswers
	) => {
		const account = { ...saved, onlyMyServices: onlyMyServices ?? saved.onlyMyServices }
		const taste = await recommender.tasteFor(account)
		return { account, taste, candidates: allowedRows(taste, medium, exceptWorkIds) }
	}

	return {
		async count(saved: Account, answers: WizardAnswers) {
			const { taste, candidates } = await begin(saved, answers)
			return countMatches(taste.index, candidates, answers)
		},

		async run(saved: Account, request: WizardAnswers) {
			const { medium, exceptWorkIds } = request
			const { account, taste, candidates } = await begin(saved, request)
			const { index, person } = taste
			const { matchesAmong, fit } = conditionsOf(index, request)
			const { rows, total } = matchesAmong(candidates)
			const shown = new Set(exceptWorkIds?.map(id => index.franchise[index.rowOf.get(id) ?? -1]))
			const best = rankSet(taste, medium, rows, {
				limit: WIZARD_RESULTS,
				// Every match fits by at least one, so these wait until nothing else is left.
				fit: row => (shown.has(index.franchise[row]) ? 0 : fit(row)),
				onePerFranchise: true
			})

			const unfiltered = { ...taste, person: { ...person, serviceFilter: null } }
			const relax = () =>
				findRelaxations({
					index,
					request,
					total,
					candidates,
					anywhere: person.serviceFilter
						? allowedRows(unfiltered, medium, exceptWorkIds)
						: undefined,
					favouriteGenres: account.favouriteGenres[medium]
				})

			return {
				results: withFit(await recommender.withReasons(account, taste, best), request),
				total,
				relaxations: total < WIZARD_RESULTS ? relax() : [],
				serviceFilter: serviceFilterState(account, catalogue.snapshot().directory)
			}
		}
	}
}
