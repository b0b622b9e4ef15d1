import { countCharacters, NOTE_LENGTH, NoteContent, type EditorNote } from '@tercet/contract'
import { useState } from 'react'
import { useDebounce } from 'use-debounce'
import { Button, TextField } from '@/components/atoms'
import { Banner, Columns, Section } from '@/components/molecules'
import { useUser } from '@/hooks'
import { editorialApi, failureOf, showSnackbar } from '@/store'
import { FormScreen } from '../../FormScreen'
import { ButtonRow } from '../ButtonRow'
import { CompactWork } from '../CompactWork'
import { daysAfter, today } from '../days'
import { FailureBanner } from '../FailureBanner'
import { FormExit } from '../FormExit'
import { Estimate } from './Estimate'
import { NotePreview } from './NotePreview'
import { PlacementFields, type NotePlacement } from './PlacementFields'
import { Suggestions } from './Suggestions'
import { WithdrawButton } from './WithdrawButton'
import { readership } from './words'

/** A forecast ranks for hundreds of people, so it waits until the editor has settled. */
const SETTLE_MS = 400

const SAVED = 'Note saved'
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
	const [outcome, setOutcome] = useState<string>()
	const [create, creation] = editorialApi.useCreateNoteMutation()
	const [update, change] = editorialApi.useUpdateNoteMutation()

	const fault = NoteContent.shape.text.safeParse(text).error?.issues[0]?.message
	const busy = creation.isLoading || change.isLoading

	/** Replaces `over`, or else saves a new note. */
	const save = async (over: EditorNote | undefined, then = () => setOutcome(SAVED)) => {
		if (!work) return
		const body = { ...placement, workId: work.id, text }
		const { error } = await (over
			? update({ params: { id: over.id }, body: { ...body, version: over.version } })
			: create({ body }))
		if (!error) then()
	}
	const startAnother = () => {
		showSnackbar({ text: SAVED })
		setWork(undefined)
		setText('')
	}
	const saveAsNew = { label: 'Save as new', onPress: () => void save(undefined) }
	const isOvertaken = OVERTAKEN.includes(failureOf(change.error).code)
	const disabled = fault !== undefined

	return (
		<FormScreen
			title={note ? 'Edit note' : 'New note'}
			trailing={
				note && <WithdrawButton id={note.id} onWithdrawn={() => setOutcome('Note withdrawn')} />
			}
			footer={
				work && (
					<>
						<FailureBanner
							error={creation.error ?? change.error}
							action={isOvertaken ? saveAsNew : undefined}
						/>
						<ButtonRow
							buttons={[
								!note && {
									label: 'Save, write another',
									disabled: disabled || busy,
									onPress: () => void save(undefined, startAnother)
								},
								{
									look: 'primary',
									label: 'Save note',
									disabled,
									busy,
									onPress: () => void save(note)
								}
							]}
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
			<FormExit
				unsaved={
					note ? text !== note.text || work !== note.work || placement !== first : text !== ''
				}
				outcome={outcome}
			/>
		</FormScreen>
	)
}
