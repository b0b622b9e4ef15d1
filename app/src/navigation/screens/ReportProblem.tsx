import { zodResolver } from '@hookform/resolvers/zod'
import type { StaticScreenProps } from '@react-navigation/native'
import { LIMITS, NewReport, REPORT_CATEGORY_LABELS, ReportCategory } from '@tercet/contract'
import { useController, useForm, useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { Button, Text } from '@/components/atoms'
import { Banner, FormField, Question, Segments, StateBlock } from '@/components/molecules'
import { FormScreen, LeaveGuard, Screen } from '@/components/organisms'
import { APP_VERSION } from '@/device/version'
import { useAppSelector, useGoBack } from '@/hooks'
import { failureOf, selectHeldWork, useReportProblemMutation } from '@/store'
import { formatLengthHint } from '@/utils'

const TITLE = 'Report a Problem'

const ReportForm = NewReport.pick({ category: true, text: true }).extend({
	screen: NewReport.shape.screen.unwrap().unwrap()
})

const CATEGORY_OPTIONS = ReportCategory.options.map(value => ({
	value,
	label: REPORT_CATEGORY_LABELS[value]
}))

const PROMPTS: Record<ReportCategory, string> = {
	bug: 'What did you do, and what happened?',
	wrong_data: 'What is wrong, and what should it say?',
	suggestion: 'What would make Tercet better for you?',
	other: 'What would you like to tell us?'
}

type Props = StaticScreenProps<{ from?: string; workId?: string } | undefined>

export const ReportProblem = ({ route }: Props) => {
	const { from = '', workId } = route.params ?? {}
	const goBack = useGoBack()
	const work = useAppSelector(state => (workId ? selectHeldWork(state, workId) : undefined))
	const [send, { error, isLoading, isSuccess }] = useReportProblemMutation()
	const { control, handleSubmit } = useForm<z.infer<typeof ReportForm>>({
		resolver: zodResolver(ReportForm),
		defaultValues: { category: workId ? 'wrong_data' : 'bug', text: '', screen: from }
	})
	const category = useController({ control, name: 'category' }).field
	const text = useWatch({ control, name: 'text' })
	const submit = () => void handleSubmit(report => send({ ...report, workId }))()

	if (isSuccess)
		return (
			<Screen title={TITLE} footer={<Button label='Done' onPress={goBack} />}>
				<StateBlock
					art={{ motif: 'paperPlane', palette: 'morning' }}
					title='Report sent'
					hint='Thank you. It has reached the people who run Tercet.'
				/>
			</Screen>
		)

	return (
		<FormScreen
			narrow
			title={TITLE}
			footer={
				<>
					{error && <Banner isError text={failureOf(error).detail} />}
					<Button label='Send report' busy={isLoading} onPress={submit} />
				</>
			}>
			<Question
				title='What can we fix?'
				hint={
					work
						? `This report is about ${work.title}.`
						: 'Tell us what went wrong, or what is missing.'
				}
			/>
			<Segments
				label='Category'
				options={CATEGORY_OPTIONS}
				value={category.value}
				onChange={category.onChange}
			/>
			<FormField
				control={control}
				name='text'
				label='Description'
				placeholder={PROMPTS[category.value]}
				hint={formatLengthHint(text, LIMITS.reportText)}
				multiline
			/>
			<FormField control={control} name='screen' label='Screen (optional)' />
			<Text variant='hint' colour='muted'>
				Your name, your e-mail address and the app’s version, {APP_VERSION}, go with it.
			</Text>
			<LeaveGuard
				active={text.trim() !== ''}
				title='Discard this report?'
				text='What you have written has not been sent.'
				confirmLabel='Discard'
				cancelLabel='Keep writing'
			/>
		</FormScreen>
	)
}
