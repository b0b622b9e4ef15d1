import type { EditorList } from '@tercet/contract'
import { useState, type ComponentProps } from 'react'
import { Button, Text, TextField } from '@/components/atoms'
import { Columns, Section } from '@/components/molecules'
import { failureOf } from '@/store'
import { dotted } from '@/utils'
import { Confirmation } from '../../Confirmation'
import { FormScreen } from '../../FormScreen'
import { ButtonRow } from '../ButtonRow'
import { FailureBanner } from '../FailureBanner'
import { FormExit } from '../FormExit'
import { ListConflict } from './ListConflict'
import { ListPreview } from './ListPreview'
import { ListWorks } from './ListWorks'
import { useListDraft } from './useListDraft'
import { WeekStepper } from './WeekStepper'

const OVERTAKEN = ['stale-edit', 'unknown-list']

interface Props extends Pick<ComponentProps<typeof ListConflict>, 'onReopen'> {
	opened: EditorList
}

export const ListForm = ({ opened, onReopen }: Props) => {
	const list = useListDraft(opened)
	const { draft, edit, faults, needs, isPublished, unsaved, error } = list
	const [sheet, setSheet] = useState<'preview' | 'delete'>()
	const [outcome, setOutcome] = useState<string>()
	const [finishing, setFinishing] = useState(false)
	const closeSheet = () => setSheet(undefined)

	const finish = async (step: () => Promise<boolean>, words: string) => {
		closeSheet()
		setFinishing(true)
		if (await step()) setOutcome(words)
		else setFinishing(false)
	}
	const main = isPublished
		? { label: 'Save changes', verb: 'save', step: list.save, outcome: 'Changes saved' }
		: { label: 'Publish', verb: 'publish', step: list.publish, outcome: 'List published' }
	const waiting = isPublished || error || faults ? 'Not saved' : 'Saving…'
	const isOvertaken = OVERTAKEN.includes(failureOf(error).code)
	const retry = { label: 'Try again', onPress: () => void list.save() }

	return (
		<FormScreen
			title='Weekly list'
			trailing={
				<Text variant='meta' colour='muted'>
					{dotted(isPublished ? 'Published' : 'Draft', unsaved ? waiting : 'Saved')}
				</Text>
			}
			footer={
				<>
					<FailureBanner error={error} action={unsaved && !isOvertaken ? retry : undefined} />
					{isOvertaken ? (
						<ListConflict mine={list.content} onReopen={onReopen} />
					) : (
						<Button
							label={needs ? `Add ${needs} to ${main.verb}` : main.label}
							look={needs ? 'surface' : 'primary'}
							dimmed={!needs}
							disabled={Boolean(needs || faults) || (isPublished && !unsaved)}
							busy={finishing}
							onPress={() => void finish(main.step, main.outcome)}
						/>
					)}
				</>
			}>
			<Columns
				aside={
					<ListWorks
						works={draft.works}
						error={faults?.workIds?.[0]}
						onChange={works => edit({ works })}
					/>
				}>
				<Section title='The idea'>
					<TextField
						label='Title'
						placeholder='Small towns, long memories'
						error={faults?.title?.[0]}
						value={draft.title}
						onChangeText={title => edit({ title })}
					/>
					<TextField
						label='Theme'
						placeholder='What do these works share, and why is it worth a week?'
						error={faults?.theme?.[0]}
						multiline
						value={draft.theme}
						onChangeText={theme => edit({ theme })}
					/>
				</Section>
				<WeekStepper weekStart={draft.weekStart} onChange={weekStart => edit({ weekStart })} />
				<ButtonRow
					buttons={[
						{ label: 'Preview', onPress: () => setSheet('preview') },
						isPublished && { label: 'Unpublish', onPress: () => void list.unpublish() },
						{ label: 'Delete', onPress: () => setSheet('delete') }
					]}
				/>
			</Columns>
			<ListPreview
				list={{ ...draft, title: draft.title || 'Untitled list', credit: opened.credit }}
				visible={sheet === 'preview'}
				onClose={closeSheet}
			/>
			<Confirmation
				visible={sheet === 'delete'}
				title='Delete this list?'
				text={isPublished ? 'Viewers will lose it too, for good.' : 'This cannot be undone.'}
				confirmLabel='Delete the list'
				destructive
				onConfirm={() => void finish(list.remove, 'List deleted')}
				onCancel={closeSheet}
			/>
			<FormExit unsaved={unsaved} outcome={outcome} />
		</FormScreen>
	)
}
