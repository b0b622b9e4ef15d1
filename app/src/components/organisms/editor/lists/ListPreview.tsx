import type { ComponentProps } from 'react'
import { ListPage } from '../../lists'
import { Sheet } from '../../Sheet'

interface Props extends Pick<ComponentProps<typeof ListPage>, 'list'> {
	visible: boolean
	onClose: () => void
}

export const ListPreview = ({ list, ...sheet }: Props) => (
	<Sheet title='Preview' {...sheet}>
		<ListPage list={list} onPressWork={sheet.onClose} />
	</Sheet>
)
