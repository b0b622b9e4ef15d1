import { Button, Text } from '../atoms'
import { Banner } from '../molecules'
import { Sheet } from './Sheet'

interface Props {
	visible: boolean
	title: string
	text: string
	confirmLabel: string
	cancelLabel?: string
	destructive?: boolean
	busy?: boolean
	error?: string
	onConfirm: () => void
	onCancel: () => void
}

export const Confirmation = ({
	visible,
	title,
	text,
	confirmLabel,
	cancelLabel = 'Cancel',
	destructive,
	busy,
	error,
	onConfirm,
	onCancel
}: Props) => (
	<Sheet visible={visible} title={title} onClose={onCancel}>
		<Text variant='prose' colour='muted'>
			{text}
		</Text>
		{error ? <Banner isError text={error} /> : null}
		<Button
			label={confirmLabel}
			look={destructive ? 'danger' : 'primary'}
			busy={busy}
			onPress={onConfirm}
		/>
		<Button label={cancelLabel} look='surface' disabled={busy} onPress={onCancel} />
	</Sheet>
)
