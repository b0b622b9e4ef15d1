import { zodResolver } from '@hookform/resolvers/zod'
import Close from '@material-symbols/svg-400/outlined/close.svg'
import CloudOff from '@material-symbols/svg-400/outlined/cloud_off.svg'
import type { Medium } from '@tercet/contract'
import { useEffect, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { IconButton } from '@/components/atoms'
import { StateBlock } from '@/components/molecules'
import { MediumCards, Screen } from '@/components/organisms'
import {
	QuestionScreen,
	ResultsScreen,
	STEPS,
	toRequest,
	useAnswers,
	WizardForm,
	type Step
} from '@/components/organisms/wizard'
import { useBackThroughSteps, useGoToStart, useIsOnline, useUser } from '@/hooks'
import { keepChoices, noChoices, readLastChoices } from '@/store'

export const Wizard = () => {
	const user = useUser()
	const isOnline = useIsOnline()
	const goToStart = useGoToStart()
	const form = useForm<WizardForm>({
		resolver: zodResolver(WizardForm),
		defaultValues: { ...noChoices('film'), onlyMyServices: user.onlyMyServices }
	})
	const answers = useAnswers(form.control)
	const [step, setStep] = useState<Step>('medium')
	const [isRevising, setIsRevising] = useState(false)
	useEffect(() => {
		if (step !== 'medium') void keepChoices(user.id, answers)
	}, [user.id, answers, step])

	const position = STEPS.indexOf(step)
	const move = (by: number) => {
		setStep(isRevising ? 'results' : (STEPS[position + by] ?? step))
		setIsRevising(false)
	}
	const stepBack = position > 0 ? () => move(-1) : undefined
	useBackThroughSteps(stepBack)

	const begin = async (medium: Medium) => {
		form.reset({ ...answers, ...(await readLastChoices(user.id, medium)) })
		setStep('genres')
	}
	const revise = (question: Step) => {
		setStep(question)
		setIsRevising(true)
	}

	const header = {
		title: step === 'results' ? 'Your matches' : 'Wizard',
		back: { onPress: stepBack },
		trailing: stepBack && (
			<IconButton icon={Close} label='Leave the wizard' round onPress={goToStart} />
		),
		progress: { unit: 'Step', value: position + 1, max: STEPS.length }
	}
	const request = toRequest(answers)

	if (!isOnline && step !== 'results')
		return (
			<Screen {...header}>
				<StateBlock
					icon={CloudOff}
					title='The wizard needs a connection'
					hint='Your answers are kept. Carry on when you are back online.'
				/>
			</Screen>
		)

	if (step === 'medium')
		return (
			<Screen {...header}>
				<MediumCards
					hint='A few quick questions, then your best five.'
					onChoose={medium => void begin(medium)}
				/>
			</Screen>
		)

	return (
		<FormProvider {...form}>
			{step === 'results' ? (
				<ResultsScreen
					key={JSON.stringify(request)}
					{...header}
					request={request}
					onRevise={revise}
				/>
			) : (
				<QuestionScreen {...header} step={step} isRevising={isRevising} onNext={() => move(1)} />
			)}
		</FormProvider>
	)
}
