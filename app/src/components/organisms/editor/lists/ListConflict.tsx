import type { ListContent } from '@tercet/contract'
import { editorialApi, showFailure } from '@/store'
import { ButtonRow } from '../ButtonRow'

interface Props {
	mine: ListContent
	/** Opens another list in this one's place or, with no id, this one as it is now. */
	onReopen: (id?: string) => void
}

/** The ways out when someone else got there first. Neither overwrites their work. */
export const ListConflict = ({ mine, onReopen }: Props) => {
	const [create, { isLoading }] = editorialApi.useCreateListMutation()
	const keepMine = async () => {
		const { data, error } = await create({ body: mine })
		if (data) onReopen(data.id)
		else showFailure(error)
	}
	return (
		<ButtonRow
			buttons={[
				{
					look: 'primary',
					label: 'Keep mine as a new draft',
					busy: isLoading,
					onPress: () => void keepMine()
				},
				{ label: 'Drop mine', onPress: () => onReopen() }
			]}
		/>
	)
}
