import BookmarkOn from '@material-symbols/svg-400/outlined/bookmark-fill.svg'
import Bookmark from '@material-symbols/svg-400/outlined/bookmark.svg'
import ThumbDownOn from '@material-symbols/svg-400/outlined/thumb_down-fill.svg'
import ThumbDown from '@material-symbols/svg-400/outlined/thumb_down.svg'
import ThumbUpOn from '@material-symbols/svg-400/outlined/thumb_up-fill.svg'
import ThumbUp from '@material-symbols/svg-400/outlined/thumb_up.svg'
import EyeOn from '@material-symbols/svg-400/outlined/visibility-fill.svg'
import Eye from '@material-symbols/svg-400/outlined/visibility.svg'
import { finishedKind, type InteractionKind, type Work } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useInteractions } from '@/hooks'
import { SPACE, TARGET } from '@/theme'
import { Tile } from '../atoms'

const ACTIONS = {
	like: { off: { label: 'Like', icon: ThumbUp }, on: { label: 'Liked', icon: ThumbUpOn } },
	dislike: {
		off: { label: 'Dislike', icon: ThumbDown },
		on: { label: 'Disliked', icon: ThumbDownOn }
	},
	watched: { off: { label: 'Seen it', icon: Eye }, on: { label: 'Watched', icon: EyeOn } },
	read: { off: { label: 'Read it', icon: Eye }, on: { label: 'Read', icon: EyeOn } },
	watchlist: { off: { label: 'Save', icon: Bookmark }, on: { label: 'Saved', icon: BookmarkOn } }
}

const ON_PAGE = { on: 'primary', off: 'surface' } as const
const IN_ROW = { on: 'link', off: 'plain' } as const
const ON_ART = { on: 'artPrimary', off: 'artSurface' } as const

interface Props {
	work: Work
	onArt?: boolean
	/** A quiet line under a suggestion, which has no Like because it is not yet seen. */
	inRow?: boolean
}

/** Like, Dislike, Seen it or Read it, and Save. Each answers at once and offers an undo. */
export const WorkActions = ({ work, onArt, inRow }: Props) => {
	const { kinds, toggle } = useInteractions(work)
	const finished = finishedKind(work.medium)
	const offered: InteractionKind[] = inRow
		? ['watchlist', finished, 'dislike']
		: ['like', 'dislike', finished, 'watchlist']
	const offArt = inRow ? IN_ROW : ON_PAGE
	return (
		<View style={[styles.row(onArt ? SPACE.small : 8), inRow && styles.inlineRow]}>
			{offered.map(kind => {
				const state = kinds.includes(kind) ? 'on' : 'off'
				return (
					<Tile
						key={kind}
						icon={ACTIONS[kind][state].icon}
						// The tiles on a card are too narrow for the longer words.
						label={ACTIONS[kind][onArt ? 'off' : state].label}
						role='checkbox'
						aria-label={ACTIONS[kind].off.label}
						aria-checked={state === 'on'}
						look={(onArt ? ON_ART : offArt)[state]}
						onPress={() => toggle(kind)}
						style={[onArt && styles.compact, inRow && styles.inline]}
					/>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	row: (gap: number) => ({ flexDirection: 'row', gap }),
	compact: { minHeight: 52 },
	inline: {
		flexBasis: 'auto',
		maxWidth: 120,
		minHeight: TARGET,
		flexDirection: 'row',
		justifyContent: 'flex-start'
	},
	inlineRow: { gap: 0 }
})
