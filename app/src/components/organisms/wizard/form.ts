import { LengthLimits, WizardRequest, type WizardAnswers } from '@tercet/contract'
import { useWatch, type Control } from 'react-hook-form'
import { z } from 'zod'
import { WizardChoices } from '@/store'

export const WizardForm = WizardChoices.extend({
	genres: WizardRequest.shape.genres,
	onlyMyServices: z.boolean()
})
export type WizardForm = z.infer<typeof WizardForm>

export const STEPS = ['medium', 'genres', 'length', 'subcategories', 'results'] as const
export type Step = (typeof STEPS)[number]
export type QuestionStep = Exclude<Step, 'medium' | 'results'>

export const useAnswers = (control?: Control<WizardForm>) =>
	useWatch({ control, compute: (answers: WizardForm) => answers })

export const toRequest = ({ limits, ...answers }: WizardForm): WizardAnswers => ({
	...answers,
	...limits
})

export const fromRequest = (request: WizardAnswers) =>
	WizardForm.parse({ ...request, limits: LengthLimits.parse(request) })
