import type { AppliedImport } from '@tercet/contract'
import { useState } from 'react'
import { Button } from '@/components/atoms'
import { failureOf, showSnackbar, useUndoImportMutation } from '@/store'
import { Confirmation } from '../Confirmation'
import { sourceNames } from './words'

interface Props {
	applied: AppliedImport
	onUndone?: () => void
}

export const UndoImport = ({ applied: { id, sources }, onUndone }: Props) => {
	const [undoImport, { error, isLoading, reset }] = useUndoImportMutation()
	const [asking, setAsking] = useState(false)

	const close = () => {
		reset()
		setAsking(false)
	}

	const undo = async () => {
		if ((await undoImport({ params: { id } })).error) return
		close()
		showSnackbar({ text: 'The import was undone.' })
		onUndone?.()
	}

	return (
		<>
			<Button
				label='Undo'
				aria-label={`Undo the import from ${sourceNames(sources)}`}
				look='surface'
				onPress={() => setAsking(true)}
			/>
			<Confirmation
				visible={asking}
				title='Undo this import?'
				text='Everything it added is removed. Anything you have changed since stays as it is.'
				confirmLabel='Undo the import'
				cancelLabel='Keep it'
				busy={isLoading}
				error={error && failureOf(error).detail}
				onConfirm={() => void undo()}
				onCancel={close}
			/>
		</>
	)
}
