import { countCharacters, NOTE_LENGTH, NoteContent, type EditorNote } from '@tercet/contract'
import { useState } from 'react'
import { useDebounce } from 'use-debounce'
import { Button, TextField } from '@/components/atoms'
import { Banner, Section } from '@/components/molecules'
import { useUser } from '@/hooks'
import { editorialApi, failureOf } from '@/store'
import { Confirmation } from '../../Confirmation'
import { FormScreen } from '../../FormScreen'
import { Columns } from '../Columns'
import { CompactWork } from '../CompactWork'
import { daysAfter, today } from '../days'
import { FailureBanner } from '../FailureBanner'
import { FormExit } from '../FormExit'
import { Estimate } from './Estimate'
import { NotePreview } from './NotePreview'
import { PlacementFields, type NotePlacement } from './PlacementFields'
import { Suggestions } from './Suggestions'
import { readership } from './words'

/** A forecast ranks for hundreds of people, so it waits until the editor has settled. */
const SETTLE_MS = 400

const OVERTAKEN = ['stale-edit', 'unknown-note']

interface Props {
	note?: EditorNote
	/** The one day that a new note is for. Without it, the note runs for a week from tomorrow. */
	day?: string
}

const firstPlacement = ({ note, day }: Props): NotePlacement => ({
	date: note?.date ?? day ?? daysAfter(today(), 1),
	lastDate: note?.lastDate ?? day ?? daysAfter(today(), 7),
	segment: note?.segment ?? {}
})

export const NoteForm = (props: Props) => {
	const { displayName } = useUser()
	// A refetch must not swap the version that these edits were made from.
	const [{ note, first }] = useState(() => ({ note: props.note, first: firstPlacement(props) }))
	const [placement, setPlacement] = useState(first)
	const [settled] = useDebounce(placement, SETTLE_MS)
	const [work, setWork] = useState(note?.work)
	const [text, setText] = useState(note?.text ?? '')
	const [withdrawing, setWithdrawing] = useState(false)
	const [create, creation] = editorialApi.useCreateNoteMutation()
	const [update, change] = editorialApi.useUpdateNoteMutation()
	const [withdraw, withdrawal] = editorialApi.useWithdrawNoteMutation()

	const fault = NoteContent.shape.text.safeParse(text).error?.issues[0]?.message
	const body = work && !fault ? { ...placement, workId: work.id, text } : undefined
	const saveAsNew = () => void (body && create({ body }))
	const save = () =>
		note && body
			? void update({ params: { id: note.id }, body: { ...body, version: note.version } })
			: saveAsNew()
	const isOvertaken = OVERTAKEN.includes(failureOf(change.error).code)

	return (
		<FormScreen
			title={note ? 'Edit note' : 'New note'}
			trailing={
				note && <Button look='link' label='Withdraw' onPress={() => setWithdrawing(true)} />
			}
			footer={
				work && (
					<>
						<FailureBanner
							error={creation.error ?? change.error}
							action={isOvertaken ? { label: 'Save as new', onPress: saveAsNew } : undefined}
						/>
						<Button
							label='Save note'
							disabled={!body}
							busy={creation.isLoading || change.isLoading}
							onPress={save}
						/>
					</>
				)
			}>
			<Columns
				aside={
					work ? (
						<NotePreview work={work} text={text} editorName={note?.editorName ?? displayName} />
					) : (
						<Suggestions placement={settled} onPick={setWork} />
					)
				}>
				{note && note.deliveredTo > 0 && (
					<Banner text={`${readership(note)}. Bulletins already made will not change.`} />
				)}
				<Section title='When, and for whom'>
					<PlacementFields placement={placement} onChange={setPlacement} />
				</Section>
				{work && (
					<Section title='The pick'>
						<CompactWork
							work={work}
							trailing={<Button look='surface' label='Change' onPress={() => setWork(undefined)} />}
						/>
						{settled.lastDate >= today() && <Estimate placement={settled} workId={work.id} />}
						<TextField
							label='Your note'
							placeholder='Why this one, and why now? Two sentences are plenty.'
							hint={`${countCharacters(text)} of ${NOTE_LENGTH.max} characters`}
							error={text.trim() ? fault : undefined}
							multiline
							value={text}
							onChangeText={setText}
						/>
					</Section>
				)}
			</Columns>
			{note && (
				<Confirmation
					visible={withdrawing && !withdrawal.isSuccess}
					title='Withdraw this note?'
					text='It will go into no more bulletins. Those already made keep it.'
					confirmLabel='Withdraw the note'
					destructive
					busy={withdrawal.isLoading}
					error={withdrawal.error && failureOf(withdrawal.error).detail}
					onConfirm={() => void withdraw({ params: { id: note.id } })}
					onCancel={() => setWithdrawing(false)}
				/>
			)}
			<FormExit
				unsaved={
					note ? text !== note.text || work !== note.work || placement !== first : text !== ''
				}
				outcome={
					withdrawal.isSuccess
						? 'Note withdrawn'
						: (creation.isSuccess || change.isSuccess) && 'Note saved'
				}
			/>
		</FormScreen>
	)
}
