import Bookmark from '@material-symbols/svg-400/outlined/bookmark-fill.svg'
import Done from '@material-symbols/svg-400/outlined/check_circle-fill.svg'
import ThumbDown from '@material-symbols/svg-400/outlined/thumb_down-fill.svg'
import ThumbUp from '@material-symbols/svg-400/outlined/thumb_up-fill.svg'
import type { Work } from '@tercet/contract'
import { Icon, Text, Wrap } from '@/components/atoms'
import { WorkRow } from '@/components/molecules'
import { useInteractions } from '@/hooks'
import { SPACE } from '@/theme'

/** The first that applies is shown. */
const MARKS = [
	{ kind: 'like', label: 'Liked', icon: ThumbUp, colour: 'successText' },
	{ kind: 'dislike', label: 'Disliked', icon: ThumbDown, colour: 'muted' },
	{ kind: 'watched', label: 'Watched', icon: Done, colour: 'successText' },
	{ kind: 'read', label: 'Read', icon: Done, colour: 'successText' },
	{ kind: 'watchlist', label: 'On your watchlist', icon: Bookmark, colour: 'primaryText' }
] as const

interface Props {
	work: Work
	position: number
	onPress?: () => void
}

export const ListedWork = ({ work, ...row }: Props) => {
	const { kinds } = useInteractions(work)
	const mark = MARKS.find(({ kind }) => kinds.includes(kind))
	return (
		<WorkRow work={work} showSummary {...row}>
			{mark && (
				<Wrap gap={SPACE.small}>
					<Icon icon={mark.icon} size={16} colour={mark.colour} />
					<Text variant='badge' colour={mark.colour}>
						{mark.label}
					</Text>
				</Wrap>
			)}
		</WorkRow>
	)
}
