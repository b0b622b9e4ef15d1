import { Genre, LengthLimits, Medium, Subcategory } from '@tercet/contract'
import { z } from 'zod'
import { storage } from '@/device/storage'
import { wizardKey } from '../storageKeys'

/** What a run hands on to the next. "Only my services" is not among it: that lasts for one run. */
export const WizardChoices = z.object({
	medium: Medium,
	genres: z.array(Genre),
	limits: LengthLimits,
	subcategories: z.array(Subcategory)
})
type WizardChoices = z.infer<typeof WizardChoices>

export const noChoices = (medium: Medium): WizardChoices => ({
	medium,
	genres: [],
	limits: {},
	subcategories: []
})

export const readLastChoices = async (userId: string, medium: Medium) =>
	(await storage.read(wizardKey(userId, medium), WizardChoices)) ?? noChoices(medium)

export const keepChoices = (userId: string, choices: WizardChoices) =>
	storage.write(wizardKey(userId, choices.medium), choices)
