import { zodResolver } from '@hookform/resolvers/zod'
import { countCharacters, MEDIA, MEDIUM_NAMES, MOOD_LENGTH, MoodRequest } from '@tercet/contract'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { Button } from '@/components/atoms'
import {
	FormField,
	Question,
	Section,
	Segments,
	Suggestions,
	Unavailable
} from '@/components/molecules'
import { FormScreen, Screen } from '@/components/organisms'
import { MOOD_EXAMPLES, MoodQuote, MoodResults } from '@/components/organisms/mood'
import { useBackThroughSteps, useIsOnline } from '@/hooks'
import { formatLengthHint } from '@/utils'

const MEDIUM_OPTIONS = MEDIA.map(value => ({ value, label: MEDIUM_NAMES[value].label }))

export const Mood = () => {
	const isOnline = useIsOnline()
	const { control, formState, handleSubmit, setValue } = useForm<MoodRequest>({
		resolver: zodResolver(MoodRequest),
		mode: 'onChange',
		defaultValues: { text: '', medium: 'film' }
	})
	const [typed, medium] = useWatch({ control, name: ['text', 'medium'] })
	const [asked, setAsked] = useState<string>()
	const reword = () => setAsked(undefined)
	useBackThroughSteps(asked ? reword : undefined)

	const tryExample = (text: string) => {
		setValue('text', text, { shouldValidate: true })
		setAsked(text)
	}
	const mediumChoice = (
		<Segments
			label='Medium'
			options={MEDIUM_OPTIONS}
			value={medium}
			onChange={value => setValue('medium', value)}
		/>
	)

	if (asked) {
		return (
			<Screen title='For your mood' back={{ onPress: reword }}>
				<MoodQuote text={asked} onPress={reword} />
				{mediumChoice}
				<MoodResults text={asked} medium={medium} onReword={reword} />
			</Screen>
		)
	}

	const isShort = countCharacters(typed) < MOOD_LENGTH.min
	return (
		<FormScreen
			narrow
			title='Mood'
			footer={
				<Button
					label={`Find me a ${MEDIUM_NAMES[medium].one}`}
					disabled={!formState.isValid || !isOnline}
					onPress={() => void handleSubmit(({ text }) => setAsked(text))()}
				/>
			}>
			<Question
				title='How are you feeling?'
				hint='Tell it as you would to a friend, and say if there is anything you can’t face.'
			/>
			<FormField
				control={control}
				name='text'
				label='Your mood, your day or an atmosphere'
				placeholder='Rough day. I could use a laugh, but no romance.'
				multiline
				error={isShort ? undefined : formState.errors.text?.message}
				hint={formatLengthHint(typed, MOOD_LENGTH)}
			/>
			{mediumChoice}
			{isOnline ? (
				<Section title='Or borrow a mood'>
					<Suggestions suggestions={MOOD_EXAMPLES} onChoose={tryExample} />
				</Section>
			) : (
				<Unavailable feature='Mood' />
			)}
		</FormScreen>
	)
}
