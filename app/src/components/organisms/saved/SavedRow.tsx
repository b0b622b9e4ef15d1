import Close from '@material-symbols/svg-400/outlined/close.svg'
import Eye from '@material-symbols/svg-400/outlined/visibility.svg'
import { finishedKind, type SavedEntry } from '@tercet/contract'
import { memo } from 'react'
import { View } from 'react-native'
import { IconButton, Text } from '@/components/atoms'
import { WorkRow } from '@/components/molecules'
import { useAppDispatch, useInteractions } from '@/hooks'
import { LIST_KINDS, setInteraction, showSnackbar, type SavedList } from '@/store'
import { dotted, formatDate, KIND_WORDS } from '@/utils'

const Row = ({ work, at, list }: SavedEntry & { list: SavedList }) => {
	const dispatch = useAppDispatch()
	const { kinds, toggle } = useInteractions(work)
	const listed = LIST_KINDS[list].filter(kind => kinds.includes(kind))
	const finished = finishedKind(work.medium)

	const remove = () => {
		const undos = listed.map(kind => dispatch(setInteraction(work.id, kind, false)))
		showSnackbar({
			text: `Removed from your ${list}: ${work.title}`,
			action: { label: 'Undo', onPress: () => undos.forEach(undo => undo()) }
		})
	}

	const actions = (
		<View>
			<IconButton
				icon={Close}
				label={`Remove ${work.title}`}
				disabled={listed.length === 0}
				onPress={remove}
			/>
			{list === 'watchlist' && !kinds.includes(finished) && (
				<IconButton
					icon={Eye}
					label={`Mark ${work.title} as ${finished}`}
					onPress={() => toggle(finished)}
				/>
			)}
		</View>
	)

	return (
		<WorkRow work={work} trailing={actions}>
			<Text variant='meta' colour='muted'>
				{dotted(...listed.map(kind => KIND_WORDS[kind]), formatDate(at))}
			</Text>
		</WorkRow>
	)
}

export const SavedRow = memo(Row)
