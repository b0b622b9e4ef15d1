import {
	countryName,
	type EditableWork,
	type MissingWork,
	type OfferChange,
	type WorkCorrection
} from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import { servicesIn } from '../../availability/services.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { addWork, applyCorrections, type Correction } from '../../catalogue/corrections.ts'
import { isStated } from '../../catalogue/merge/facts.ts'
import { readWorks } from '../../catalogue/works.ts'
import { unique } from '../../platform/lists.ts'
import type { Platform } from '../../platform/platform.ts'
import { Refusal } from '../../platform/refusal.ts'
import { matchTitles } from './matchTitles.ts'

export const createCorrectionDesk = (platform: Platform, catalogue: Catalogue) => {
	const { db } = platform

	// Bypasses the catalogue's cache, which lags behind a correction made on another server.
	const read = async (editor: Account, id: string): Promise<EditableWork> => {
		const work = (await readWorks(db, [id])).get(id) ?? (await catalogue.readOne(id))
		return { work: catalogue.present(work, editor), retired: work.retired, offers: work.offers }
	}

	const checkOffer = async (workId: string, { country, serviceId }: OfferChange) => {
		if (!servicesIn(catalogue.snapshot().directory, country).some(({ id }) => id === serviceId)) {
			const detail = `We know of no such service in ${countryName(country)}.`
			throw new Refusal(400, 'unknown-service', detail)
		}
		const { medium, title } = await catalogue.readOne(workId)
		if (medium === 'book') throw new Refusal(400, 'not-streamable', `${title} is a book.`)
	}

	const apply = async (corrections: Correction[]) => {
		for (const { workId, offer } of corrections) if (offer) await checkOffer(workId, offer)
		await applyCorrections(platform, corrections)
		await catalogue.reloadWorks(corrections.map(({ workId }) => workId))
	}

	return {
		read,

		async correct(editor: Account, workId: string, { facts, offers }: WorkCorrection) {
			await apply([{ workId, facts }, ...offers.map(offer => ({ workId, offer }))])
			return read(editor, workId)
		},

		async add(editor: Account, { medium, title, ...facts }: MissingWork) {
			// The work may be there already, and a blank must not erase what is known of it.
			const known = Object.fromEntries(Object.entries(facts).filter(([, fact]) => isStated(fact)))
			const id = await addWork(platform, { ...known, medium, title })
			await catalogue.reloadWorks([id])
			return read(editor, id)
		},

		async match(editor: Account, text: string) {
			const matches = (await matchTitles(db, text)).map(({ works, ...match }) => ({
				...match,
				works: works.map(work => catalogue.present(work, editor))
			}))
			return { matches }
		},

		changeOffers: ({ workIds, ...offer }: OfferChange & { workIds: string[] }) =>
			apply(unique(workIds).map(workId => ({ workId, offer })))
	}
}
